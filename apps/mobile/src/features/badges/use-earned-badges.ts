import type { EarnedBadge } from '@money-quests/rules/badges';
import { useBudgetBadges } from '@/features/budget';
import { useLearnerProgress } from '@/sync';

/** The badges from synced progress, followed by the device-only badges from the budget. */
export function useEarnedBadges(): EarnedBadge[] {
  const { earnedBadges } = useLearnerProgress();
  const budgetBadges = useBudgetBadges();
  return [...earnedBadges, ...budgetBadges];
}
