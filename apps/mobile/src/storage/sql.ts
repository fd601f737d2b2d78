/** SQLite has no boolean type. Store 0 or 1. */
export type SqlValue = string | number | null;

/** The subset of op-sqlite's DB that all of its builds implement. */
export interface SqliteConnection {
  execute(sql: string, parameters?: SqlValue[]): Promise<{ rows: unknown[]; rowsAffected: number }>;
}

/** Each call takes one statement. */
export interface SqlExecutor {
  select<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Resolves to the number of changed rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<number>;
}

export function createExecutor(connection: SqliteConnection): SqlExecutor {
  return {
    async select<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await connection.execute(sql, parameters);
      return rows as Row[];
    },
    async execute(sql, parameters) {
      const { rowsAffected } = await connection.execute(sql, parameters);
      return rowsAffected;
    },
  };
}

export async function runTransaction<Result>(
  executor: SqlExecutor,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.execute('BEGIN');
  try {
    const result = await work(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK would mask `error`.
    await executor.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
