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
