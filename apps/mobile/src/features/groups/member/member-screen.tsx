import { useLingui } from '@lingui/react/macro';
import type { MemberDetail } from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import { useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { OfflineBanner } from '@/sync';
import { IconButton } from '@/ui/button';
import { SplitLayout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useMemberQuery } from '../queries';
import { QueryPlaceholder } from '../query-placeholder';
import { getGroupHref } from '../routes';
import { MasterySection } from './mastery-section';
import { MemberBadges } from './member-badges';
import { MemberSummary } from './member-summary';
import { OfflineMemberSummary } from './offline-member-summary';
import { QuestActivities } from './quest-activities';
import { RemoveMemberRow } from './remove-member-row';

function MemberDetails({ groupId, member }: { groupId: string; member: MemberDetail }): ReactNode {
  return (
    <SplitLayout
      start={
        <>
          <MemberSummary member={member} />
          <MasterySection conceptMastery={member.conceptMastery} />
          <MemberBadges badgeIds={member.badgeIds} />
        </>
      }
      end={
        <>
          {COURSE.quests.map((quest, index) => (
            <QuestActivities
              key={quest.id}
              quest={quest}
              percent={member.questPercents[index] ?? 0}
              reports={member.activities}
            />
          ))}
          <RemoveMemberRow groupId={groupId} member={member} />
        </>
      }
    />
  );
}

export function MemberScreen(): ReactNode {
  const { t } = useLingui();
  const { groupId, memberId } = useLocalSearchParams<{ groupId: string; memberId: string }>();
  const query = useMemberQuery(groupId, memberId);
  const { data: member, isOffline, refresh } = query;

  function renderContent(): ReactNode {
    if (member) return <MemberDetails groupId={groupId} member={member} />;
    if (!isOffline) return <QueryPlaceholder query={query} />;
    return <OfflineMemberSummary groupId={groupId} memberId={memberId} memberQuery={query} />;
  }

  return (
    <Screen
      title={member?.nickname ?? t`Member`}
      backHref={getGroupHref(groupId)}
      width="wide"
      refresh={refresh}
      headerActions={<IconButton icon={RefreshCw} label={t`Refresh`} onPress={refresh.onRefresh} />}
    >
      {member && isOffline && <OfflineBanner />}
      {renderContent()}
    </Screen>
  );
}
