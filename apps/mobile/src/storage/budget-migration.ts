import { ACCOUNT_ID_COLUMN, type Migration } from './migrate';

const TOTAL_KEY_COLUMNS = 'account_id, currency, month, type, category, bucket, goal_id';

function getTotalKey(row: 'NEW' | 'OLD'): string {
  return `${row}.account_id, ${row}.currency, substr(${row}.date, 1, 7), ${row}.type,
    ${row}.category, coalesce(${row}.bucket, ''), coalesce(${row}.goal_id, '')`;
}

const ADD_NEW_ROW = `
  INSERT INTO budget_totals (${TOTAL_KEY_COLUMNS}, amount_cents, entry_count)
  VALUES (${getTotalKey('NEW')}, NEW.amount_cents, 1)
  ON CONFLICT (${TOTAL_KEY_COLUMNS})
  DO UPDATE SET amount_cents = amount_cents + NEW.amount_cents, entry_count = entry_count + 1;`;

const SUBTRACT_OLD_ROW = `
  UPDATE budget_totals SET amount_cents = amount_cents - OLD.amount_cents, entry_count = entry_count - 1
  WHERE (${TOTAL_KEY_COLUMNS}) = (${getTotalKey('OLD')});
  DELETE FROM budget_totals
  WHERE (${TOTAL_KEY_COLUMNS}) = (${getTotalKey('OLD')}) AND entry_count = 0;`;

/** Triggers maintain budget_totals, so that no figure on screen needs a scan of the entries. */
export const BUDGET_MIGRATION: Migration = {
  name: 'budget',
  statements: [
    `CREATE TABLE budget_settings (
      ${ACCOUNT_ID_COLUMN},
      currency TEXT,
      saver_badge_earned_on TEXT,
      PRIMARY KEY (account_id)
    )`,
    `CREATE TABLE budget_goals (
      ${ACCOUNT_ID_COLUMN},
      id TEXT NOT NULL,
      name TEXT NOT NULL,
      target_cents INTEGER NOT NULL,
      currency TEXT NOT NULL,
      target_date TEXT NOT NULL,
      PRIMARY KEY (account_id, id)
    )`,
    `CREATE TABLE budget_entries (
      sequence INTEGER PRIMARY KEY,
      ${ACCOUNT_ID_COLUMN},
      id TEXT NOT NULL,
      type TEXT NOT NULL,
      amount_cents INTEGER NOT NULL,
      currency TEXT NOT NULL,
      category TEXT NOT NULL,
      bucket TEXT,
      date TEXT NOT NULL,
      note TEXT,
      goal_id TEXT,
      UNIQUE (account_id, id)
    )`,
    'CREATE INDEX budget_entries_by_date ON budget_entries (account_id, date)',
    `CREATE TABLE budget_totals (
      ${ACCOUNT_ID_COLUMN},
      currency TEXT NOT NULL,
      month TEXT NOT NULL,
      type TEXT NOT NULL,
      category TEXT NOT NULL,
      bucket TEXT NOT NULL,
      goal_id TEXT NOT NULL,
      amount_cents INTEGER NOT NULL,
      entry_count INTEGER NOT NULL,
      PRIMARY KEY (${TOTAL_KEY_COLUMNS})
    ) WITHOUT ROWID`,
    `CREATE INDEX budget_savings_totals ON budget_totals (account_id, goal_id, currency, amount_cents)
     WHERE bucket = 'savings'`,
    `CREATE TRIGGER budget_entry_inserted AFTER INSERT ON budget_entries
     BEGIN ${ADD_NEW_ROW} END`,
    `CREATE TRIGGER budget_entry_updated AFTER UPDATE ON budget_entries
     BEGIN ${SUBTRACT_OLD_ROW} ${ADD_NEW_ROW} END`,
    `CREATE TRIGGER budget_entry_deleted AFTER DELETE ON budget_entries
     BEGIN ${SUBTRACT_OLD_ROW} END`,
  ],
};
