import type { SqlExecutor } from './database';

/** Resolves to null when no response is cached under `cacheKey`. */
export async function findCachedResponse(
  executor: SqlExecutor,
  accountId: string,
  cacheKey: string,
): Promise<unknown> {
  const [row] = await executor.select<{ response: string }>(
    'SELECT response FROM cached_responses WHERE account_id = ? AND cache_key = ?',
    [accountId, cacheKey],
  );
  return row ? JSON.parse(row.response) : null;
}

/** An unchanged response causes no disk write, which keeps polling cheap. */
export async function upsertCachedResponse(
  executor: SqlExecutor,
  accountId: string,
  cacheKey: string,
  response: unknown,
): Promise<void> {
  await executor.execute(
    `INSERT INTO cached_responses (account_id, cache_key, response) VALUES (?, ?, ?)
     ON CONFLICT (account_id, cache_key) DO UPDATE SET response = excluded.response
     WHERE response != excluded.response`,
    [accountId, cacheKey, JSON.stringify(response)],
  );
}

/** Also deletes the responses whose key starts with `cacheKey` and a slash. */
export async function deleteCachedResponse(
  executor: SqlExecutor,
  accountId: string,
  cacheKey: string,
): Promise<void> {
  await executor.execute(
    'DELETE FROM cached_responses WHERE account_id = ? AND (cache_key = ? OR instr(cache_key, ?) = 1)',
    [accountId, cacheKey, `${cacheKey}/`],
  );
}
