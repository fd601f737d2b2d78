import type { EarnedBadge } from '@money-quests/rules/badges';
import { useLearnerProgress } from '@/sync';

export function useEarnedBadges(): EarnedBadge[] {
  return useLearnerProgress().earnedBadges;
}
