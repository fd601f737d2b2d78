import { randomBytes } from 'node:crypto';
import {
  executeStatement,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../src/dev/local-database.ts';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server that `npm run dev` uses. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `money_quests_test_${randomBytes(6).toString('hex')}`;
  const maintenanceUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), 'postgres');
  await executeStatement(maintenanceUrl, `create database ${name}`);
  return {
    url: replaceDatabaseName(maintenanceUrl, name),
    async drop() {
      await executeStatement(maintenanceUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
