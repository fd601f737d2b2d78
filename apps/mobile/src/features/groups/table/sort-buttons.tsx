import { useLingui } from '@lingui/react/macro';
import type { SortDirection } from '@money-quests/rules/groups';
import { memo, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { PAINT, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { MemberColumn } from '../columns';
import { getNextSortOrder, useMemberSort, type SortOrder } from './member-sort';
import { SORT_DIRECTIONS } from './sort-directions';
import type { TableModel } from './table-model';
import { TABLE_STYLES } from './table-styles';

/** Wraps a long label before it touches the next column's. */
const MAX_LABEL_WIDTH = 82;

interface SortButtonProps {
  column: MemberColumn;
  /** Null while the table is sorted by another column. */
  sortDirection: SortDirection | null;
  onSort: (sortOrder: SortOrder) => void;
  style: ViewStyle;
}

const SortButton = memo(function SortButton({
  column: { id, label },
  sortDirection,
  onSort,
  style,
}: SortButtonProps): ReactNode {
  const { t } = useLingui();
  const fontScale = useFontScale();
  const direction = sortDirection && t(SORT_DIRECTIONS[sortDirection].label);
  return (
    <Touchable
      aria-label={direction ? t`Sorted by ${label}, ${direction}` : t`Sort by ${label}`}
      onPress={() => onSort(getNextSortOrder(id, sortDirection))}
      style={[styles.button, style]}
    >
      <Text
        variant="caption"
        align="center"
        color={sortDirection ? PAINT.gold : undefined}
        style={{ maxWidth: MAX_LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
      {sortDirection && (
        <Icon icon={SORT_DIRECTIONS[sortDirection].icon} size={14} color={PAINT.gold} />
      )}
    </Touchable>
  );
});

/** The column labels of the wide layout. */
export function SortButtons({ table }: { table: TableModel }): ReactNode {
  const { columns, sortColumn, direction, setSortOrder } = useMemberSort();

  function getColumnStyle(column: MemberColumn): ViewStyle {
    if (column === table.nicknameColumn) return styles.nickname;
    return column === table.lastActiveColumn ? styles.date : styles.number;
  }

  return columns.map((column) => (
    <SortButton
      key={column.id}
      column={column}
      sortDirection={column === sortColumn ? direction : null}
      onSort={setSortOrder}
      style={getColumnStyle(column)}
    />
  ));
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  nickname: {
    width: TABLE_STYLES.wide.nicknameCell.width,
    justifyContent: 'flex-start',
    paddingHorizontal: SPACING.xs,
  },
  number: { flex: 1, flexWrap: 'wrap', alignContent: 'center' },
  date: { width: TABLE_STYLES.wide.dateCell.width },
});
