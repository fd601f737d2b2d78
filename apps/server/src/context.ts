import { hash } from 'node:crypto';
import type { Course } from '@money-quests/rules/content';
import { createBackgroundTasks, type BackgroundTasks } from './background-tasks.ts';
import { connectDatabase, type DatabaseClients } from './db/database.ts';
import { createDashboardCache, type DashboardCache } from './groups/dashboard.ts';
import { deriveKeys, type Keys } from './keys.ts';
import { createLeaderboardCache, type LeaderboardCache } from './leaderboard/global-leaderboard.ts';
import { createProgressQueries, type ProgressQueries } from './progress/progress-queries.ts';
import type { Services } from './services.ts';
import { createTokenService, type TokenService } from './sessions/token-service.ts';
import type { Settings } from './settings.ts';

/** The state of one server process. Its caches are never the source of truth. */
export interface Context extends Services, DatabaseClients {
  settings: Settings;
  /** Identifies the course content that a stored member summary was computed from. */
  courseHash: string;
  keys: Keys;
  tokenService: TokenService;
  progressQueries: ProgressQueries;
  dashboardCache: DashboardCache;
  leaderboardCache: LeaderboardCache;
  backgroundTasks: BackgroundTasks;
}

export function hashCourse(course: Course): string {
  return hash('sha256', JSON.stringify(course), 'base64url');
}

export function createContext(
  settings: Settings,
  services: Services,
  clients = connectDatabase(settings, services.logger),
): Context {
  const keys = deriveKeys(settings.APP_SECRET);
  const courseHash = hashCourse(services.course);
  return {
    ...services,
    ...clients,
    settings,
    courseHash,
    keys,
    tokenService: createTokenService(keys, services.clock),
    progressQueries: createProgressQueries(clients.pool, courseHash),
    dashboardCache: createDashboardCache(),
    leaderboardCache: createLeaderboardCache(),
    backgroundTasks: createBackgroundTasks(services.logger),
  };
}
