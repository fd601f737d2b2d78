import type { EarnedBadge } from '@money-quests/rules/badges';
import type { ReactNode } from 'react';
import { BadgeReveal } from '@/features/badges/badge-reveal';
import { useLearnerProgress } from '@/sync';

/** Reveals each earned badge that is not in `previousBadges`. */
export function NewBadges({ previousBadges }: { previousBadges: EarnedBadge[] }): ReactNode {
  const { earnedBadges } = useLearnerProgress();
  const previousIds = new Set(previousBadges.map(({ badgeId }) => badgeId));
  return earnedBadges
    .filter(({ badgeId }) => !previousIds.has(badgeId))
    .map(({ badgeId }) => <BadgeReveal key={badgeId} badgeId={badgeId} />);
}
