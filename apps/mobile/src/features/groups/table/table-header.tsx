import { useLingui } from '@lingui/react/macro';
import { calculateGroupAverage, type GroupMember } from '@money-quests/rules/groups';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EnamelForeground } from '@/ui/sign';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { BORDER_WIDTH, ENAMELS, MIN_TARGET_SIZE, SPACING } from '@/ui/tokens';
import { CompactColumnLabels } from './compact-column-labels';
import { NumberCells } from './number-cells';
import { SortButtons } from './sort-buttons';
import type { TableModel } from './table-model';
import { TABLE_STYLES } from './table-styles';

interface TableHeaderProps {
  table: TableModel;
  members: GroupMember[];
}

/** Renders nothing in the stacked layout, where each value has its own label. */
export const TableHeader = memo(function TableHeader({
  table,
  members,
}: TableHeaderProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  if (table.layout === 'stacked') return null;

  const tableStyles = TABLE_STYLES[table.layout];
  const isWide = table.layout === 'wide';
  return (
    <>
      <View style={[tableStyles.row, styles.labelRow]}>
        <EnamelForeground>
          {isWide ? <SortButtons table={table} /> : <CompactColumnLabels table={table} />}
        </EnamelForeground>
      </View>
      <View testID="average-row" style={[tableStyles.row, styles.averageRow]}>
        <View style={tableStyles.nicknameCell}>
          <Text variant="smallStrong">{t`Group average`}</Text>
        </View>
        <NumberCells
          table={table}
          getValue={(column) => calculateGroupAverage(members, column.getValue)}
        />
        {isWide && table.lastActiveColumn && <View style={styles.emptyDateCell} />}
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // The top padding keeps the labels clear of the awning while the header is pinned.
  labelRow: { paddingTop: SPACING.md, borderBottomWidth: 0, backgroundColor: ENAMELS.teal.shade },
  averageRow: {
    minHeight: MIN_TARGET_SIZE,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  emptyDateCell: { width: TABLE_STYLES.wide.dateCell.width },
}));
