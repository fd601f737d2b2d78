import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { getItemById } from '@money-quests/rules/collections';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Animation } from '@/platform/animation';
import { Appear } from '@/ui/appear';
import { useTextWidth } from '@/ui/font-scale';
import { Column } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { DURATION_MS, SPACING } from '@/ui/tokens';
import { BadgeImage } from './badge-image';

const BURST_SIZE = 132;
const BADGE_SIZE = 88;

export function BadgeReveal({ badgeId }: { badgeId: string }): ReactNode {
  const { t } = useLingui();
  const minWidth = useTextWidth(110);
  const { name, condition } = getItemById(COURSE.badges, badgeId);
  return (
    <Sign
      enamel="teal"
      gap="sm"
      testID={`badge-animation-${badgeId}`}
      align="center"
      style={styles.sign}
    >
      <Column align="center" justify="center" style={styles.burst}>
        <Animation name="badge-burst" />
        <Appear effect="pop" delayMs={DURATION_MS.fast}>
          <BadgeImage badgeId={badgeId} size={BADGE_SIZE} />
        </Appear>
      </Column>
      <Column gap="none" fill style={{ minWidth }}>
        <Text variant="caption">{t`New badge`}</Text>
        <Text variant="heading">{name}</Text>
        <Text variant="small">{condition}</Text>
      </Column>
    </Sign>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.md },
  burst: { width: BURST_SIZE, height: BURST_SIZE, margin: -SPACING.lg },
});
