import { useLingui } from '@lingui/react/macro';
import type { ReviewAnswer } from '@money-quests/rules/progress';
import type { ReactNode } from 'react';
import { Text } from '@/ui/text';
import { PracticeAnswer } from './practice-answer';
import { ReviewResultsScreen } from './review-results-screen';

interface PracticeResultsProps {
  answers: ReviewAnswer[];
  activeIdsAtStart: string[];
}

export function PracticeResults({ answers, activeIdsAtStart }: PracticeResultsProps): ReactNode {
  const { t } = useLingui();
  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  const questionCount = answers.length;
  const summary = (
    <>
      <Text
        variant="display"
        headingLevel={2}
        align="center"
      >{t`${correctCount} of ${questionCount} right`}</Text>
      <Text variant="small" align="center">{t`Each question hid a money myth.`}</Text>
    </>
  );
  return (
    <ReviewResultsScreen
      title={t`Practice`}
      speaker="theo"
      expression={correctCount > questionCount / 2 ? 'excited' : 'thinking'}
      summary={summary}
    >
      {answers.map((answer) => (
        <PracticeAnswer
          key={answer.misconceptionId}
          answer={answer}
          wasActive={activeIdsAtStart.includes(answer.misconceptionId)}
        />
      ))}
    </ReviewResultsScreen>
  );
}
