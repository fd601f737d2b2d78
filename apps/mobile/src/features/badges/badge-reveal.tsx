import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { getItemById } from '@money-quests/rules/collections';
import type { ReactNode } from 'react';
import { Animation } from '@/platform/animation';
import { Appear } from '@/ui/appear';
import { useTextWidth } from '@/ui/font-scale';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { DURATION_MS, PAINT, SPACING } from '@/ui/tokens';
import { BadgeImage } from './badge-image';

const BURST_SIZE = 132;
const BADGE_SIZE = 88;

export function BadgeReveal({ badgeId }: { badgeId: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const minWidth = useTextWidth(110);
  const { name, condition } = getItemById(COURSE.badges, badgeId);
  return (
    <Panel testID={`badge-animation-${badgeId}`} align="center" style={styles.panel}>
      <Column align="center" justify="center" style={styles.burst}>
        <Animation name="badge-burst" />
        <Appear effect="pop" delayMs={DURATION_MS.fast}>
          <BadgeImage badgeId={badgeId} size={BADGE_SIZE} />
        </Appear>
      </Column>
      <Column gap="none" fill style={{ minWidth }}>
        <Text variant="caption" tone="warning">{t`New badge`}</Text>
        <Text variant="heading">{name}</Text>
        <Text variant="small">{condition}</Text>
      </Column>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderColor: PAINT.goldShade,
    backgroundColor: colors.warningSurface,
  },
  burst: { width: BURST_SIZE, height: BURST_SIZE, margin: -SPACING.lg },
}));
