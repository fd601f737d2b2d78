import { useLingui } from '@lingui/react/macro';
import type { GroupMember } from '@money-quests/rules/groups';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { formatCellLabel, formatLastActive } from '../format';
import { getMemberHref } from '../routes';
import { NumberCells } from './number-cells';
import type { TableModel } from './table-model';
import { useTableStyles } from './table-styles';

interface MemberRowProps {
  groupId: string;
  member: GroupMember;
  table: TableModel;
}

/** A poll keeps the identity of each unchanged `member`, so only the changed rows render again. */
export const MemberRow = memo(function MemberRow({
  groupId,
  member,
  table,
}: MemberRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useTableStyles();
  const isWide = table.layout === 'wide';
  const lastActive = formatLastActive(member);
  const dateCell = table.lastActiveColumn && (
    <Text
      aria-label={formatCellLabel(table.lastActiveColumn.label, lastActive)}
      variant="small"
      tone="textMuted"
      align="center"
      style={isWide ? styles.wideDateCell : { marginLeft: 'auto' }}
    >
      {lastActive}
    </Text>
  );

  return (
    <Touchable
      testID={`member-row-${member.nickname}`}
      onPress={() => router.navigate(getMemberHref(groupId, member.id))}
      style={[styles.row, isWide && styles.wideRow, { outlineOffset: -2 }]}
    >
      <View style={[styles.nicknameCell, isWide && styles.wideNicknameCell]}>
        <Text variant="smallStrong" tone="link">
          {member.nickname}
        </Text>
        {member.stuckActivity && <Tag status="warning" label={t`Stuck`} />}
        {!isWide && dateCell}
      </View>
      <NumberCells table={table} getValue={(column) => column.getValue(member)} />
      {isWide && dateCell}
    </Touchable>
  );
});
