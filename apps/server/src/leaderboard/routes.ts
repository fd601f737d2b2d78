import type { Handler } from '../http/handler.ts';
import { loadGlobalLeaderboard } from './global-leaderboard.ts';
import { loadGroupLeaderboard } from './group-leaderboard.ts';

export const getLeaderboard: Handler<'getLeaderboard'> = (context, { caller, query }) =>
  query.scope === 'global'
    ? loadGlobalLeaderboard(context, caller)
    : loadGroupLeaderboard(context, caller);
