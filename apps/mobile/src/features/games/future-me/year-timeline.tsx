import { useLingui } from '@lingui/react/macro';
import {
  MONTHS_PER_PERIOD,
  type FutureMeObservation,
  type Goal,
} from '@money-quests/rules/games/future-me';
import { formatDollars } from '@money-quests/rules/money';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles, useIsWideLayout } from '@/ui/theme';
import { PAINT, SPACING } from '@/ui/tokens';
import { GoalImage } from './goal-image';

interface MonthBarProps {
  /** The month's pay as a share of the year's highest. */
  payRatio: number;
  goal: Goal | undefined;
  startsPeriod: boolean;
  isPast: boolean;
  isCurrent: boolean;
}

const MonthBar = memo(function MonthBar({
  payRatio,
  goal,
  startsPeriod,
  isPast,
  isCurrent,
}: MonthBarProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const height = payRatio * (isWide ? 48 : 16);
  return (
    <Column gap="none" align="center" fill style={startsPeriod && styles.periodStart}>
      {goal && <GoalImage goal={goal} size={isWide ? 28 : 18} />}
      <View
        style={[styles.bar, { height }, isPast && styles.pastBar, isCurrent && styles.currentBar]}
      />
    </Column>
  );
});

interface YearTimelineProps {
  observation: FutureMeObservation;
  currentMonthIndex: number;
}

/** One bar per month's pay, with each goal above the month in which it is due. */
export function YearTimeline({ observation, currentMonthIndex }: YearTimelineProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { payCentsByMonth, goals } = observation;
  const maxPayCents = Math.max(...payCentsByMonth);
  const payList = payCentsByMonth.map(formatDollars).join(', ');
  const dueDates = goals
    .map(({ title, dueMonthIndex }) => {
      const monthNumber = dueMonthIndex + 1;
      return t`${title}: due in month ${monthNumber}.`;
    })
    .join(' ');
  return (
    <Row
      accessible
      role="img"
      aria-label={t`Pay for each month: ${payList}. ${dueDates}`}
      gap="none"
      align="flex-end"
    >
      <Text variant="caption" tone="textMuted" style={styles.label}>{t`Pay`}</Text>
      {payCentsByMonth.map((payCents, monthIndex) => (
        <MonthBar
          key={monthIndex}
          payRatio={payCents / maxPayCents}
          goal={goals.find(({ dueMonthIndex }) => dueMonthIndex === monthIndex)}
          startsPeriod={monthIndex > 0 && monthIndex % MONTHS_PER_PERIOD === 0}
          isPast={monthIndex < currentMonthIndex}
          isCurrent={monthIndex === currentMonthIndex}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { marginRight: SPACING.xs },
  periodStart: { marginLeft: SPACING.sm },
  bar: {
    width: '86%',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: PAINT.sea,
  },
  pastBar: { borderColor: colors.divider, backgroundColor: colors.surfaceSunken },
  currentBar: { borderWidth: 2, borderColor: colors.text, backgroundColor: PAINT.gold },
}));
