import { shiftMonth, type BudgetEntry, type Category } from '@money-quests/rules/budget';
import type { CurrencyCode } from '@money-quests/rules/money';
import type { SqlExecutor, SqlValue } from '@/storage/database';

const RECENT_ENTRY_COUNT = 100;
const DATA_COLUMNS = 'type, amount_cents, currency, category, bucket, date, note, goal_id';
const SELECTED_COLUMNS = `id, type, amount_cents AS amountCents, currency, category, bucket, date,
  note, goal_id AS goalId`;

/** A position in the order of date, then insertion. */
export interface EntryCursor {
  date: string;
  sequence: number;
}

export interface EntryPage {
  entries: BudgetEntry[];
  nextCursor: EntryCursor | null;
}

interface PageRequest {
  cursor: EntryCursor | null;
  pageSize: number;
}

function listDataValues(entry: BudgetEntry): SqlValue[] {
  const { type, amountCents, currency, category, bucket, date, note, goalId } = entry;
  return [type, amountCents, currency, category, bucket, date, note, goalId];
}

function createPage(rows: (BudgetEntry & EntryCursor)[], pageSize: number): EntryPage {
  const lastRow = rows[pageSize - 1];
  return {
    entries: rows.map(({ sequence, ...entry }) => entry),
    nextCursor: lastRow ? { date: lastRow.date, sequence: lastRow.sequence } : null,
  };
}

export async function insertEntries(
  executor: SqlExecutor,
  accountId: string,
  entries: BudgetEntry[],
): Promise<void> {
  const placeholders = entries.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ');
  await executor.execute(
    `INSERT INTO budget_entries (account_id, id, ${DATA_COLUMNS}) VALUES ${placeholders}`,
    entries.flatMap((entry) => [accountId, entry.id, ...listDataValues(entry)]),
  );
}

export async function upsertEntry(
  executor: SqlExecutor,
  accountId: string,
  entry: BudgetEntry,
): Promise<void> {
  const updatedRowCount = await executor.execute(
    `UPDATE budget_entries SET (${DATA_COLUMNS}) = (?, ?, ?, ?, ?, ?, ?, ?)
     WHERE account_id = ? AND id = ?`,
    [...listDataValues(entry), accountId, entry.id],
  );
  if (updatedRowCount === 0) await insertEntries(executor, accountId, [entry]);
}

export async function deleteEntry(
  executor: SqlExecutor,
  accountId: string,
  entryId: string,
): Promise<void> {
  await executor.execute('DELETE FROM budget_entries WHERE account_id = ? AND id = ?', [
    accountId,
    entryId,
  ]);
}

export async function findEntry(
  executor: SqlExecutor,
  accountId: string,
  entryId: string,
): Promise<BudgetEntry | null> {
  const [entry] = await executor.select<BudgetEntry>(
    `SELECT ${SELECTED_COLUMNS} FROM budget_entries WHERE account_id = ? AND id = ?`,
    [accountId, entryId],
  );
  return entry ?? null;
}

/** Newest first. */
export async function listMonthEntries(
  executor: SqlExecutor,
  accountId: string,
  { month, currency, cursor, pageSize }: PageRequest & { month: string; currency: CurrencyCode },
): Promise<EntryPage> {
  // As text, a month sorts before each of its dates.
  const { date, sequence } = cursor ?? { date: shiftMonth(month, 1), sequence: 0 };
  const rows = await executor.select<BudgetEntry & EntryCursor>(
    `SELECT sequence, ${SELECTED_COLUMNS} FROM budget_entries
     WHERE account_id = ? AND currency = ? AND date > ? AND (date, sequence) < (?, ?)
     ORDER BY date DESC, sequence DESC LIMIT ?`,
    [accountId, currency, month, date, sequence, pageSize],
  );
  return createPage(rows, pageSize);
}

/** Oldest first. */
export async function listAllEntries(
  executor: SqlExecutor,
  accountId: string,
  { cursor, pageSize }: PageRequest,
): Promise<EntryPage> {
  const { date, sequence } = cursor ?? { date: '', sequence: 0 };
  const rows = await executor.select<BudgetEntry & EntryCursor>(
    `SELECT sequence, ${SELECTED_COLUMNS} FROM budget_entries
     WHERE account_id = ? AND (date, sequence) > (?, ?) ORDER BY date, sequence LIMIT ?`,
    [accountId, date, sequence, pageSize],
  );
  return createPage(rows, pageSize);
}

/** Newest first, with repeats. */
export function listRecentCategories(
  executor: SqlExecutor,
  accountId: string,
): Promise<Category[]> {
  return executor.select(
    `SELECT type, category AS name, bucket FROM budget_entries
     WHERE account_id = ? ORDER BY date DESC, sequence DESC LIMIT ?`,
    [accountId, RECENT_ENTRY_COUNT],
  );
}
