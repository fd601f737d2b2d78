import { useLingui } from '@lingui/react/macro';
import type { GroupDashboard } from '@money-quests/api';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { getFocusInsetStyle } from '@/platform/accessibility';
import type { CachedQuery } from '@/sync';
import { Column } from '@/ui/layout';
import { SCREEN_TOP_PADDING } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import type { ScoreKind } from '../columns';
import { HeatMapControls } from '../table/heat-map-controls';
import { MemberRow } from '../table/member-row';
import { SortPicker } from '../table/sort-picker';
import { TableHeader } from '../table/table-header';
import { createHeatMapModel, createProgressModel, useTableLayout } from '../table/table-model';
import { useMemberSort } from '../table/use-member-sort';
import { CheckUpPanel } from './check-up-panel';

/** In screen heights. A sort renders every mounted row again, so the window is small. */
const RENDER_WINDOW_SIZE = 2;

const MAX_TABLE_HEADER_HEIGHT = 160;

interface MemberReportsProps extends PropsWithChildren {
  dashboard: GroupDashboard;
  refresh: CachedQuery<GroupDashboard>['refresh'];
}

/** The dashboard's only scroll container. `children` scrolls above the virtualized table. */
export function MemberReports({
  dashboard: { group, members },
  refresh,
  children,
}: MemberReportsProps): ReactNode {
  const { t } = useLingui();
  const layout = useTableLayout();
  const [tab, setTab] = useState<'members' | 'concepts' | 'check-up'>('members');
  const [scoreKind, setScoreKind] = useState<ScoreKind>('bestScore');
  const table = useMemo(
    () =>
      tab === 'concepts' ? createHeatMapModel(layout, scoreKind) : createProgressModel(layout),
    [tab, layout, scoreKind],
  );
  const { sortedMembers, sort } = useMemberSort(members, table);
  const hasTable = tab !== 'check-up';

  return (
    <View style={styles.container}>
      <SectionList
        testID="member-list"
        sections={hasTable ? [{ data: sortedMembers }] : []}
        // With the index as the key, a sort updates the mounted rows instead of replacing them.
        keyExtractor={(_member, index) => String(index)}
        renderItem={({ item }) => <MemberRow groupId={group.id} member={item} table={table} />}
        renderSectionHeader={() => <TableHeader table={table} members={members} sort={sort} />}
        stickySectionHeadersEnabled
        style={getFocusInsetStyle({ top: MAX_TABLE_HEADER_HEIGHT })}
        windowSize={RENDER_WINDOW_SIZE}
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column style={styles.header}>
            {children}
            <Text variant="title" headingLevel={2}>{t`How everyone is doing`}</Text>
            <SegmentedControl
              role="tab"
              label={t`Reports`}
              value={tab}
              onChange={setTab}
              options={[
                { value: 'members', label: t`Members` },
                { value: 'concepts', label: t`Concepts` },
                { value: 'check-up', label: t`Check-up` },
              ]}
            />
            {tab === 'members' && (
              <Text variant="small" tone="textMuted">
                {t`Quiz scores are averages. A best score can be memorised, so check the first try too. A dash means not tried yet.`}
              </Text>
            )}
            {tab === 'concepts' && (
              <HeatMapControls scoreKind={scoreKind} onChange={setScoreKind} />
            )}
            {tab === 'check-up' && <CheckUpPanel members={members} />}
            {hasTable && layout !== 'wide' && <SortPicker sort={sort} />}
          </Column>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of Screen, so that rows reach the edges and scroll under the awning.
  container: { flex: 1, marginTop: -SCREEN_TOP_PADDING, marginHorizontal: -SPACING.lg },
  content: { paddingBottom: SPACING.lg },
  header: {
    paddingTop: SCREEN_TOP_PADDING,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
