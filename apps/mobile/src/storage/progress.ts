import type { Attempt, AttemptResult, Review } from '@money-quests/rules/progress';
import type { SqlExecutor } from './database';

export type ResultSource =
  { entity: 'attempt'; payload: Attempt } | { entity: 'review'; payload: Review };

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

/** Keeps `source`, so that it can be sent again if the server loses the result. */
export async function insertRecordedResult(
  executor: SqlExecutor,
  accountId: string,
  result: AttemptResult,
  source: ResultSource,
): Promise<void> {
  await executor.execute(
    'INSERT OR IGNORE INTO attempt_results (account_id, id, result, source) VALUES (?, ?, ?, ?)',
    [accountId, result.id, JSON.stringify(result), JSON.stringify(source)],
  );
}

export async function upsertPulledResult(
  executor: SqlExecutor,
  accountId: string,
  result: AttemptResult,
): Promise<void> {
  await executor.execute(
    `INSERT INTO attempt_results (account_id, id, result, is_pulled) VALUES (?, ?, ?, 1)
     ON CONFLICT (account_id, id) DO UPDATE SET result = excluded.result, is_pulled = 1`,
    [accountId, result.id, JSON.stringify(result)],
  );
}

export async function markResultsUnpulled(executor: SqlExecutor, accountId: string): Promise<void> {
  await executor.execute('UPDATE attempt_results SET is_pulled = 0 WHERE account_id = ?', [
    accountId,
  ]);
}

export async function listUnpulledSources(
  executor: SqlExecutor,
  accountId: string,
): Promise<ResultSource[]> {
  const rows = await executor.select<{ source: string }>(
    `SELECT source FROM attempt_results
     WHERE account_id = ? AND is_pulled = 0 AND source IS NOT NULL ORDER BY rowid`,
    [accountId],
  );
  return rows.map((row) => JSON.parse(row.source) as ResultSource);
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
