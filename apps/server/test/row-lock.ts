import pg from 'pg';
import { createClientConfig } from '../src/db/database.ts';
import { executeStatement } from '../src/dev/local-database.ts';

const BLOCKED_BACKENDS_SQL = `
  from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;

/** Locks a user's row, which holds every request that updates the user in progress. */
export async function lockUserRow(databaseUrl: string, userId: string) {
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect();
  await client.query('begin');
  await client.query('select from users where id = $1 for update', [userId]);
  return {
    countBlockedQueries: async () =>
      (await executeStatement(databaseUrl, `select ${BLOCKED_BACKENDS_SQL}`)).rowCount,
    terminateBlockedQueries: () =>
      executeStatement(databaseUrl, `select pg_terminate_backend(pid) ${BLOCKED_BACKENDS_SQL}`),
    release: () => client.end(),
  };
}
