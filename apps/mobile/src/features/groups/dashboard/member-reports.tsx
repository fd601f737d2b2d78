import { useLingui } from '@lingui/react/macro';
import type { GroupDashboard } from '@money-quests/api';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CachedQuery } from '@/sync';
import { Column } from '@/ui/layout';
import { SCREEN_TOP_PADDING } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import type { ScoreKind } from '../columns';
import { HeatMapControls } from '../table/heat-map-controls';
import { MemberSortProvider } from '../table/member-sort';
import { MemberTable } from '../table/member-table';
import { SortPicker } from '../table/sort-picker';
import { createHeatMapModel, createProgressModel, useTableLayout } from '../table/table-model';
import { CheckUpPanel } from './check-up-panel';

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
  const hasTable = tab !== 'check-up';

  const overview = (
    <Column style={styles.overview}>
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
          {t`Open a member for details. Quiz scores are averages. A best score can be memorised, so check the first try too. A dash means not tried yet.`}
        </Text>
      )}
      {tab === 'concepts' && <HeatMapControls scoreKind={scoreKind} onChange={setScoreKind} />}
      {tab === 'check-up' && <CheckUpPanel members={members} />}
      {hasTable && layout !== 'wide' && <SortPicker />}
    </Column>
  );

  return (
    <View style={styles.container}>
      <MemberSortProvider members={members} table={table}>
        <MemberTable
          groupId={group.id}
          members={members}
          table={table}
          overview={overview}
          isHidden={!hasTable}
          refresh={refresh}
        />
      </MemberSortProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of Screen, so that rows reach the edges and scroll under the awning.
  container: { flex: 1, marginTop: -SCREEN_TOP_PADDING, marginHorizontal: -SPACING.lg },
  overview: {
    paddingTop: SCREEN_TOP_PADDING,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
