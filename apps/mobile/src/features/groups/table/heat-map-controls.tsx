import { useLingui } from '@lingui/react/macro';
import { HIGH_SCORE_THRESHOLD, type ScoreLevel } from '@money-quests/rules/groups';
import { PASSING_SCORE } from '@money-quests/rules/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { RADIUS, SPACING } from '@/ui/tokens';
import type { ScoreKind } from '../columns';
import { useTableColorStyles } from './table-styles';

interface HeatMapControlsProps {
  scoreKind: ScoreKind;
  onChange: (scoreKind: ScoreKind) => void;
}

export function HeatMapControls({ scoreKind, onChange }: HeatMapControlsProps): ReactNode {
  const { t } = useLingui();
  const colorStyles = useTableColorStyles();
  const legendItems: { level: ScoreLevel; label: string }[] = [
    { level: 'low', label: t`Under ${PASSING_SCORE}: needs help` },
    { level: 'medium', label: t`${PASSING_SCORE}+: getting there` },
    { level: 'high', label: t`${HIGH_SCORE_THRESHOLD}+: strong` },
    { level: 'none', label: t`– not tried yet` },
  ];
  return (
    <Row gap="md" wrap>
      <View style={styles.control}>
        <SegmentedControl
          label={t`Scores to show`}
          value={scoreKind}
          onChange={onChange}
          options={[
            { value: 'bestScore', label: t`Best scores` },
            { value: 'firstTryScore', label: t`First tries` },
          ]}
        />
      </View>
      <Row gap="xs" wrap style={styles.legend}>
        {legendItems.map(({ level, label }) => (
          <Text key={level} variant="caption" style={[styles.legendItem, colorStyles[level]]}>
            {label}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexBasis: 240 },
  legend: { flexGrow: 6, flexShrink: 1, flexBasis: 280 },
  legendItem: { padding: SPACING.xs, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.small },
});
