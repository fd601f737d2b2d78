import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { open } from '@op-engineering/op-sqlite';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eraseAccount } from './accounts';
import { createDatabase } from './database';
import { applyMigrations } from './migrate';
import { createExecutor } from './sql';

const INSERT_ACCOUNT = 'INSERT INTO accounts (id, profile) VALUES (?, ?)';

async function connectInMemory() {
  return open({ name: 'test', location: ':memory:' });
}

test("a rollback does not include another caller's concurrent statement", async () => {
  const database = createDatabase(connectInMemory);
  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.execute(INSERT_ACCOUNT, ['rolled-back', '{}']);
      throw new Error('abort the transaction');
    }),
    database.execute(INSERT_ACCOUNT, ['committed', '{}']),
  ]);
  expect(await database.select('SELECT id FROM accounts')).toEqual([{ id: 'committed' }]);
});

test('every table of account data is erased with its account', async () => {
  const tablesWithoutCascade = await createDatabase(connectInMemory).select(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND NOT EXISTS (
       SELECT 1 FROM pragma_foreign_key_list(name) WHERE "table" = 'accounts' AND on_delete = 'CASCADE'
     ) ORDER BY name`,
  );
  expect(tablesWithoutCascade).toEqual([{ name: 'accounts' }, { name: 'migrations' }]);
});

test('an erased account leaves no data in the database file or its write-ahead log', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'money-quests-database-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const database = createDatabase(async () => open({ name: 'test', location: directory }));
  const readFiles = () =>
    readdirSync(directory)
      .map((name) => readFileSync(path.join(directory, name), 'latin1'))
      .join('');
  await database.execute(INSERT_ACCOUNT, ['erased', 'Maple_Fox']);
  expect(readFiles()).toContain('Maple_Fox');

  await eraseAccount(database, 'erased');

  expect(readFiles()).not.toContain('Maple_Fox');
});

test('reopening a database keeps its rows', async () => {
  const connection = await connectInMemory();
  await createDatabase(async () => connection).execute(INSERT_ACCOUNT, ['kept', '{}']);
  expect(await createDatabase(async () => connection).select('SELECT id FROM accounts')).toEqual([
    { id: 'kept' },
  ]);
});

test('a failed migration leaves no partial change', async () => {
  const executor = createExecutor(await connectInMemory());
  const migration = { name: 'invalid', statements: ['CREATE TABLE notes (text TEXT)', 'NOT SQL'] };
  await expect(applyMigrations(executor, [migration])).rejects.toThrow('syntax error');
  expect(await executor.select("SELECT name FROM sqlite_schema WHERE name = 'notes'")).toEqual([]);
});

test('a failed connection is retried by the next statement', async () => {
  const database = createDatabase(
    vi.fn(connectInMemory).mockRejectedValueOnce(new Error('file is locked')),
  );
  await expect(database.open()).rejects.toThrow('file is locked');
  expect(await database.select('SELECT id FROM accounts')).toEqual([]);
});

test('a full disk notifies the subscribers', async () => {
  const database = createDatabase(connectInMemory);
  const listener = vi.fn();
  database.subscribeToDiskFull(listener);
  await database.execute('PRAGMA max_page_count = 1');
  await expect(database.execute(INSERT_ACCOUNT, ['large', 'x'.repeat(100_000)])).rejects.toThrow(
    'full',
  );
  expect(listener).toHaveBeenCalledOnce();
});
