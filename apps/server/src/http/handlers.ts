import * as leaderRoutes from '../accounts/leader-routes.ts';
import * as learnerRoutes from '../accounts/learner-routes.ts';
import * as profileRoutes from '../accounts/profile-routes.ts';
import * as membershipRoutes from '../groups/membership-routes.ts';
import * as ownerRoutes from '../groups/owner-routes.ts';
import * as leaderboardRoutes from '../leaderboard/routes.ts';
import * as progressRoutes from '../progress/routes.ts';
import * as sessionRoutes from '../sessions/routes.ts';
import type { Handlers } from './handler.ts';
import { getHealth } from './health.ts';

/** The type requires a handler for every endpoint. */
export const HANDLERS: Handlers = {
  getHealth,
  ...learnerRoutes,
  ...leaderRoutes,
  ...profileRoutes,
  ...sessionRoutes,
  ...progressRoutes,
  ...leaderboardRoutes,
  ...membershipRoutes,
  ...ownerRoutes,
};
