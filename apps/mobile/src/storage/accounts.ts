import type { Profile } from '@money-quests/api';
import type { Database, SqlExecutor } from './database';

export async function findProfile(
  executor: SqlExecutor,
  accountId: string,
): Promise<Profile | null> {
  const [row] = await executor.select<{ profile: string }>(
    'SELECT profile FROM accounts WHERE id = ?',
    [accountId],
  );
  return row ? (JSON.parse(row.profile) as Profile) : null;
}

export async function getProfile(executor: SqlExecutor, accountId: string): Promise<Profile> {
  const profile = await findProfile(executor, accountId);
  if (profile === null) throw new Error(`no local account has id ${accountId}`);
  return profile;
}

export async function upsertProfile(executor: SqlExecutor, profile: Profile): Promise<void> {
  // INSERT OR REPLACE would delete the row first and cascade to all of the account's data.
  await executor.execute(
    `INSERT INTO accounts (id, profile) VALUES (?, ?)
     ON CONFLICT (id) DO UPDATE SET profile = excluded.profile`,
    [profile.id, JSON.stringify(profile)],
  );
}

/** Rejects when the account is erased, so that a late response cannot create it again. */
export function updateProfile(
  database: Database,
  accountId: string,
  changes: Partial<Profile>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const profile = await getProfile(transaction, accountId);
    await upsertProfile(transaction, { ...profile, ...changes });
  });
}

/** Cascades to every table of account data, including the budget. */
export async function eraseAccount(database: Database, accountId: string): Promise<void> {
  await database.execute('DELETE FROM accounts WHERE id = ?', [accountId]);
  // The write-ahead log holds earlier versions of the erased pages until it is truncated.
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
