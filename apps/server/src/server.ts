import closeWithGrace from 'close-with-grace';
import type { FastifyPluginAsync } from 'fastify';
import { createContext, type Context } from './context.ts';
import { migrateDatabase } from './db/migrate.ts';
import { buildApp } from './http/app.ts';
import { deleteEmptyRankCounts, foldRankChanges } from './leaderboard/rank-counts.ts';
import { deleteExpiredCounters } from './limits/counters.ts';
import { rebuildStaleSummaries } from './progress/summaries.ts';
import type { Services } from './services.ts';
import { deleteExpiredSessions } from './sessions/sessions.ts';
import type { Settings } from './settings.ts';

const RANK_FOLD_INTERVAL_MS = 1000;
const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests and tasks in progress, then disconnects from the database. */
  close(): Promise<void>;
}

export async function runMaintenance(context: Context): Promise<void> {
  await rebuildStaleSummaries(context);
  await deleteExpiredSessions(context);
  await deleteExpiredCounters(context);
  await deleteEmptyRankCounts(context.db);
}

/** Migrates the database and listens. `browserApp` serves every path outside the API. */
export async function startServer(
  settings: Settings,
  services: Services,
  browserApp?: FastifyPluginAsync,
): Promise<RunningServer> {
  const context = createContext(settings, services);
  const { db, backgroundTasks } = context;
  await migrateDatabase(db);

  const app = await buildApp(context, browserApp);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  backgroundTasks.runRepeatedly('rank fold', RANK_FOLD_INTERVAL_MS, () => foldRankChanges(db));
  backgroundTasks.runRepeatedly('maintenance', MAINTENANCE_INTERVAL_MS, () =>
    runMaintenance(context),
  );

  async function close(): Promise<void> {
    await app.close();
    await backgroundTasks.drain();
    await db.destroy();
  }

  return { url, context, close };
}

/** Drains `server` and exits on a termination signal or an uncaught error. */
export function closeOnTermination(server: RunningServer): void {
  const { logger } = server.context;
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ signal, err }) => {
    if (err) logger.fatal({ err }, 'uncaught error');
    logger.info({ signal }, 'draining');
    await server.close();
  });
}
