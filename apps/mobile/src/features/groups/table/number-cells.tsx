import { getScoreLevel } from '@money-quests/rules/groups';
import { memo, type ReactNode } from 'react';
import { Text, View, type StyleProp, type TextStyle } from 'react-native';
import { scaleTextStyle } from '@/platform/font-scale';
import { useFontScale } from '@/ui/font-scale';
import { createThemedStyles } from '@/ui/theme';
import { SPACING, TEXT_VARIANTS } from '@/ui/tokens';
import { formatColumnValue, type NumberColumn } from '../columns';
import { formatCellLabel } from '../format';
import type { TableModel } from './table-model';
import { useScoreLevelStyles, useTableStyles } from './table-styles';

/** 20% opacity, as the last two digits of a #RRGGBBAA colour. */
const TINT_ALPHA_HEX = '33';

interface NumberCellProps {
  table: TableModel;
  column: NumberColumn;
  value: number | null;
}

/** A sort updates hundreds of cells, so each is a single memoized element. */
const NumberCell = memo(function NumberCell({
  table: { layout, isHeatMap },
  column,
  value,
}: NumberCellProps): ReactNode {
  const styles = useStyles();
  const levelStyles = useScoreLevelStyles();
  const text = formatColumnValue(column, value);
  const fontScale = useFontScale();
  const isStacked = layout === 'stacked';

  function getColorStyle(): StyleProp<TextStyle> {
    if (isHeatMap) return levelStyles[getScoreLevel(value)];
    if (column.questId === undefined) return null;
    if (!value) return levelStyles.none;
    return value === 100 ? styles.completedQuest : styles.startedQuest;
  }

  return (
    <Text
      aria-label={formatCellLabel(column.label, text)}
      style={scaleTextStyle(
        [styles.cell, styles[layout], getColorStyle(), !isStacked && { flex: column.flex ?? 1 }],
        fontScale,
      )}
    >
      {isStacked ? `${column.label}: ${text}` : text}
    </Text>
  );
});

interface NumberCellsProps {
  table: TableModel;
  getValue: (column: NumberColumn) => number | null;
}

/** The numeric cells of one row. */
export function NumberCells({ table, getValue }: NumberCellsProps): ReactNode {
  const tableStyles = useTableStyles();
  return (
    <View
      style={[
        tableStyles.numberCells,
        table.layout === 'wide' && tableStyles.wideNumberCells,
        table.layout === 'stacked' && tableStyles.stackedNumberCells,
      ]}
    >
      {table.numberColumns.map((column) => (
        <NumberCell key={column.id} table={table} column={column} value={getValue(column)} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    ...TEXT_VARIANTS.caption,
    marginHorizontal: 1,
    paddingVertical: SPACING.xs,
    borderRadius: 3,
    color: colors.text,
  },
  wide: { ...TEXT_VARIANTS.small, paddingVertical: 10, textAlign: 'center' },
  compact: { textAlign: 'center' },
  stacked: { paddingHorizontal: SPACING.xs },
  startedQuest: { backgroundColor: colors.link + TINT_ALPHA_HEX },
  completedQuest: { color: colors.surface, backgroundColor: colors.link },
}));
