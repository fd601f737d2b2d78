import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { listActivities } from '@money-quests/rules/content';
import { countCompletedActivities } from '@money-quests/rules/progress';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useEarnedBadges } from '@/features/badges/use-earned-badges';
import { useLearnerProgress } from '@/sync';
import { SplitLayout } from '@/ui/layout';
import { LinkRow } from '@/ui/link-row';
import { Panel } from '@/ui/panel';

export function CollectionLinks(): ReactNode {
  const { t } = useLingui();
  const { progress } = useLearnerProgress();
  const earnedCount = useEarnedBadges().length;
  const badgeCount = COURSE.badges.length;
  const activities = listActivities(COURSE);
  const completedCount = countCompletedActivities(progress, activities);
  const activityCount = activities.length;
  return (
    <SplitLayout
      start={
        <Panel>
          <LinkRow
            icon={Award}
            label={t`Badges`}
            description={t`${earnedCount} of ${badgeCount} earned`}
            onPress={() => router.navigate('/badges')}
          />
        </Panel>
      }
      end={
        <Panel>
          <LinkRow
            icon={Signpost}
            label={t`My money rules`}
            description={t`${completedCount} of ${activityCount} collected`}
            onPress={() => router.navigate('/money-rules')}
          />
        </Panel>
      }
    />
  );
}
