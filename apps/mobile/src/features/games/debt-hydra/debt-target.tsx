import { useLingui } from '@lingui/react/macro';
import {
  getInterestCents,
  isDeadlineNear,
  type Debt,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Anchor from 'lucide-react-native/icons/anchor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear } from '@/ui/appear';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { ForegroundContext, INK_FOREGROUND, Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, ENAMELS, PAINT, RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { FloatingChange } from '../floating-change';
import { formatSignedChange } from '../format';
import { formatApr, formatTimeToDeadline, getDebtName, getDebtStatusLabel } from './hydra-text';

function DebtFigures({ debt }: { debt: Debt }): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  if (debt.balanceCents === 0) {
    return (
      <Appear effect="pop">
        <Icon icon={Anchor} size={30} />
      </Appear>
    );
  }
  const growth = formatSignedChange(
    debt.deadline?.feeCents ?? getInterestCents(debt),
    formatDollars,
  );
  return (
    <>
      <RollingNumber
        variant={isWide ? 'title' : 'smallStrong'}
        value={debt.balanceCents}
        format={formatDollars}
        style={styles.figure}
      />
      <Text variant={isWide ? 'smallStrong' : 'caption'} style={styles.figure}>
        {formatApr(debt)}
      </Text>
      <Text variant="caption" color={ENAMELS.red.base} style={styles.figure}>
        {debt.deadline ? t`then ${growth}` : growth}
      </Text>
    </>
  );
}

interface DebtTargetProps {
  observation: HydraObservation;
  debt: Debt;
  balanceChangeCents: number;
  /** Undefined when large text moves the labels out of line with the heads. */
  figureHeight: number | undefined;
  onPress: () => void;
}

/** One control that covers a drawn head and the label under it. */
export function DebtTarget({
  observation,
  debt,
  balanceChangeCents,
  figureHeight,
  onPress,
}: DebtTargetProps): ReactNode {
  return (
    <Touchable
      disabled={observation.phase !== 'payment'}
      onPress={onPress}
      style={[styles.target, figureHeight === undefined && styles.stackedTarget]}
    >
      <View style={styles.label}>
        <ForegroundContext value={INK_FOREGROUND}>
          <Text variant="caption" align="center">
            {getDebtName(debt.id)}
          </Text>
          <Column gap="none" align="center" justify="center" style={styles.figures}>
            <DebtFigures debt={debt} />
          </Column>
        </ForegroundContext>
        <View
          style={{ backgroundColor: debt.dueCents > 0 ? ENAMELS.red.base : ENAMELS.green.base }}
        >
          <Text variant="caption" color={PAINT.cream} align="center">
            {getDebtStatusLabel(debt)}
          </Text>
        </View>
      </View>
      <Column justify="flex-end" align="center" style={{ height: figureHeight }}>
        <View style={styles.change}>
          <FloatingChange
            key={debt.balanceCents}
            change={balanceChangeCents}
            format={formatDollars}
            isIncreaseGood={false}
          />
        </View>
        {debt.deadline && debt.balanceCents > 0 && (
          <Row
            gap="none"
            justify="center"
            wrap
            style={[styles.deadline, isDeadlineNear(observation, debt) && styles.nearDeadline]}
          >
            <Icon icon={AlarmClock} size={13} color={PAINT.ink} />
            <Text variant="caption" color={PAINT.ink}>
              {formatTimeToDeadline(observation, debt.deadline.monthNumber)}
            </Text>
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the accessible name starts with the label although it is drawn below the head.
  target: { flex: 1, flexDirection: 'column-reverse', paddingHorizontal: 1 },
  stackedTarget: { minWidth: '50%', marginTop: 2 },
  change: { position: 'absolute', top: '12%', left: -12, right: -12 },
  deadline: {
    maxWidth: '100%',
    marginBottom: 2,
    paddingHorizontal: 2,
    borderRadius: RADIUS.small,
    backgroundColor: PAINT.cream,
  },
  nearDeadline: { backgroundColor: PAINT.gold },
  label: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 150,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.cream,
  },
  figures: { flexGrow: 1, minHeight: 52 },
  figure: { maxWidth: '100%', textAlign: 'center' },
});
