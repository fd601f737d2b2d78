import { BUDGET_MIGRATION } from './budget-migration';
import { ACCOUNT_ID_COLUMN, type Migration } from './migrate';

/** Append only. */
export const MIGRATIONS: readonly Migration[] = [
  {
    name: 'accounts-and-progress',
    statements: [
      `CREATE TABLE accounts (
        id TEXT PRIMARY KEY,
        profile TEXT NOT NULL,
        progress_cursor TEXT
      )`,
      `CREATE TABLE settings (
        ${ACCOUNT_ID_COLUMN},
        name TEXT NOT NULL,
        is_enabled INTEGER NOT NULL,
        PRIMARY KEY (account_id, name)
      )`,
      `CREATE TABLE attempt_results (
        ${ACCOUNT_ID_COLUMN},
        id TEXT NOT NULL,
        result TEXT NOT NULL,
        PRIMARY KEY (account_id, id)
      )`,
      `CREATE TABLE started_activities (
        ${ACCOUNT_ID_COLUMN},
        activity_id TEXT NOT NULL,
        PRIMARY KEY (account_id, activity_id)
      )`,
      `CREATE TABLE saved_runs (
        ${ACCOUNT_ID_COLUMN},
        run_key TEXT NOT NULL,
        run TEXT NOT NULL,
        PRIMARY KEY (account_id, run_key)
      )`,
      `CREATE TABLE pending_sync (
        id TEXT PRIMARY KEY,
        ${ACCOUNT_ID_COLUMN},
        entity TEXT NOT NULL,
        payload TEXT NOT NULL,
        created_at TEXT NOT NULL,
        tries INTEGER NOT NULL DEFAULT 0,
        is_rejected INTEGER NOT NULL DEFAULT 0
      )`,
      `CREATE TABLE cached_responses (
        ${ACCOUNT_ID_COLUMN},
        cache_key TEXT NOT NULL,
        response TEXT NOT NULL,
        PRIMARY KEY (account_id, cache_key)
      )`,
    ],
  },
  BUDGET_MIGRATION,
  {
    name: 'resend-after-restore',
    statements: [
      // The attempt or review behind the result, if this device recorded it.
      'ALTER TABLE attempt_results ADD COLUMN source TEXT',
      // 1 when the result is at or before the account's progress_cursor on the server.
      'ALTER TABLE attempt_results ADD COLUMN is_pulled INTEGER NOT NULL DEFAULT 0',
    ],
  },
];
