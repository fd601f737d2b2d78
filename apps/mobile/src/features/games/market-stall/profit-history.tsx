import { useLingui } from '@lingui/react/macro';
import {
  getProfitCents,
  type MarketStallObservation,
} from '@money-quests/rules/games/market-stall';
import { clamp } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedView } from '@/ui/animated-view';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { useTransitionStyle } from '@/ui/motion';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { PAINT } from '@/ui/tokens';
import { WEATHER_ICONS } from './weather-icons';

const CENTS_PER_POINT = 150;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 60;

export function ProfitHistory({ observation }: { observation: MarketStallObservation }): ReactNode {
  const { t } = useLingui();
  const transitionStyle = useTransitionStyle('height');
  const profitsCents = observation.reports.map(getProfitCents);
  return (
    <Panel accessible>
      <Text variant="smallStrong">{t`Profit each day, before bills`}</Text>
      <Row gap="xs" align="flex-end" style={styles.chart}>
        {observation.weatherByDay.map((weather, dayIndex) => {
          const profitCents = profitsCents[dayIndex];
          const height = clamp(
            (profitCents ?? 0) / CENTS_PER_POINT,
            MIN_BAR_HEIGHT,
            MAX_BAR_HEIGHT,
          );
          return (
            <Column key={dayIndex} gap="xs" align="center" fill>
              {profitCents !== undefined && (
                <Text variant="caption">{formatDollars(profitCents)}</Text>
              )}
              <AnimatedView style={[styles.bar, { height }, transitionStyle]} />
              <Icon icon={WEATHER_ICONS[weather]} />
            </Column>
          );
        })}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: 104 },
  bar: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: PAINT.leaf },
});
