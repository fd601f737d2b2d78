import { createRange } from '@money-quests/rules/collections';
import type { GroupMember } from '@money-quests/rules/groups';
import { memo, useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { getFocusInsetStyle } from '@/platform/accessibility';
import type { CachedQuery } from '@/sync';
import { SPACING } from '@/ui/tokens';
import { MemberRow } from './member-row';
import { useMemberSort } from './member-sort';
import { TableHeader } from './table-header';
import type { TableModel } from './table-model';
import { useItemLayouts } from './use-item-layouts';

/** In screen heights. A sort renders every mounted row again, so the window is small. */
const RENDER_WINDOW_SIZE = 2;
const STICKY_HEADER_INDICES = [1];
const MAX_HEADER_HEIGHT = 160;

/** A number is an index into the sorted members, so a sort updates rows and remounts none. */
type ListItem = 'overview' | 'header' | number;

interface SortedRowProps {
  groupId: string;
  table: TableModel;
  rowIndex: number;
  isVisible: boolean;
}

/** A row outside the viewport takes its new member after the visible rows have been painted. */
const SortedRow = memo(function SortedRow({
  groupId,
  table,
  rowIndex,
  isVisible,
}: SortedRowProps): ReactNode {
  const currentMember = useMemberSort().sortedMembers[rowIndex];
  const deferredMember = useDeferredValue(currentMember);
  const member = isVisible ? currentMember : deferredMember;
  return member && <MemberRow groupId={groupId} member={member} table={table} />;
});

interface MemberTableProps {
  groupId: string;
  members: GroupMember[];
  table: TableModel;
  /** Scrolls above the table. */
  overview: ReactNode;
  /** Shows only `overview`, which keeps its state and scroll offset. */
  isHidden: boolean;
  refresh: CachedQuery<unknown>['refresh'];
}

/** A virtualized list. It goes inside a MemberSortProvider. */
export function MemberTable({
  groupId,
  members,
  table,
  overview,
  isHidden,
  refresh,
}: MemberTableProps): ReactNode {
  const { setItemHeight, getItemLayout } = useItemLayouts();
  const [visibleItems, setVisibleItems] = useState<ListItem[]>([]);
  const updateVisibleItems = useCallback(
    ({ viewableItems }: { viewableItems: { item: ListItem }[] }) => {
      setVisibleItems(viewableItems.map(({ item }) => item));
    },
    [],
  );
  // `overview` is an item, because FlatList mounts every row while only its header is in view.
  const items: ListItem[] = isHidden
    ? ['overview']
    : ['overview', 'header', ...createRange(members.length)];

  function renderContent(item: ListItem): ReactNode {
    if (item === 'overview') return overview;
    if (item === 'header') return <TableHeader table={table} members={members} />;
    const isVisible = visibleItems.includes(item);
    return <SortedRow groupId={groupId} table={table} rowIndex={item} isVisible={isVisible} />;
  }

  return (
    <FlatList
      testID="member-list"
      data={items}
      keyExtractor={String}
      renderItem={({ item, index }) => (
        <View onLayout={({ nativeEvent }) => setItemHeight(index, nativeEvent.layout.height)}>
          {renderContent(item)}
        </View>
      )}
      getItemLayout={getItemLayout}
      onViewableItemsChanged={updateVisibleItems}
      windowSize={RENDER_WINDOW_SIZE}
      stickyHeaderIndices={STICKY_HEADER_INDICES}
      // Clipping, which is the default on Android, conflicts with a sticky header.
      removeClippedSubviews={false}
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.onRefresh}
      style={getFocusInsetStyle({ top: MAX_HEADER_HEIGHT })}
      contentContainerStyle={{ paddingBottom: SPACING.lg }}
    />
  );
}
