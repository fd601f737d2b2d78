import { userInfo } from 'node:os';
import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import type { Settings } from '../settings.ts';
import { createPreparingPool } from './prepared-statements.ts';
import type { Tables } from './tables.ts';

const CONNECTION_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export type Database = Kysely<Tables>;

export interface DatabaseClients {
  db: Database;
  /** The pool under `db`. Hot paths pass it to `queryPrepared`, and skip building the query. */
  pool: pg.Pool;
}

export function createClientConfig(databaseUrl: string): pg.ClientConfig {
  const config = parseIntoClientConfig(databaseUrl);
  return {
    ...config,
    // pg falls back to $USER, which containers and service managers often leave unset.
    user: config.user || process.env.PGUSER || userInfo().username,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

export function connectDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  logger: FastifyBaseLogger,
): DatabaseClients {
  const pool = new pg.Pool({
    ...createClientConfig(settings.DATABASE_URL),
    max: settings.DATABASE_POOL_SIZE,
  });
  // An unhandled 'error' event ends the process. The pool replaces the connection on demand.
  pool.on('error', () => logger.warn('idle database connection removed from the pool'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
