import { useLingui } from '@lingui/react/macro';
import type { MarketStallObservation } from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { EnamelForeground } from '@/ui/sign';
import { Text } from '@/ui/text';
import { ENAMELS, PAINT, SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { describeMoment, getWeatherName } from './market-text';

interface DayHeaderProps {
  observation: MarketStallObservation;
  cashCents: number;
}

export function DayHeader({ observation, cashCents }: DayHeaderProps): ReactNode {
  const { t } = useLingui();
  const dayNumber = observation.dayIndex + 1;
  const dayCount = observation.weatherByDay.length;
  const weather = getWeatherName(observation.market.weather);
  useAnnouncement(describeMoment(observation));
  return (
    <EnamelForeground enamel="green">
      <Row justify="space-between" wrap style={styles.header}>
        <Text variant="smallStrong">{t`Day ${dayNumber} of ${dayCount} · ${weather}`}</Text>
        <Row accessible>
          <Text variant="caption">{t`Cash`}</Text>
          <RollingNumber
            variant="heading"
            color={PAINT.gold}
            value={cashCents}
            increment={100}
            format={formatDollars}
          />
        </Row>
      </Row>
    </EnamelForeground>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    backgroundColor: ENAMELS.green.shade,
  },
});
