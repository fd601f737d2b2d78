import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

function createMigration(fileName: string): Migration {
  return {
    async up(db) {
      const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
      await sql.raw(statements).execute(db);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql'));
  return Object.fromEntries(fileNames.map((name) => [name, createMigration(name)]));
}

/** Applies pending migrations in file name order, in one transaction under a database lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw new Error('DATABASE_URL: cannot migrate the database', { cause: error });
}
