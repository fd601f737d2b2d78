import { sortMembers, type GroupMember, type SortDirection } from '@money-quests/rules/groups';
import { useMemo, useState } from 'react';
import { NICKNAME_COLUMN_ID, type MemberColumn } from '../columns';
import type { TableModel } from './table-model';

export interface MemberSort {
  columns: MemberColumn[];
  column: MemberColumn;
  direction: SortDirection;
  /** Sorts by `column`. If it is the current column, reverses the direction. */
  selectColumn: (column: MemberColumn) => void;
}

function getInitialDirection(columnId: string): SortDirection {
  return columnId === NICKNAME_COLUMN_ID ? 'ascending' : 'descending';
}

/** Sorts by nickname while `table` lacks the selected column. */
export function useMemberSort(
  members: GroupMember[],
  { nicknameColumn, numberColumns, lastActiveColumn }: TableModel,
): { sortedMembers: GroupMember[]; sort: MemberSort } {
  const [selection, setSelection] = useState<{ columnId: string; direction: SortDirection }>();
  const columns = [nicknameColumn, ...numberColumns, lastActiveColumn].filter(
    (column) => column !== null,
  );
  const column = columns.find(({ id }) => id === selection?.columnId) ?? nicknameColumn;
  const direction =
    column.id === selection?.columnId ? selection.direction : getInitialDirection(column.id);
  const sortedMembers = useMemo(
    () => sortMembers(members, column.getValue, direction),
    [members, column, direction],
  );

  function selectColumn({ id: columnId }: MemberColumn): void {
    const reversedDirection = direction === 'ascending' ? 'descending' : 'ascending';
    setSelection({
      columnId,
      direction: columnId === column.id ? reversedDirection : getInitialDirection(columnId),
    });
  }

  return { sortedMembers, sort: { columns, column, direction, selectColumn } };
}
