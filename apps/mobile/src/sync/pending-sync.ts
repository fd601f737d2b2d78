import type { SqlExecutor } from '@/storage/database';
import type { SyncEntity, SyncPayloads } from './entities';

export interface PendingSync<Entity extends SyncEntity = SyncEntity> {
  id: string;
  entity: Entity;
  payload: SyncPayloads[Entity];
  createdAt: string;
  tries: number;
  /** The server reported the payload as invalid. The item is kept, but not retried automatically. */
  isRejected: boolean;
}

interface PendingSyncRow extends Omit<PendingSync, 'payload' | 'isRejected'> {
  payload: string;
  isRejected: number;
}

export function hasEntity<Entity extends SyncEntity>(
  item: PendingSync,
  entity: Entity,
): item is PendingSync<Entity> {
  return item.entity === entity;
}

/** Returns the items in insertion order, which does not depend on the device's clock. */
export async function listPendingItems(
  executor: SqlExecutor,
  accountId: string,
): Promise<PendingSync[]> {
  const rows = await executor.select<PendingSyncRow>(
    `SELECT id, entity, payload, created_at AS createdAt, tries, is_rejected AS isRejected
     FROM pending_sync WHERE account_id = ? ORDER BY rowid`,
    [accountId],
  );
  return rows.map((row) => ({
    ...row,
    payload: JSON.parse(row.payload) as PendingSync['payload'],
    isRejected: row.isRejected === 1,
  }));
}

export async function insertPendingItem(
  executor: SqlExecutor,
  accountId: string,
  item: Omit<PendingSync, 'tries' | 'isRejected'>,
): Promise<void> {
  await executor.execute(
    'INSERT INTO pending_sync (id, account_id, entity, payload, created_at) VALUES (?, ?, ?, ?, ?)',
    [item.id, accountId, item.entity, JSON.stringify(item.payload), item.createdAt],
  );
}

export async function deletePendingItem(executor: SqlExecutor, itemId: string): Promise<void> {
  await executor.execute('DELETE FROM pending_sync WHERE id = ?', [itemId]);
}

export async function deleteEntityItems(
  executor: SqlExecutor,
  accountId: string,
  entity: SyncEntity,
): Promise<void> {
  await executor.execute('DELETE FROM pending_sync WHERE account_id = ? AND entity = ?', [
    accountId,
    entity,
  ]);
}

export async function incrementTries(executor: SqlExecutor, itemId: string): Promise<void> {
  await executor.execute('UPDATE pending_sync SET tries = tries + 1 WHERE id = ?', [itemId]);
}

export async function markItemRejected(executor: SqlExecutor, itemId: string): Promise<void> {
  await executor.execute('UPDATE pending_sync SET is_rejected = 1 WHERE id = ?', [itemId]);
}

export async function requeueRejectedItems(
  executor: SqlExecutor,
  accountId: string,
): Promise<void> {
  await executor.execute('UPDATE pending_sync SET is_rejected = 0 WHERE account_id = ?', [
    accountId,
  ]);
}
