import type { SqlExecutor } from '@/storage/database';
import { listUnpulledSources, type ResultSource } from '@/storage/attempt-results';
import { listPendingItems } from './pending-sync';

/**
 * Call after a complete pull. A result that has left the queue was acknowledged, so if no pull
 * returned it, the server has lost it to a database restore.
 */
export async function listLostSources(
  executor: SqlExecutor,
  accountId: string,
): Promise<ResultSource[]> {
  const items = await listPendingItems(executor, accountId);
  const queuedIds = new Set(items.flatMap(({ payload }) => ('id' in payload ? payload.id : [])));
  const sources = await listUnpulledSources(executor, accountId);
  return sources.filter(({ payload }) => !queuedIds.has(payload.id));
}
