import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { findActivity } from '@money-quests/rules/content';
import type { GroupMember, StuckActivity } from '@money-quests/rules/groups';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { Banner } from '@/ui/banner';
import { Column, Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { PAINT } from '@/ui/tokens';
import { formatLastActive, formatNumber, formatStuckActivity } from '../format';
import { Statistic } from '../statistic';

function StuckBanner({ stuckActivity }: { stuckActivity: StuckActivity }): ReactNode {
  const { t } = useLingui();
  const summary = formatStuckActivity(stuckActivity, '\n');
  const ruleOfThumb = findActivity(COURSE, stuckActivity.activityId)?.ruleOfThumb;
  return (
    <Banner
      status="warning"
      icon={LifeBuoy}
      title={t`Stuck on ${summary}`}
      message={t`The activity now offers them a worked example. Read it together.`}
    >
      {ruleOfThumb ? <Text variant="smallStrong">{t`The key idea: ${ruleOfThumb}`}</Text> : null}
    </Banner>
  );
}

export function MemberSummary({ member }: { member: GroupMember }): ReactNode {
  const { t } = useLingui();
  const { quizAverages, stuckActivity } = member;
  const date = formatLastActive(member);
  return (
    <>
      <Sign gap="md">
        <Row gap="md">
          <AvatarImage avatar={member.avatar} size={64} />
          <Column gap="none" fill>
            <Text variant="heading" headingLevel={2}>
              {member.nickname}
            </Text>
            <Text variant="small">{t`Last active ${date}`}</Text>
          </Column>
        </Row>
        <Row justify="space-between" wrap>
          <Statistic
            label={t`Points`}
            value={formatNumber(member.totalPoints)}
            color={PAINT.gold}
          />
          <Statistic label={t`Quiz best`} value={formatNumber(quizAverages?.bestScore ?? null)} />
          <Statistic
            label={t`Quiz first try`}
            value={formatNumber(quizAverages?.firstTryScore ?? null)}
          />
        </Row>
      </Sign>
      {stuckActivity && <StuckBanner stuckActivity={stuckActivity} />}
    </>
  );
}
