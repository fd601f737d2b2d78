import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { findNextActivity } from '@money-quests/rules/progress';
import { useDeferredValue, type ReactNode } from 'react';
import { RenewalBanner } from '@/features/account/recovery-code/renewal-banner';
import { ReviewCards } from '@/features/review/review-cards';
import { useLearnerProgress } from '@/sync';
import { Row, SplitLayout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useIsWideLayout } from '@/ui/theme';
import { NextActivityCard } from '../next-activity-card';
import { CollectionLinks } from './collection-links';
import { CourseCompletedCard } from './course-completed-card';
import { LearnerBanner } from './learner-banner';
import { QuestCard } from './quest-card';

export function HomeScreen(): ReactNode {
  const { t } = useLingui();
  const { progress } = useLearnerProgress();
  const isWide = useIsWideLayout();
  const nextActivity = findNextActivity(COURSE, progress);
  // The Quest cards hold most of Home's nodes, so Continue is painted first.
  const areQuestsShown = useDeferredValue(true, false);
  return (
    <Screen title={t`Tamarind Bay`} width={isWide ? 'medium' : 'narrow'} isTab>
      <SplitLayout
        start={<LearnerBanner />}
        end={nextActivity ? <NextActivityCard activity={nextActivity} /> : <CourseCompletedCard />}
      />
      <RenewalBanner />
      <ReviewCards />
      {areQuestsShown && (
        <>
          <Row gap="md" align="stretch" wrap>
            {COURSE.quests.map((quest) => (
              <QuestCard key={quest.id} quest={quest} />
            ))}
          </Row>
          <CollectionLinks />
        </>
      )}
    </Screen>
  );
}
