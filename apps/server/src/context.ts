import { hash } from 'node:crypto';
import { createBackgroundTasks, type BackgroundTasks } from './background-tasks.ts';
import { connectDatabase, type DatabaseClients } from './db/database.ts';
import { createDashboardCache, type DashboardCache } from './groups/dashboard.ts';
import { deriveKeys, type Keys } from './keys.ts';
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
  dashboardCache: DashboardCache;
  backgroundTasks: BackgroundTasks;
}

export function createContext(settings: Settings, services: Services): Context {
  const keys = deriveKeys(settings.APP_SECRET);
  return {
    ...services,
    ...connectDatabase(settings, services.logger),
    settings,
    courseHash: hash('sha256', JSON.stringify(services.course), 'base64url'),
    keys,
    tokenService: createTokenService(keys, services.clock),
    dashboardCache: createDashboardCache(),
    backgroundTasks: createBackgroundTasks(services.logger),
  };
}
