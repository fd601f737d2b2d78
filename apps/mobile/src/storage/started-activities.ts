import type { SqlExecutor } from './database';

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
