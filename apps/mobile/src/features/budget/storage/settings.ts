import type { BudgetSettings } from '@money-quests/rules/budget';
import type { SqlExecutor } from '@/storage/database';

export async function loadBudgetSettings(
  executor: SqlExecutor,
  accountId: string,
): Promise<BudgetSettings> {
  const [settings] = await executor.select<BudgetSettings>(
    `SELECT currency, saver_badge_earned_on AS saverBadgeEarnedOn
     FROM budget_settings WHERE account_id = ?`,
    [accountId],
  );
  return settings ?? { currency: null, saverBadgeEarnedOn: null };
}

/** A null or absent value leaves the stored one unchanged. */
export async function updateBudgetSettings(
  executor: SqlExecutor,
  accountId: string,
  { currency = null, saverBadgeEarnedOn = null }: Partial<BudgetSettings>,
): Promise<void> {
  await executor.execute(
    `INSERT INTO budget_settings (account_id, currency, saver_badge_earned_on) VALUES (?, ?, ?)
     ON CONFLICT (account_id) DO UPDATE SET
       currency = coalesce(excluded.currency, currency),
       saver_badge_earned_on = coalesce(excluded.saver_badge_earned_on, saver_badge_earned_on)`,
    [accountId, currency, saverBadgeEarnedOn],
  );
}
