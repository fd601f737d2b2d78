import {
  groupDashboardSchema,
  groupListSchema,
  memberDetailSchema,
  type GroupDashboard,
  type GroupOverview,
  type MemberDetail,
} from '@money-quests/api';
import { useCachedQuery, type CachedQuery } from '@/sync';
import { useIsForeground } from '@/ui/use-is-foreground';

const POLL_INTERVAL_MS = 5000;

export function getDashboardCacheKey(groupId: string): string {
  return `groups/${groupId}`;
}

/** Nested under the dashboard's key, so that deleting the dashboard's copy deletes this one too. */
export function getMemberCacheKey(groupId: string, memberId: string): string {
  return `${getDashboardCacheKey(groupId)}/members/${memberId}`;
}

export function useGroupListQuery(): CachedQuery<{ groups: GroupOverview[] }> {
  return useCachedQuery({
    cacheKey: 'group-list',
    schema: groupListSchema,
    fetchData: (sharedStore) => sharedStore.listGroups(),
  });
}

export function useDashboardQuery(groupId: string): CachedQuery<GroupDashboard> {
  const isForeground = useIsForeground();
  return useCachedQuery({
    cacheKey: getDashboardCacheKey(groupId),
    schema: groupDashboardSchema,
    fetchData: (sharedStore) => sharedStore.getGroupMembers({ params: { groupId } }),
    pollIntervalMs: isForeground ? POLL_INTERVAL_MS : undefined,
  });
}

export function useMemberQuery(groupId: string, memberId: string): CachedQuery<MemberDetail> {
  return useCachedQuery({
    cacheKey: getMemberCacheKey(groupId, memberId),
    schema: memberDetailSchema,
    fetchData: (sharedStore) => sharedStore.getMemberDetail({ params: { groupId, memberId } }),
  });
}
