import type { FundedGoal, SavingsGoal } from '@money-quests/rules/budget';
import type { SqlExecutor } from '@/storage/database';

/** Earliest target date first. */
export function listGoals(executor: SqlExecutor, accountId: string): Promise<FundedGoal[]> {
  return executor.select(
    `SELECT id, name, target_cents AS targetCents, currency, target_date AS targetDate,
       (SELECT coalesce(sum(amount_cents), 0) FROM budget_totals AS total
        WHERE total.account_id = goal.account_id AND total.bucket = 'savings'
          AND total.goal_id = goal.id AND total.currency = goal.currency) AS savedCents
     FROM budget_goals AS goal WHERE account_id = ? ORDER BY target_date, rowid`,
    [accountId],
  );
}

export async function upsertGoal(
  executor: SqlExecutor,
  accountId: string,
  goal: SavingsGoal,
): Promise<void> {
  await executor.execute(
    `INSERT OR REPLACE INTO budget_goals (account_id, id, name, target_cents, currency, target_date)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [accountId, goal.id, goal.name, goal.targetCents, goal.currency, goal.targetDate],
  );
}

/** The goal's entries remain as savings without a goal. */
export async function deleteGoal(
  transaction: SqlExecutor,
  accountId: string,
  goalId: string,
): Promise<void> {
  const parameters = [accountId, goalId];
  await transaction.execute(
    'UPDATE budget_entries SET goal_id = NULL WHERE account_id = ? AND goal_id = ?',
    parameters,
  );
  await transaction.execute('DELETE FROM budget_goals WHERE account_id = ? AND id = ?', parameters);
}
