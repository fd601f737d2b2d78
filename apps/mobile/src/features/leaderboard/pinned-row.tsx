import { useLingui } from '@lingui/react/macro';
import type { LeaderboardEntry } from '@money-quests/api';
import type { ReactNode } from 'react';
import { Text } from '@/ui/text';
import { LeaderboardRow } from './leaderboard-row';

/** `entry` is null when the learner has opted out of the global leaderboard. */
export function PinnedRow({ entry }: { entry: LeaderboardEntry | null }): ReactNode {
  const { t } = useLingui();
  if (entry) return <LeaderboardRow entry={entry} isOwn />;
  return (
    <Text variant="small" tone="textMuted" align="center">
      {t`You're hidden from this leaderboard. You can change that in Profile.`}
    </Text>
  );
}
