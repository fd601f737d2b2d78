import { useLingui } from '@lingui/react/macro';
import type { LeaderboardEntry } from '@money-quests/api';
import { memo, type ReactNode } from 'react';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { useIsLargeText } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { BORDER_WIDTH, PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { getEntryLabel } from './entry-label';

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  isOwn: boolean;
}

export const LeaderboardRow = memo(function LeaderboardRow({
  entry,
  isOwn,
}: LeaderboardRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  const label = t(getEntryLabel(entry));
  return (
    <Row
      accessible
      role="group"
      aria-label={isOwn ? t`You. ${label}` : label}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <Text variant="heading" align="center" style={styles.number}>
        {entry.rank.toLocaleString(i18n.locale)}
      </Text>
      {!isLargeText && <AvatarImage avatar={entry.avatar} size={40} />}
      <Column gap="none" fill>
        <Text variant="smallStrong">{entry.nickname}</Text>
        {isOwn && (
          <Text variant="caption" tone="warning">
            {t`You`}
          </Text>
        )}
      </Column>
      <Text variant="heading" align="right" style={styles.number}>
        {entry.totalPoints.toLocaleString(i18n.locale)}
      </Text>
    </Row>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  ownRow: { borderColor: PAINT.goldShade, backgroundColor: colors.warningSurface },
  number: { minWidth: 28, flexShrink: 0 },
}));
