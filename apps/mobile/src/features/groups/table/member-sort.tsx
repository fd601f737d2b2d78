import { sortMembers, type GroupMember, type SortDirection } from '@money-quests/rules/groups';
import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { NICKNAME_COLUMN_ID, type MemberColumn } from '../columns';
import type { TableModel } from './table-model';

export interface SortOrder {
  columnId: string;
  direction: SortDirection;
}

interface MemberSort {
  columns: MemberColumn[];
  sortColumn: MemberColumn;
  direction: SortDirection;
  sortedMembers: GroupMember[];
  setSortOrder: (sortOrder: SortOrder) => void;
}

const DEFAULT_SORT_ORDER: SortOrder = { columnId: NICKNAME_COLUMN_ID, direction: 'ascending' };

const MemberSortContext = createContext<MemberSort | null>(null);

/** `currentDirection` is null while the table is sorted by another column. */
export function getNextSortOrder(
  columnId: string,
  currentDirection: SortDirection | null,
): SortOrder {
  if (currentDirection === null && columnId === NICKNAME_COLUMN_ID) return DEFAULT_SORT_ORDER;
  return { columnId, direction: currentDirection === 'descending' ? 'ascending' : 'descending' };
}

interface MemberSortProviderProps extends PropsWithChildren {
  members: GroupMember[];
  table: TableModel;
}

/**
 * The order is in a context, so that a sort renders the rows and the sort controls but not the
 * list around them. It falls back to the default order while `table` lacks the selected column.
 */
export function MemberSortProvider({
  members,
  table: { nicknameColumn, numberColumns, lastActiveColumn },
  children,
}: MemberSortProviderProps): ReactNode {
  const [sortOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);
  const columns = [nicknameColumn, ...numberColumns, lastActiveColumn].filter(
    (column) => column !== null,
  );
  const selectedColumn = columns.find(({ id }) => id === sortOrder.columnId);
  const sortColumn = selectedColumn ?? nicknameColumn;
  const { direction } = selectedColumn ? sortOrder : DEFAULT_SORT_ORDER;
  const sortedMembers = useMemo(
    () => sortMembers(members, sortColumn.getValue, direction),
    [members, sortColumn, direction],
  );
  return (
    <MemberSortContext value={{ columns, sortColumn, direction, sortedMembers, setSortOrder }}>
      {children}
    </MemberSortContext>
  );
}

export function useMemberSort(): MemberSort {
  const memberSort = use(MemberSortContext);
  if (memberSort === null) throw new Error('useMemberSort requires a MemberSortProvider');
  return memberSort;
}
