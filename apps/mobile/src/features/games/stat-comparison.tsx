import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/ui/font-scale';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import type { GameStat } from './game-view';

interface StatComparisonProps {
  leftTitle: string;
  rightTitle: string;
  leftStats: GameStat[];
  rightStats: GameStat[];
}

export function StatComparison({
  leftTitle,
  rightTitle,
  leftStats,
  rightStats,
}: StatComparisonProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  // Large text puts each label on a line of its own, above its two values.
  const labelStyle = [styles.label, useIsLargeText() && styles.fullWidthLabel];
  return (
    <View role="table">
      <Row role="row" wrap align="flex-end">
        {[t`At the end`, leftTitle, rightTitle].map((title, index) => (
          <Text
            key={title}
            role="columnheader"
            variant="caption"
            tone="textMuted"
            style={index === 0 ? labelStyle : styles.value}
          >
            {title}
          </Text>
        ))}
      </Row>
      {leftStats.map(({ label, value }, index) => (
        <Row key={label} role="row" wrap style={styles.row}>
          <Text role="rowheader" variant="small" style={labelStyle}>
            {label}
          </Text>
          <Text role="cell" variant="smallStrong" style={styles.value}>
            {value}
          </Text>
          <Text role="cell" variant="smallStrong" style={styles.value}>
            {rightStats[index]?.value}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  label: { flex: 4 },
  fullWidthLabel: { minWidth: '100%' },
  value: { flex: 3, textAlign: 'right' },
}));
