import { getOrCreate } from '@money-quests/rules/collections';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounded by the source code, because values are never part of a statement's text. */
const statementNames = new Map<string, string>();

/** Runs `text` as a named statement, which each connection parses and plans only once. */
export function queryPrepared<Row extends pg.QueryResultRow>(
  client: pg.Pool | pg.PoolClient,
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult<Row>> {
  const name = getOrCreate(statementNames, text, () => `statement-${statementNames.size}`);
  return client.query<Row>({ name, text, values });
}

/** Adapts `pool` for Kysely, which does not name its statements. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // The cast omits the cursor overload of `query`, which only streaming queries call.
      return {
        // A migration has no values and several commands, which PostgreSQL cannot prepare.
        query: (text: string, values: unknown[]) =>
          values.length === 0 ? client.query(text) : queryPrepared(client, text, values),
        release: client.release,
      } as unknown as PostgresPoolClient;
    },
  };
}
