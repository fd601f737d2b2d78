import { useLingui } from '@lingui/react/macro';
import { removeDuplicates } from '@money-quests/rules/collections';
import { SCENARIO_COUNT, type WeatherId } from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { RollingNumber } from '@/ui/rolling-number';
import type { Status } from '@/ui/status';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { ScenarioTile } from './scenario-tile';
import { getWeatherName, WEATHER_ICONS } from './weather';

export interface ScenarioResult {
  amountCents: number;
  status: Status;
}

interface ForecastChartProps {
  title: string;
  forecast: readonly WeatherId[];
  /** One per entry of `forecast`. Without it the chart shows only the odds. */
  results?: readonly ScenarioResult[];
  verdict?: { label: string; status: Status };
  drawnIndex?: number;
}

/** One row per weather and one tile per scenario, so that a row's length shows its probability. */
export function ForecastChart({
  title,
  forecast,
  results,
  verdict,
  drawnIndex,
}: ForecastChartProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const textVariant = isWide ? 'smallStrong' : 'caption';
  useAnnouncement(verdict?.label ?? '');

  function renderRow(weatherId: WeatherId): ReactNode {
    const indexes = [...forecast.keys()].filter((index) => forecast[index] === weatherId);
    const result = results?.[forecast.indexOf(weatherId)];
    const name = getWeatherName(weatherId);
    const count = indexes.length;
    const odds = t`${name}, ${count} in ${SCENARIO_COUNT}`;
    return (
      <Row
        key={weatherId}
        gap="xs"
        accessible
        role="img"
        aria-label={result ? `${odds}: ${formatDollars(result.amountCents)}` : odds}
      >
        <Icon icon={WEATHER_ICONS[weatherId]} size={isWide ? 20 : 15} />
        <Text variant={textVariant} style={{ minWidth: isWide ? 58 : 50, flexShrink: 0 }}>
          {name}
        </Text>
        <Row fill wrap style={styles.tiles}>
          {indexes.map((index) => (
            <ScenarioTile
              key={index}
              index={index}
              size={isWide ? 16 : 12.5}
              status={result?.status ?? 'neutral'}
              drawnIndex={drawnIndex}
            />
          ))}
        </Row>
        {result && (
          <RollingNumber
            variant={textVariant}
            tone={result.status === 'negative' ? 'negative' : 'text'}
            value={result.amountCents}
            increment={100}
            format={formatDollars}
          />
        )}
      </Row>
    );
  }

  return (
    <Panel style={isWide ? styles.framelessPanel : styles.compactPanel}>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant={textVariant} tone="textMuted">
          {title}
        </Text>
        {verdict && <Tag {...verdict} />}
      </Row>
      {removeDuplicates(forecast).map(renderRow)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  compactPanel: { gap: 1, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.sm },
  framelessPanel: { padding: 0, borderWidth: 0 },
  tiles: { gap: 2 },
});
