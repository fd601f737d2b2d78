import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { createClientConfig } from '../db/database.ts';

const DATABASE_NAME = 'money_quests';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** Returns DATABASE_URL, or else the URL of the local PostgreSQL as the current user. */
export function getDevelopmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = new URL(`postgres://localhost:5432/${DATABASE_NAME}`);
  url.username = userInfo().username;
  // Linux packages accept the current user without a password only on the Unix socket.
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw new Error(
        `Cannot connect to PostgreSQL. Start it, or set DATABASE_URL=postgres://user:password@host:5432/${DATABASE_NAME}`,
        { cause: error },
      );
    }
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${pg.escapeIdentifier(databaseName)}`,
    );
  }
}
