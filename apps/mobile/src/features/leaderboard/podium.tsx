import { useLingui } from '@lingui/react/macro';
import type { LeaderboardEntry } from '@money-quests/api';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { Appear } from '@/ui/appear';
import { formatPoints } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { DURATION_MS, SPACING } from '@/ui/tokens';
import { getEntryLabel } from './entry-label';

/** From left to right. */
const PODIUM_STEPS = [
  { entryIndex: 1, enamel: 'blue', minHeight: 88, avatarSize: 64 },
  { entryIndex: 0, enamel: 'red', minHeight: 108, avatarSize: 80 },
  { entryIndex: 2, enamel: 'green', minHeight: 74, avatarSize: 64 },
] as const;

export const PODIUM_SIZE = PODIUM_STEPS.length;

function PodiumStep({
  entry,
  step,
}: {
  entry: LeaderboardEntry;
  step: (typeof PODIUM_STEPS)[number];
}): ReactNode {
  const { t } = useLingui();
  const { rank, nickname, avatar, totalPoints } = entry;
  return (
    <Appear delayMs={step.entryIndex * DURATION_MS.fast}>
      <Column accessible role="group" aria-label={t(getEntryLabel(entry))} gap="xs">
        <Column gap="none" align="center">
          {rank === 1 && <Icon icon={Crown} size={24} tone="warning" />}
          <AvatarImage avatar={avatar} size={step.avatarSize} expression="happy" />
        </Column>
        <Text variant="caption" align="center">
          {nickname}
        </Text>
        <Sign
          enamel={step.enamel}
          gap="none"
          justify="center"
          style={{ minHeight: step.minHeight, padding: SPACING.sm }}
        >
          <Text variant={rank === 1 ? 'display' : 'title'} align="center">
            {rank}
          </Text>
          <Text variant="caption" align="center">
            {formatPoints(totalPoints)}
          </Text>
        </Sign>
      </Column>
    </Appear>
  );
}

export function Podium({ entries }: { entries: readonly LeaderboardEntry[] }): ReactNode {
  return (
    <Row gap="xs" align="flex-end" style={{ marginBottom: SPACING.xs }}>
      {PODIUM_STEPS.map((step) => {
        const entry = entries[step.entryIndex];
        return (
          <View key={step.entryIndex} style={{ flex: 1 }}>
            {entry && <PodiumStep entry={entry} step={step} />}
          </View>
        );
      })}
    </Row>
  );
}
