import { Mutex } from 'async-mutex';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import { createExecutor, runTransaction, type SqlExecutor, type SqliteConnection } from './sql';

export type { SqlExecutor, SqlValue } from './sql';

export interface Database extends SqlExecutor {
  /** Rolls back when `work` throws. Calling the Database itself inside `work` deadlocks. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Opens and migrates the database ahead of the first statement. */
  open(): Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToDiskFull(listener: () => void): () => void;
}

// sqlite-wasm reports an exceeded browser quota as a generic I/O error.
const DISK_FULL_PATTERN = /SQLITE_FULL|disk is full|disk I\/O error|quota|no space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

/**
 * Connects on first use. All statements share one queue, because op-sqlite would otherwise run a
 * plain statement inside another caller's open transaction.
 */
export function createDatabase(connect: () => Promise<SqliteConnection>): Database {
  const mutex = new Mutex();
  const diskFullListeners = new Set<() => void>();
  let openExecutor: SqlExecutor | undefined;

  async function connectAndMigrate(): Promise<SqlExecutor> {
    const executor = createExecutor(await connect());
    await executor.execute('PRAGMA foreign_keys = ON');
    // Overwrites deleted rows, so that an erased account is not recoverable from the file.
    await executor.execute('PRAGMA secure_delete = ON');
    // Each move waits for its commit. With these settings a commit is durable after one disk sync.
    await executor.execute('PRAGMA journal_mode = WAL');
    await executor.execute('PRAGMA synchronous = FULL');
    await applyMigrations(executor, MIGRATIONS);
    return executor;
  }

  function enqueueTask<Result>(task: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        openExecutor ??= await connectAndMigrate();
        return await task(openExecutor);
      } catch (error) {
        if (isDiskFullError(error)) diskFullListeners.forEach((listener) => listener());
        throw error;
      }
    });
  }

  return {
    select: (sql, parameters) => enqueueTask((executor) => executor.select(sql, parameters)),
    execute: (sql, parameters) => enqueueTask((executor) => executor.execute(sql, parameters)),
    runTransaction: (work) => enqueueTask((executor) => runTransaction(executor, work)),
    open: () => enqueueTask(() => Promise.resolve()),
    subscribeToDiskFull(listener) {
      diskFullListeners.add(listener);
      return () => diskFullListeners.delete(listener);
    },
  };
}
