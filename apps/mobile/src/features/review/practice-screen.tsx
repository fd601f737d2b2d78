import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { QUESTION_BANK } from '@money-quests/course/questions';
import { listActiveMisconceptionIds, type ReviewAnswer } from '@money-quests/rules/progress';
import { deriveSeed } from '@money-quests/rules/random';
import {
  convertQuestionToStep,
  getLearnerSeed,
  scoreAnswers,
  planPracticeRound,
} from '@money-quests/rules/review';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { IntroCard } from '@/features/player/intro-card';
import { ResumablePlayer } from '@/features/player/resumable-player';
import type { Run } from '@/features/player/run';
import { getLocalDate, useServices } from '@/services';
import { useLearnerProgress } from '@/sync';
import { PracticeResults } from './practice-results';
import { useRecordReview } from './use-record-review';

export function PracticeScreen(): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const account = useAccount();
  const { results, progress } = useLearnerProgress();
  const recordReview = useRecordReview();
  const [answers, setAnswers] = useState<ReviewAnswer[] | null>(null);

  const [round] = useState(() => {
    // The seed changes only when a round is finished, so an interrupted round resumes unchanged.
    const finishedRoundCount = results.filter((result) => result.activityId === 'practice').length;
    const seed = deriveSeed(getLearnerSeed(account.id), finishedRoundCount);
    const localDate = getLocalDate(clock.getCurrentTime());
    const questions = planPracticeRound(COURSE, QUESTION_BANK, { results, localDate, seed });
    return {
      questions,
      steps: questions.map(convertQuestionToStep),
      activeIdsAtStart: listActiveMisconceptionIds(progress.misconceptions),
    };
  });

  async function finishRun(run: Run): Promise<void> {
    const scoredAnswers = scoreAnswers(COURSE, round.questions, round.steps, run.moves);
    await recordReview('practice', scoredAnswers);
    setAnswers(scoredAnswers);
  }

  if (round.steps.length === 0) return <Redirect href="/home" />;
  if (answers)
    return <PracticeResults answers={answers} activeIdsAtStart={round.activeIdsAtStart} />;
  return (
    <ResumablePlayer
      runKey="practice"
      title={t`Practice`}
      intro={
        <IntroCard
          speaker="theo"
          text={t`I made flash cards! Five quick ones, with new numbers each time. Anything that tripped you up comes first. There are no points and no timer.`}
        />
      }
      steps={round.steps}
      stepTimeLimitsMs={null}
      showsFeedback
      finishRun={finishRun}
    />
  );
}
