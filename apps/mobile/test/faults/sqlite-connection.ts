import { getOrCreate } from '@money-quests/rules/collections';
import Sqlite from 'better-sqlite3';
import type { SqliteConnection } from '@/storage/sql';

/** The engine under op-sqlite's Node.js build, which compiles a statement again for every call. */
export function openSqliteConnection(): SqliteConnection {
  const database = new Sqlite(':memory:');
  const statements = new Map<string, Sqlite.Statement>();
  return {
    async execute(sql, parameters = []) {
      const statement = getOrCreate(statements, sql, () => database.prepare(sql));
      return statement.reader
        ? { rows: statement.all(parameters), rowsAffected: 0 }
        : { rows: [], rowsAffected: statement.run(parameters).changes };
    },
  };
}
