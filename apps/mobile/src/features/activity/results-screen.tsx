import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { getItemById } from '@money-quests/rules/collections';
import type { Activity } from '@money-quests/rules/content';
import { isActivityCompleted, isPassingScore, PASSING_SCORE } from '@money-quests/rules/progress';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ResultAnimation } from '@/features/badges/result-animation';
import { RealTaskCard } from '@/features/quests/map/real-task-card';
import { WorkedExampleOffer } from '@/features/review/worked-example-offer';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useLearnerProgress } from '@/sync';
import { NewBadges } from './new-badges';
import { ScoreSign } from './score-sign';
import type { RunOutcome } from './use-record-run';

function getAnimationOutcome(score: number): 'perfect' | 'passed' | 'failed' {
  if (score === 100) return 'perfect';
  return isPassingScore(score) ? 'passed' : 'failed';
}

interface ResultsScreenProps {
  activity: Activity;
  outcome: RunOutcome;
  onReplay: () => void;
}

export function ResultsScreen({ activity, outcome, onReplay }: ResultsScreenProps): ReactNode {
  const { t } = useLingui();
  const isCompleted = isActivityCompleted(useLearnerProgress().progress, activity.id);
  const quest = getItemById(COURSE.quests, activity.questId);
  const nextActivity = quest.activities.find(({ order }) => order === activity.order + 1);

  function openNext(): void {
    if (nextActivity) router.replace(`/activity/${nextActivity.id}`);
    else router.dismissTo('/home');
  }

  const footer = isCompleted ? (
    <Row wrap>
      <Button variant="secondary" icon={RotateCcw} label={t`Play again`} onPress={onReplay} />
      <Button label={t`Next`} onPress={openNext} style={{ flexGrow: 1 }} />
    </Row>
  ) : (
    <Button icon={RotateCcw} label={t`Try again`} onPress={onReplay} />
  );

  return (
    <>
      <Screen title={t`Results`} backHref="/home" footer={footer}>
        <ScoreSign outcome={outcome} />
        {!isCompleted && (
          <Banner
            message={t`Score ${PASSING_SCORE} to open what comes next. You keep the points you just earned.`}
          />
        )}
        <WorkedExampleOffer activity={activity} />
        <NewBadges previousBadges={outcome.previousProgress.earnedBadges} />
        <Banner
          status="warning"
          icon={Lightbulb}
          title={t`Money rule`}
          message={activity.ruleOfThumb}
        />
        {isCompleted && !nextActivity && <RealTaskCard realTask={quest.realTask} isUnlocked />}
      </Screen>
      <ResultAnimation outcome={getAnimationOutcome(outcome.score)} />
    </>
  );
}
