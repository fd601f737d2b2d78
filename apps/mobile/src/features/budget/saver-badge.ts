import { COURSE } from '@money-quests/course';
import type { SqlExecutor } from '@/storage/database';
import { loadBudgetSettings, updateBudgetSettings } from './storage/settings';
import { countSavingsEntries } from './storage/totals';

export const SAVER_BADGE = COURSE.badges.find((badge) => badge.rule.type === 'savingsEntries');

/** Resolves to true only when this call awards the badge. Deleting entries never revokes it. */
export async function awardSaverBadge(
  transaction: SqlExecutor,
  accountId: string,
  today: string,
): Promise<boolean> {
  if (SAVER_BADGE?.rule.type !== 'savingsEntries') return false;
  const { saverBadgeEarnedOn } = await loadBudgetSettings(transaction, accountId);
  if (saverBadgeEarnedOn !== null) return false;
  if ((await countSavingsEntries(transaction, accountId)) < SAVER_BADGE.rule.count) return false;
  await updateBudgetSettings(transaction, accountId, { saverBadgeEarnedOn: today });
  return true;
}
