import { expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../test/database-proxy.ts';
import { createTestDatabase } from '../../test/index.ts';
import { createDatabaseIfMissing, executeStatement } from './local-database.ts';

test('a missing database is created once', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  await database.drop();
  await createDatabaseIfMissing(database.url);
  await createDatabaseIfMissing(database.url);
  expect((await executeStatement(database.url, 'select 1')).rowCount).toBe(1);
});

test('an unreachable PostgreSQL gives one line that names DATABASE_URL', async () => {
  const proxy = await startDatabaseProxy('postgres://localhost/unused');
  proxy.disconnect();
  await expect(createDatabaseIfMissing(proxy.url)).rejects.toThrow(
    /^Cannot connect to PostgreSQL.* set DATABASE_URL=\S+$/,
  );
});
