import { openAsync } from '@op-engineering/op-sqlite';
import type { SqliteConnection } from '@/storage/sql';

/** The first call downloads the SQLite worker and its WebAssembly binary. */
export function connectToSqlite(): Promise<SqliteConnection> {
  return openAsync({ name: 'money-quests.sqlite' });
}
