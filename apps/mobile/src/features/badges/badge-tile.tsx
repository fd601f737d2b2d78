import { useLingui } from '@lingui/react/macro';
import type { Badge } from '@money-quests/rules/badges';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '@/ui/format';
import { Panel } from '@/ui/panel';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { BadgeImage } from './badge-image';

interface BadgeTileProps {
  badge: Badge;
  /** A calendar date as YYYY-MM-DD, or undefined while the badge is locked. */
  earnedOn: string | undefined;
}

function EarnedDate({ earnedOn }: { earnedOn: string }): ReactNode {
  const { t } = useLingui();
  const date = formatDate(earnedOn, 'short');
  return <Text variant="caption" tone="positive" align="center">{t`Earned on ${date}`}</Text>;
}

export function BadgeTile({ badge, earnedOn }: BadgeTileProps): ReactNode {
  const { t } = useLingui();
  const isLocked = earnedOn === undefined;
  return (
    <Panel
      accessible
      testID={`badge-${badge.id}`}
      gap="xs"
      align="center"
      style={[styles.tile, isLocked && styles.lockedTile]}
    >
      <BadgeImage badgeId={badge.id} size={96} isLocked={isLocked} />
      <Text variant="bodyStrong" align="center">
        {badge.name}
      </Text>
      <Text variant="small" tone="textMuted" align="center" style={styles.condition}>
        {badge.condition}
      </Text>
      {isLocked ? <Tag icon={Lock} label={t`Locked`} /> : <EarnedDate earnedOn={earnedOn} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  lockedTile: { backgroundColor: 'transparent' },
  condition: { flexGrow: 1 },
});
