import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { OfflineBanner } from '@/sync';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { useDashboardQuery } from '../queries';
import { QueryPlaceholder } from '../query-placeholder';
import { getGroupSettingsHref } from '../routes';
import { GroupSummary } from './group-summary';
import { MemberReports } from './member-reports';
import { NextMeeting } from './next-meeting';
import { NoMembersState } from './no-members-state';

export function DashboardScreen(): ReactNode {
  const { t } = useLingui();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useDashboardQuery(groupId);
  const { data: dashboard, isOffline, refresh } = query;
  const hasMembers = dashboard !== undefined && dashboard.members.length > 0;

  function renderContent(): ReactNode {
    if (!dashboard) return <QueryPlaceholder query={query} />;
    if (!hasMembers) {
      return (
        <>
          {isOffline && <OfflineBanner />}
          <NoMembersState group={dashboard.group} />
        </>
      );
    }
    return (
      <MemberReports dashboard={dashboard} refresh={refresh}>
        {isOffline && <OfflineBanner />}
        <GroupSummary dashboard={dashboard} />
        <NextMeeting dashboard={dashboard} />
      </MemberReports>
    );
  }

  return (
    <Screen
      title={dashboard?.group.name ?? t`Group`}
      backHref="/groups"
      width="wide"
      isScrollable={!hasMembers}
      refresh={refresh}
      headerActions={
        dashboard && (
          <IconButton
            icon={Settings}
            label={t`Group settings`}
            onPress={() => router.navigate(getGroupSettingsHref(groupId))}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
