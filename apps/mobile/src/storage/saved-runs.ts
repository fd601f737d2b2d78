import type { SqlExecutor } from './database';

/** Resolves to null when no run is saved under `runKey`. */
export async function findRun(
  executor: SqlExecutor,
  accountId: string,
  runKey: string,
): Promise<unknown> {
  const [row] = await executor.select<{ run: string }>(
    'SELECT run FROM saved_runs WHERE account_id = ? AND run_key = ?',
    [accountId, runKey],
  );
  return row ? JSON.parse(row.run) : null;
}

export async function upsertRun(
  executor: SqlExecutor,
  accountId: string,
  runKey: string,
  run: unknown,
): Promise<void> {
  await executor.execute(
    'INSERT OR REPLACE INTO saved_runs (account_id, run_key, run) VALUES (?, ?, ?)',
    [accountId, runKey, JSON.stringify(run)],
  );
}

export async function deleteRun(
  executor: SqlExecutor,
  accountId: string,
  runKey: string,
): Promise<void> {
  await executor.execute('DELETE FROM saved_runs WHERE account_id = ? AND run_key = ?', [
    accountId,
    runKey,
  ]);
}
