import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { getItemById } from '@money-quests/rules/collections';
import { listActivities, type Activity } from '@money-quests/rules/content';
import { isActivityCompleted, PASSING_SCORE } from '@money-quests/rules/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RealTaskCard } from '@/features/quests/map/real-task-card';
import { RuleSign } from '@/features/quests/money-rules/rule-sign';
import { CheckUpOffer } from '@/features/review/check-up-offer';
import { useOfferedCheckUp } from '@/features/review/use-offered-check-up';
import { WorkedExampleOffer } from '@/features/review/worked-example-offer';
import { useLearnerProgress } from '@/sync';
import { Banner } from '@/ui/banner';
import { SplitLayout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useIsWideLayout } from '@/ui/theme';
import { NewBadges } from './new-badges';
import { NextActivityPanel } from './next-activity-panel';
import { ResultAnimation } from './result-animation';
import { ResultsActions } from './results-actions';
import { ScoreSign } from './score-sign';
import type { RunOutcome } from './use-record-run';

interface ResultsScreenProps {
  activity: Activity;
  outcome: RunOutcome;
  onReplay: () => void;
}

export function ResultsScreen({ activity, outcome, onReplay }: ResultsScreenProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const isCompleted = isActivityCompleted(useLearnerProgress().progress, activity.id);
  const isFirstActivity = activity.id === listActivities(COURSE)[0]?.id;
  const checkUpStage = useOfferedCheckUp();
  const quest = getItemById(COURSE.quests, activity.questId);
  const nextActivity = quest.activities.find(({ order }) => order === activity.order + 1);

  function openNextScreen(): void {
    if (nextActivity) router.replace(`/activity/${nextActivity.id}`);
    else router.dismissTo('/home');
  }

  const details = (
    <>
      {!isCompleted && (
        <Banner
          message={t`Score ${PASSING_SCORE} to open what comes next. You never lose points by trying.`}
        />
      )}
      <WorkedExampleOffer activity={activity} />
      <NewBadges previousBadges={outcome.previousBadges} />
      {isCompleted && isFirstActivity && checkUpStage && <CheckUpOffer stage={checkUpStage} />}
      <RuleSign activity={activity} caption={t`Money rule`} />
      {isCompleted && nextActivity && <NextActivityPanel quest={quest} activity={nextActivity} />}
      {isCompleted && !nextActivity && <RealTaskCard realTask={quest.realTask} isUnlocked />}
    </>
  );

  return (
    <>
      <Screen
        title={t`Results`}
        backHref="/home"
        width={isWide ? 'medium' : 'narrow'}
        footer={
          <ResultsActions isCompleted={isCompleted} onReplay={onReplay} onNext={openNextScreen} />
        }
      >
        <SplitLayout start={<ScoreSign questId={quest.id} outcome={outcome} />} end={details} />
      </Screen>
      <ResultAnimation score={outcome.score} />
    </>
  );
}
