import { openAsync } from '@op-engineering/op-sqlite';
import type { SqliteConnection } from '@/storage/sql';

/** The first call downloads the SQLite worker and its WebAssembly binary. */
export async function connectToSqlite(): Promise<SqliteConnection> {
  const connection = await openAsync({ name: 'money-quests.sqlite' });
  // sqlite-wasm has no shared memory, so it supports WAL mode only under an exclusive lock.
  await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}
