import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LeakDetectiveObservation } from '@money-quests/rules/games/leak-detective';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { EnamelForeground } from '@/ui/sign';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import {
  HAPPY_PIGGY_BANK,
  PIGGY_BANK_VIEW_BOX,
  STAR,
  STAR_VIEW_BOX,
  WORRIED_PIGGY_BANK,
} from './leak-art';

export function StatementHeading({
  observation,
}: {
  observation: LeakDetectiveObservation;
}): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const { charges, spentCents, explainedCents, starCount, wrongGuessCount } = observation;
  const textVariant = isWide ? 'title' : 'heading';

  function formatMissing(cents: number): string {
    const missing = formatDollars(cents);
    return t`${missing} missing`;
  }

  return (
    <EnamelForeground enamel="teal">
      <Row style={[styles.row, isWide && styles.wideRow]}>
        <Appear key={wrongGuessCount} effect="shake" style={styles.piggyBankPosition}>
          <Illustration
            drawing={
              charges.some((charge) => charge.isLeaking) ? WORRIED_PIGGY_BANK : HAPPY_PIGGY_BANK
            }
            viewBox={PIGGY_BANK_VIEW_BOX}
            style={isWide ? styles.widePiggyBank : styles.piggyBank}
          />
        </Appear>
        <RollingNumber
          variant={textVariant}
          headingLevel={2}
          value={spentCents - explainedCents}
          increment={100}
          format={formatMissing}
          style={styles.amount}
        />
        <Row
          accessible
          role="img"
          aria-label={t`${plural(starCount, { one: '# star', other: '# stars' })}`}
          gap="xs"
        >
          <Appear key={starCount} effect="pop">
            <Illustration drawing={STAR} viewBox={STAR_VIEW_BOX} style={styles.star} />
          </Appear>
          <Text variant={textVariant}>{starCount}</Text>
        </Row>
      </Row>
    </EnamelForeground>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.sm },
  wideRow: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  piggyBankPosition: { alignSelf: 'flex-end' },
  piggyBank: { width: 63, height: 48 },
  widePiggyBank: { width: 116, height: 88 },
  amount: { flex: 1 },
  star: { width: 24, height: 24 },
});
