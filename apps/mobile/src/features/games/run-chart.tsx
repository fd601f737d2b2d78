import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { PAINT } from '@/ui/tokens';

const WIDTH = 280;
const HEIGHT = 110;
const MARGIN = 4;

interface RunChartProps {
  title: string;
  playedValues: number[];
  referenceValues: number[];
  formatValue: (value: number) => string;
}

/** Plain SVG, so that a debrief never waits for the chart library to load. */
export function RunChart({
  title,
  playedValues,
  referenceValues,
  formatValue,
}: RunChartProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const minimum = Math.min(0, ...playedValues, ...referenceValues);
  const maximum = Math.max(0, ...playedValues, ...referenceValues);
  const playedStroke = { stroke: PAINT.orange, strokeWidth: 4 };
  const referenceStroke = { stroke: colors.text, strokeWidth: 2, strokeDasharray: '5 4' };

  function getY(value: number): number {
    return HEIGHT - MARGIN - ((HEIGHT - 2 * MARGIN) * (value - minimum)) / (maximum - minimum || 1);
  }

  function getPoints(values: number[]): string {
    return values
      .map((value, index) => `${(WIDTH * index) / (values.length - 1 || 1)},${getY(value)}`)
      .join(' ');
  }

  const zeroY = getY(0);
  const playedEnd = formatValue(getItemAt(playedValues, -1));
  const referenceEnd = formatValue(getItemAt(referenceValues, -1));
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={t`${title}. You ended on ${playedEnd}. A careful player ended on ${referenceEnd}.`}
        align="stretch"
      >
        <Column justify="space-between" align="flex-end">
          <Text variant="caption" tone="textMuted">
            {formatValue(maximum)}
          </Text>
          <Text variant="caption" tone="textMuted">
            {formatValue(minimum)}
          </Text>
        </Column>
        <View style={{ flex: 1, aspectRatio: WIDTH / HEIGHT }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            <Polygon
              points={`0,${zeroY} ${getPoints(playedValues)} ${WIDTH},${zeroY}`}
              fill={PAINT.gold}
              opacity={0.35}
            />
            <Line x1={0} x2={WIDTH} y1={zeroY} y2={zeroY} stroke={colors.divider} strokeWidth={2} />
            <Polyline
              points={getPoints(playedValues)}
              fill="none"
              strokeLinejoin="round"
              {...playedStroke}
            />
            <Polyline points={getPoints(referenceValues)} fill="none" {...referenceStroke} />
          </Svg>
        </View>
      </Row>
      <Row aria-hidden gap="lg" justify="center" wrap>
        {[
          { label: t`You`, stroke: playedStroke },
          { label: t`Careful player, same luck`, stroke: referenceStroke },
        ].map(({ label, stroke }) => (
          <Row key={label} gap="xs" style={{ flexShrink: 1 }}>
            <Svg width={24} height={6}>
              <Line x1={0} x2={24} y1={3} y2={3} {...stroke} />
            </Svg>
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}
