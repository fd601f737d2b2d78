import type { AttemptResult } from '@money-quests/rules/progress';
import type { SqlExecutor } from './database';

export async function listResults(
  executor: SqlExecutor,
  accountId: string,
): Promise<AttemptResult[]> {
  const rows = await executor.select<{ result: string }>(
    'SELECT result FROM attempt_results WHERE account_id = ? ORDER BY rowid',
    [accountId],
  );
  return rows.map((row) => JSON.parse(row.result) as AttemptResult);
}

export async function upsertResult(
  executor: SqlExecutor,
  accountId: string,
  result: AttemptResult,
): Promise<void> {
  await executor.execute(
    `INSERT INTO attempt_results (account_id, id, result) VALUES (?, ?, ?)
     ON CONFLICT (account_id, id) DO UPDATE SET result = excluded.result`,
    [accountId, result.id, JSON.stringify(result)],
  );
}

export async function deleteResult(
  executor: SqlExecutor,
  accountId: string,
  resultId: string,
): Promise<void> {
  await executor.execute('DELETE FROM attempt_results WHERE account_id = ? AND id = ?', [
    accountId,
    resultId,
  ]);
}

export async function listStartedActivityIds(
  executor: SqlExecutor,
  accountId: string,
): Promise<string[]> {
  const rows = await executor.select<{ activityId: string }>(
    'SELECT activity_id AS activityId FROM started_activities WHERE account_id = ?',
    [accountId],
  );
  return rows.map((row) => row.activityId);
}

export async function insertStartedActivity(
  executor: SqlExecutor,
  accountId: string,
  activityId: string,
): Promise<void> {
  await executor.execute(
    'INSERT OR IGNORE INTO started_activities (account_id, activity_id) VALUES (?, ?)',
    [accountId, activityId],
  );
}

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
