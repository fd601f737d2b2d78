import { useLingui } from '@lingui/react/macro';
import {
  createForecast,
  type ForecastDay,
  type MarketStallObservation,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { useKeyframeStyle } from '@/ui/motion';
import { useStatusColors, type Status } from '@/ui/status';
import { Text } from '@/ui/text';
import { createThemedStyles, useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { getDayName, getShortDayName } from '../format';
import { getWeatherName } from './market-text';
import { WEATHER_ICONS } from './weather-icons';

const EMPTY_CELL = '·';
const SHIFT_KEYFRAMES: CSSAnimationKeyframes = { from: { transform: [{ translateX: 54 }] } };

function Cell({ text, status }: { text: string; status?: Status }): ReactNode {
  const isWide = useIsWideLayout();
  const { color, backgroundColor } = useStatusColors(status ?? 'neutral');
  return (
    <Text
      variant={isWide ? 'bodyStrong' : 'caption'}
      align="center"
      color={color}
      style={[{ paddingVertical: isWide ? SPACING.sm : 1 }, status && { backgroundColor }]}
    >
      {text}
    </Text>
  );
}

function IouCell({ day }: { day: ForecastDay }): ReactNode {
  if (day.reliableCents > 0)
    return <Cell text={`+${formatDollars(day.reliableCents)}`} status="positive" />;
  return (
    <Cell text={day.doubtfulCents > 0 ? `${formatDollars(day.doubtfulCents)}?` : EMPTY_CELL} />
  );
}

interface DayColumnProps {
  day: ForecastDay;
  hasCredit: boolean;
  /** True on the days for which the pending order would tie up cash. */
  isInCreditTerm: boolean;
}

function DayColumn({ day, hasCredit, isInCreditTerm }: DayColumnProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const shiftStyle = useKeyframeStyle(SHIFT_KEYFRAMES);
  const dayName = getDayName(day.dayIndex);
  const weather = getWeatherName(day.weather);
  const bills = formatDollars(day.billCents);
  const ious = formatDollars(day.reliableCents);
  const spare = formatDollars(day.spareCents);
  const label = hasCredit
    ? t`${dayName}: ${weather}. Bills ${bills}, IOUs ${ious}, spare cash ${spare}.`
    : t`${dayName}: ${weather}. Bills ${bills}.`;
  const termStatus = isInCreditTerm ? 'warning' : undefined;
  return (
    <AnimatedView accessible role="img" aria-label={label} style={[styles.day, shiftStyle]}>
      <Row gap="xs" justify="center">
        <Cell text={getShortDayName(day.dayIndex)} />
        <Icon icon={WEATHER_ICONS[day.weather]} size={isWide ? 22 : 14} />
      </Row>
      {day.billCents > 0 ? (
        <Cell text={formatDollars(-day.billCents)} status="negative" />
      ) : (
        <Cell text={EMPTY_CELL} />
      )}
      {hasCredit && <IouCell day={day} />}
      {hasCredit && <Cell text={spare} status={day.spareCents < 0 ? 'negative' : termStatus} />}
    </AnimatedView>
  );
}

export function CashCalendar({ observation }: { observation: MarketStallObservation }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { level, dayIndex, pendingOrder } = observation;
  const hasCredit = level.orders.length > 0;
  return (
    <Row key={dayIndex} gap="none" align="flex-end" wrap>
      <View aria-hidden style={styles.labels}>
        <Cell text={t`Bills`} />
        {hasCredit && <Cell text={t`IOUs`} />}
        {hasCredit && <Cell text={t`Spare`} />}
      </View>
      {createForecast(observation).map((day) => (
        <DayColumn
          key={day.dayIndex}
          day={day}
          hasCredit={hasCredit}
          isInCreditTerm={pendingOrder !== null && day.dayIndex < pendingOrder.dueDayIndex}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labels: { paddingHorizontal: SPACING.xs },
  day: {
    flexGrow: 1,
    minWidth: 47,
    paddingTop: 2,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
}));
