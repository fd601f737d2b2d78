import { useLingui } from '@lingui/react/macro';
import type { LeaderboardEntry } from '@money-quests/api';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { formatPoints } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { PAINT, SPACING } from '@/ui/tokens';
import { getEntryLabel } from './entry-label';
import { PodiumNickname } from './podium-nickname';

const STEP_APPEARANCES = {
  1: { enamel: 'red', minHeight: 100, avatarSize: 76 },
  2: { enamel: 'blue', minHeight: 84, avatarSize: 60 },
  3: { enamel: 'plum', minHeight: 70, avatarSize: 60 },
} as const;

interface PodiumStepProps {
  rank: keyof typeof STEP_APPEARANCES;
  /** Undefined when the leaderboard has fewer than `rank` entries. */
  entry: LeaderboardEntry | undefined;
}

export function PodiumStep({ rank, entry }: PodiumStepProps): ReactNode {
  const { t } = useLingui();
  const { enamel, minHeight, avatarSize } = STEP_APPEARANCES[rank];
  return (
    <Column
      accessible
      role="group"
      aria-label={entry && t(getEntryLabel(entry))}
      aria-hidden={!entry}
      gap="xs"
    >
      <Column gap="none" align="center" style={!entry && styles.placeholder}>
        {rank === 1 && <Icon icon={Crown} size={24} color={PAINT.gold} />}
        <AvatarImage avatar={entry?.avatar ?? null} size={avatarSize} expression="happy" />
      </Column>
      {entry && <PodiumNickname nickname={entry.nickname} />}
      <Sign
        enamel={entry ? enamel : 'slate'}
        gap="none"
        justify="center"
        style={[styles.sign, { minHeight }]}
      >
        <Text variant={rank === 1 ? 'display' : 'title'} align="center">
          {rank}
        </Text>
        {entry && (
          <Text variant="caption" align="center">
            {formatPoints(entry.totalPoints)}
          </Text>
        )}
      </Sign>
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { opacity: 0.4 },
  sign: { padding: SPACING.sm },
});
