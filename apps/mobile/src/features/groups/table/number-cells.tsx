import { getScoreLevel } from '@money-quests/rules/groups';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { SPACING } from '@/ui/tokens';
import { formatColumnValue, type NumberColumn } from '../columns';
import type { TableModel } from './table-model';
import { TABLE_STYLES, useTableColorStyles } from './table-styles';
import { TextCell } from './text-cell';

interface NumberCellsProps {
  table: TableModel;
  getValue: (column: NumberColumn) => number | null;
}

/** The numeric cells of one row. Except in the wide layout, they go under the nickname. */
export function NumberCells({
  table: { layout, isHeatMap, numberColumns },
  getValue,
}: NumberCellsProps): ReactNode {
  const colorStyles = useTableColorStyles();

  function getColorStyle(column: NumberColumn, value: number | null): TextStyle {
    if (isHeatMap) return colorStyles[getScoreLevel(value)];
    if (column.questId === undefined) return colorStyles.text;
    if (!value) return colorStyles.none;
    return value === 100 ? colorStyles.completedQuest : colorStyles.startedQuest;
  }

  const cells = numberColumns.map((column) => {
    const value = getValue(column);
    return (
      <TextCell
        key={column.id}
        text={formatColumnValue(column, value)}
        columnLabel={column.label}
        isLabelVisible={layout === 'stacked'}
        style={TABLE_STYLES[layout].numberCell}
        colorStyle={getColorStyle(column, value)}
        flex={layout === 'compact' ? (column.flex ?? 1) : undefined}
      />
    );
  });
  return layout === 'wide' ? cells : <View style={styles[layout]}>{cells}</View>;
}

const styles = StyleSheet.create({
  compact: { flexDirection: 'row' },
  stacked: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
