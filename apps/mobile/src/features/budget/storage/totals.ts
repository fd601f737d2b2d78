import type { Category, Subtotal } from '@money-quests/rules/budget';
import type { CurrencyCode } from '@money-quests/rules/money';
import type { SqlExecutor } from '@/storage/database';

export interface MonthKey {
  month: string;
  currency: CurrencyCode;
}

export function listMonthSubtotals(
  executor: SqlExecutor,
  accountId: string,
  { month, currency }: MonthKey,
): Promise<Subtotal[]> {
  return executor.select(
    `SELECT type, category, nullif(bucket, '') AS bucket, amount_cents AS amountCents
     FROM budget_totals WHERE account_id = ? AND currency = ? AND month = ?`,
    [accountId, currency, month],
  );
}

/** Resolves to the balance of all earlier months, or null if none has an entry. */
export async function getCarriedOverCents(
  executor: SqlExecutor,
  accountId: string,
  { month, currency }: MonthKey,
): Promise<number | null> {
  const [row] = await executor.select<{ cents: number | null }>(
    `SELECT sum(iif(type = 'income', amount_cents, -amount_cents)) AS cents
     FROM budget_totals WHERE account_id = ? AND currency = ? AND month < ?`,
    [accountId, currency, month],
  );
  return row?.cents ?? null;
}

export async function listUsedCurrencies(
  executor: SqlExecutor,
  accountId: string,
): Promise<CurrencyCode[]> {
  const rows = await executor.select<{ currency: CurrencyCode }>(
    'SELECT DISTINCT currency FROM budget_totals WHERE account_id = ?',
    [accountId],
  );
  return rows.map((row) => row.currency);
}

/** Ordered by the month of last use, newest first. */
export function listUsedCategories(executor: SqlExecutor, accountId: string): Promise<Category[]> {
  return executor.select(
    `SELECT type, category AS name, nullif(bucket, '') AS bucket FROM budget_totals
     WHERE account_id = ? GROUP BY type, category, bucket ORDER BY max(month) DESC`,
    [accountId],
  );
}

export async function countEntries(executor: SqlExecutor, accountId: string): Promise<number> {
  const [row] = await executor.select<{ entryCount: number | null }>(
    'SELECT sum(entry_count) AS entryCount FROM budget_totals WHERE account_id = ?',
    [accountId],
  );
  return row?.entryCount ?? 0;
}

export async function countSavingsEntries(
  executor: SqlExecutor,
  accountId: string,
): Promise<number> {
  const [row] = await executor.select<{ entryCount: number | null }>(
    `SELECT sum(entry_count) AS entryCount FROM budget_totals
     WHERE account_id = ? AND bucket = 'savings'`,
    [accountId],
  );
  return row?.entryCount ?? 0;
}
