import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { QUESTION_BANK } from '@money-quests/course/questions';
import { convertQuestionToStep, getCheckUpForm, scoreAnswers } from '@money-quests/rules/review';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { IntroCard } from '@/features/player/intro-card';
import { ResumablePlayer } from '@/features/player/resumable-player';
import { useLearnerProgress } from '@/sync';
import { CheckUpResults } from './check-up-results';
import { useOfferedCheckUp } from './use-offered-check-up';
import { useRecordReview } from './use-record-review';

export function CheckUpScreen(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { progress } = useLearnerProgress();
  const recordReview = useRecordReview();

  const stage = useOfferedCheckUp();
  if (stage === null) return <CheckUpResults checkUps={progress.checkUps} />;

  const kind = `check-up-${stage}` as const;
  const questions = getCheckUpForm(QUESTION_BANK, account.id, stage);
  const unsureOption = { id: 'unsure', text: t`I don't know`, isLast: true };
  const steps = questions
    .map(convertQuestionToStep)
    .map((step) => ({ ...step, options: [...step.options, unsureOption] }));
  const introText =
    stage === 'before'
      ? t`Let's see where you start from. I have eleven short questions. You can't fail, and it is fine not to know. We will do it again after Quest 4, and then you can compare.`
      : t`What a year! Here are eleven new questions, one for each money skill. It is still fine not to know. At the end I will show you how it went.`;

  return (
    <ResumablePlayer
      key={kind}
      runKey={kind}
      title={t`Check-up`}
      intro={<IntroCard speaker="samira" text={introText} />}
      steps={steps}
      stepTimeLimitsMs={null}
      showsFeedback={false}
      finishRun={(run) => recordReview(kind, scoreAnswers(COURSE, questions, steps, run.moves))}
    />
  );
}
