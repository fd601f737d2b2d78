import type { SqlExecutor } from './database';

export async function findProgressCursor(
  executor: SqlExecutor,
  accountId: string,
): Promise<string | undefined> {
  const [row] = await executor.select<{ cursor: string | null }>(
    'SELECT progress_cursor AS cursor FROM accounts WHERE id = ?',
    [accountId],
  );
  return row?.cursor ?? undefined;
}

export async function saveProgressCursor(
  executor: SqlExecutor,
  accountId: string,
  cursor: string | null,
): Promise<void> {
  await executor.execute('UPDATE accounts SET progress_cursor = ? WHERE id = ?', [
    cursor,
    accountId,
  ]);
}
