import { useLingui } from '@lingui/react/macro';
import type { GroupDashboard } from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import { findMostCommonQuest, planNextMeeting, type GroupMember } from '@money-quests/rules/groups';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactNode } from 'react';
import { useServices } from '@/services';
import { Button } from '@/ui/button';
import { Column, Row, SplitLayout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { formatLastActive, formatStuckActivity } from '../format';
import { GuideCard } from '../guides/guide-card';
import { MemberListPanel } from './member-list-panel';
import { MisconceptionPanel } from './misconception-panel';

function MeetingAgenda({ group, members }: GroupDashboard): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const meeting = planNextMeeting(COURSE, members, clock.getCurrentTime());

  function describeInactivity(member: GroupMember): string {
    const date = formatLastActive(member);
    return t`Last active ${date}`;
  }

  return (
    <SplitLayout
      start={
        <>
          <Row gap="md" align="stretch" wrap style={{ flexGrow: 1, alignContent: 'stretch' }}>
            <MemberListPanel
              icon={LifeBuoy}
              title={t`Stuck`}
              emptyMessage={t`Nobody is stuck.`}
              groupId={group.id}
              members={meeting.stuckMembers}
              describeMember={(member) => formatStuckActivity(member.stuckActivity, '\n')}
            />
            <MemberListPanel
              icon={CalendarClock}
              title={t`Not seen for a week`}
              emptyMessage={t`Everyone has been here this week.`}
              groupId={group.id}
              members={meeting.inactiveMembers}
              describeMember={describeInactivity}
            />
          </Row>
          <GuideCard
            quest={findMostCommonQuest(COURSE, members)}
            description={t`The Quest with the most members. Open its 45-minute plan.`}
          />
        </>
      }
      end={<MisconceptionPanel items={meeting.commonMisconceptions} />}
    />
  );
}

export function NextMeeting({ dashboard }: { dashboard: GroupDashboard }): ReactNode {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(true);
  return (
    <Column testID="next-meeting" gap="none">
      <Row justify="space-between" gap="none" wrap>
        <Text variant="title" headingLevel={2}>{t`Next meeting`}</Text>
        <Button
          variant="plain"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={isExpanded ? t`Hide` : t`Show`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && <MeetingAgenda {...dashboard} />}
    </Column>
  );
}
