import { useLingui } from '@lingui/react/macro';
import type { GroupMember } from '@money-quests/rules/groups';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TEXT_VARIANTS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { formatLastActive } from '../format';
import { getMemberHref } from '../routes';
import { NumberCells } from './number-cells';
import type { TableModel } from './table-model';
import { TABLE_STYLES, useTableColorStyles } from './table-styles';
import { TextCell } from './text-cell';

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
  const colorStyles = useTableColorStyles();
  const tableStyles = TABLE_STYLES[table.layout];
  const isWide = table.layout === 'wide';
  const dateCell = table.lastActiveColumn && (
    <TextCell
      text={formatLastActive(member)}
      columnLabel={table.lastActiveColumn.label}
      style={tableStyles.dateCell}
      colorStyle={colorStyles.none}
    />
  );

  return (
    <Touchable
      testID={`member-row-${member.nickname}`}
      onPress={() => router.navigate(getMemberHref(groupId, member.id))}
      style={[tableStyles.row, colorStyles.row]}
    >
      <View style={tableStyles.nicknameCell}>
        <TextCell text={member.nickname} style={styles.nickname} colorStyle={colorStyles.link} />
        {member.stuckActivity && (
          <TextCell text={t`Stuck`} style={styles.tag} colorStyle={colorStyles.medium} />
        )}
        {!isWide && dateCell}
      </View>
      <NumberCells table={table} getValue={(column) => column.getValue(member)} />
      {isWide && dateCell}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  nickname: TEXT_VARIANTS.smallStrong,
  tag: {
    ...TEXT_VARIANTS.caption,
    paddingVertical: 1.5,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.small,
  },
});
