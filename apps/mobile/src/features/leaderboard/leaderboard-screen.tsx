import { useLingui } from '@lingui/react/macro';
import { leaderboardSchema, type LeaderboardScope } from '@money-quests/api';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useAccount } from '@/features/account';
import { OfflineBanner, useCachedQuery, useSyncOnFocus } from '@/sync';
import { IconButton } from '@/ui/button';
import { useIsLargeText } from '@/ui/font-scale';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { SPACING } from '@/ui/tokens';
import { LeaderboardPlaceholder } from './leaderboard-placeholder';
import { LeaderboardRow } from './leaderboard-row';
import { PinnedRow } from './pinned-row';
import { Podium, PODIUM_SIZE } from './podium';

export function LeaderboardScreen(): ReactNode {
  const { t } = useLingui();
  const { group, nickname } = useAccount();
  const hasPodium = !useIsLargeText();
  const [selectedScope, setSelectedScope] = useState<LeaderboardScope>();
  const scope = selectedScope ?? (group ? 'group' : 'global');
  const { data, error, isOffline, refresh } = useCachedQuery({
    cacheKey:
      scope === 'global' ? 'leaderboard/global' : `leaderboard/group/${group?.id ?? 'none'}`,
    schema: leaderboardSchema,
    fetchData: (sharedStore) => sharedStore.getLeaderboard({ query: { scope } }),
  });
  useSyncOnFocus();
  const entries = data?.entries ?? [];
  const hasEntries = entries.length > 0;

  return (
    <Screen
      title={t`Leaderboard`}
      isTab
      isScrollable={false}
      headerActions={<IconButton icon={RefreshCw} label={t`Refresh`} onPress={refresh.onRefresh} />}
      footer={data && hasEntries && <PinnedRow entry={data.ownEntry} />}
    >
      <FlatList
        testID="leaderboard-list"
        data={hasPodium ? entries.slice(PODIUM_SIZE) : entries}
        keyExtractor={(entry) => entry.nickname}
        renderItem={({ item }) => (
          <LeaderboardRow entry={item} isOwn={item.nickname === nickname} />
        )}
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        contentContainerStyle={{ flexGrow: 1, gap: SPACING.xs, paddingBottom: SPACING.md }}
        ListHeaderComponent={
          <Column>
            <SegmentedControl
              role="tab"
              label={t`Leaderboard`}
              value={scope}
              onChange={setSelectedScope}
              options={[
                { value: 'group', label: t`My group` },
                { value: 'global', label: t`Global` },
              ]}
            />
            {isOffline && hasEntries && <OfflineBanner />}
            {hasEntries && hasPodium && <Podium key={scope} entries={entries} />}
            {!hasEntries && (
              <LeaderboardPlaceholder
                isGroupMissing={scope === 'group' && group === null}
                isLoading={data === undefined && error === null}
                isOffline={isOffline}
                onRetry={refresh.onRefresh}
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
