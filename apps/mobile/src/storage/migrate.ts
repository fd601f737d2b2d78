import { runTransaction, type SqlExecutor } from './sql';

/** Every table of account data has this column, so deleting the account row erases all of it. */
export const ACCOUNT_ID_COLUMN =
  'account_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE';

export interface Migration {
  /** Recorded on the device once applied, so it must never change. */
  name: string;
  statements: readonly string[];
}

/** Applies each pending migration in its own transaction, in array order. */
export async function applyMigrations(
  executor: SqlExecutor,
  migrations: readonly Migration[],
): Promise<void> {
  await executor.execute('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');
  const rows = await executor.select<{ name: string }>('SELECT name FROM migrations');
  const appliedNames = new Set(rows.map((row) => row.name));
  for (const { name, statements } of migrations) {
    if (appliedNames.has(name)) continue;
    await runTransaction(executor, async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute('INSERT INTO migrations (name) VALUES (?)', [name]);
    });
  }
}
