import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/ui/font-scale';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { CONTENT_WIDTHS, SPACING } from '@/ui/tokens';
import { useWindowWidth } from '@/ui/window-width';
import { BadgeTile } from './badge-tile';
import { useEarnedBadges } from './use-earned-badges';

const MIN_COLUMN_WIDTH = 160;

function useColumnCount(): number {
  const width = useWindowWidth();
  const fontScale = useFontScale();
  const contentWidth = Math.min(width, CONTENT_WIDTHS.medium);
  return Math.max(1, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)));
}

export function BadgesScreen(): ReactNode {
  const { t } = useLingui();
  const columnCount = useColumnCount();
  const earnedDates = new Map(
    useEarnedBadges().map(({ badgeId, earnedOn }) => [badgeId, earnedOn]),
  );
  const earnedBadges = COURSE.badges.filter(({ id }) => earnedDates.has(id));
  const lockedBadges = COURSE.badges.filter(({ id }) => !earnedDates.has(id));
  const earnedCount = earnedBadges.length;
  const badgeCount = COURSE.badges.length;
  return (
    <Screen title={t`Badges`} backHref="/home" width="medium">
      <Sign gap="sm">
        <Text variant="title" align="center">{t`${earnedCount} of ${badgeCount} earned`}</Text>
        <ProgressBar label={t`Badges earned`} value={earnedCount} maximum={badgeCount} />
      </Sign>

      <View role="list" aria-label={t`Badges`} style={styles.grid}>
        {[...earnedBadges, ...lockedBadges].map((badge) => (
          <View
            key={badge.id}
            role="listitem"
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <BadgeTile badge={badge} earnedOn={earnedDates.get(badge.id)} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
