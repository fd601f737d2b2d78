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
import { useTableStyles } from './table-styles';
import type { MemberSort } from './use-member-sort';

interface AverageRowProps {
  table: TableModel;
  members: GroupMember[];
}

const AverageRow = memo(function AverageRow({ table, members }: AverageRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const tableStyles = useTableStyles();
  const isWide = table.layout === 'wide';
  return (
    <View
      testID="average-row"
      style={[tableStyles.row, isWide && tableStyles.wideRow, styles.averageRow]}
    >
      <View style={[tableStyles.nicknameCell, isWide && tableStyles.wideNicknameCell]}>
        <Text variant="smallStrong">{t`Group average`}</Text>
      </View>
      <NumberCells
        table={table}
        getValue={(column) => calculateGroupAverage(members, column.getValue)}
      />
      {isWide && table.lastActiveColumn && <View style={tableStyles.wideDateCell} />}
    </View>
  );
});

/** Renders nothing in the stacked layout, where each value has its own label. */
export function TableHeader({
  table,
  members,
  sort,
}: AverageRowProps & { sort: MemberSort }): ReactNode {
  const styles = useStyles();
  const tableStyles = useTableStyles();
  if (table.layout === 'stacked') return null;

  const isWide = table.layout === 'wide';
  return (
    <View>
      <View style={[tableStyles.row, isWide && tableStyles.wideRow, styles.labelRow]}>
        <EnamelForeground>
          {isWide ? (
            <SortButtons table={table} sort={sort} />
          ) : (
            <CompactColumnLabels table={table} />
          )}
        </EnamelForeground>
      </View>
      <AverageRow table={table} members={members} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The top padding keeps the labels clear of the awning while the header is pinned.
  labelRow: { paddingTop: SPACING.md, borderBottomWidth: 0, backgroundColor: ENAMELS.teal.shade },
  averageRow: {
    minHeight: MIN_TARGET_SIZE,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
}));
