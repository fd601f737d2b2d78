import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { PAINT, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { MemberColumn } from '../columns';
import { SORT_DIRECTIONS } from './sort-directions';
import type { TableModel } from './table-model';
import { useTableStyles } from './table-styles';
import type { MemberSort } from './use-member-sort';

/** The column labels of the wide layout. */
export function SortButtons({ table, sort }: { table: TableModel; sort: MemberSort }): ReactNode {
  const { t } = useLingui();
  const tableStyles = useTableStyles();
  const { icon, label: directionMessage } = SORT_DIRECTIONS[sort.direction];
  const direction = t(directionMessage);

  function renderButton(column: MemberColumn, style: StyleProp<ViewStyle>): ReactNode {
    const { id, label } = column;
    const isSorted = id === sort.column.id;
    return (
      <Touchable
        key={id}
        aria-label={isSorted ? t`Sorted by ${label}, ${direction}` : t`Sort by ${label}`}
        onPress={() => sort.selectColumn(column)}
        style={[styles.button, style]}
      >
        <Text variant="caption" align="center" color={isSorted ? PAINT.gold : undefined}>
          {label}
        </Text>
        {isSorted && <Icon icon={icon} size={14} color={PAINT.gold} />}
      </Touchable>
    );
  }

  return (
    <>
      {renderButton(table.nicknameColumn, [tableStyles.wideNicknameCell, styles.nicknameButton])}
      <View style={[tableStyles.numberCells, tableStyles.wideNumberCells]}>
        {table.numberColumns.map((column) => renderButton(column, { flex: column.flex ?? 1 }))}
      </View>
      {table.lastActiveColumn && renderButton(table.lastActiveColumn, tableStyles.wideDateCell)}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  nicknameButton: { justifyContent: 'flex-start', paddingHorizontal: SPACING.xs },
});
