import { getScoreLevel } from '@money-quests/rules/groups';
import { use, type ReactNode } from 'react';
// A sort updates hundreds of cells, so they use the plain Text with precompiled styles.
import { Text, View } from 'react-native';
import { createThemedStyles, DarkModeContext, getQuestEnamelName } from '@/ui/theme';
import { ENAMELS, SPACING } from '@/ui/tokens';
import { formatColumnValue, type NumberColumn } from '../columns';
import { formatCellLabel } from '../format';
import type { TableModel } from './table-model';
import { useScoreLevelStyles, useTableStyles } from './table-styles';

interface NumberCellsProps {
  table: TableModel;
  getValue: (column: NumberColumn) => number | null;
}

/** The numeric cells of one row. */
export function NumberCells({
  table: { layout, isHeatMap, numberColumns },
  getValue,
}: NumberCellsProps): ReactNode {
  const styles = useStyles();
  const tableStyles = useTableStyles();
  const levelStyles = useScoreLevelStyles();
  const isDark = use(DarkModeContext);
  const isWide = layout === 'wide';

  function renderCell(column: NumberColumn): ReactNode {
    const { id, questId, flex = 1 } = column;
    const value = getValue(column);
    const text = formatColumnValue(column, value);
    const label = formatCellLabel(column.label, text);
    const textStyle = [
      tableStyles.cellText,
      isWide && tableStyles.wideCellText,
      isHeatMap && [styles.heatCell, levelStyles[getScoreLevel(value)]],
      isHeatMap && isWide && styles.wideHeatCell,
    ];

    if (layout === 'stacked') {
      return (
        <Text key={id} aria-label={label} style={[textStyle, styles.stackedCell]}>
          {`${column.label}: ${text}`}
        </Text>
      );
    }
    if (questId === undefined) {
      return (
        <Text key={id} aria-label={label} style={[textStyle, { flex }]}>
          {text}
        </Text>
      );
    }
    const backgroundColor = ENAMELS[getQuestEnamelName(questId)][isDark ? 'tint' : 'base'];
    return (
      <View key={id} style={styles.questCell}>
        <Text aria-label={label} style={textStyle}>
          {text}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${value ?? 0}%`, backgroundColor }]} />
        </View>
      </View>
    );
  }

  return (
    <View
      style={[
        tableStyles.numberCells,
        isWide && tableStyles.wideNumberCells,
        layout === 'stacked' && tableStyles.stackedNumberCells,
      ]}
    >
      {numberColumns.map(renderCell)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heatCell: { marginHorizontal: 1, paddingVertical: SPACING.xs, borderRadius: 3 },
  wideHeatCell: { paddingVertical: 10 },
  stackedCell: { paddingHorizontal: SPACING.xs, textAlign: 'left' },
  questCell: { flex: 1, gap: 2 },
  track: { width: '80%', alignSelf: 'center', backgroundColor: colors.surfaceSunken },
  bar: { height: SPACING.xs },
}));
