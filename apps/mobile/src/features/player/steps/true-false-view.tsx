import { useLingui } from '@lingui/react/macro';
import {
  replayMoves,
  trueFalseRules,
  type TrueFalseMove,
  type TrueFalseStep,
} from '@money-quests/rules/steps';
import type { ReactNode } from 'react';
import { AnswerList } from './answer-list';
import { StepLayout } from './step-layout';
import type { StepViewProps } from './step-view-props';

export function TrueFalseView({
  onMove,
  ...props
}: StepViewProps<TrueFalseStep, TrueFalseMove>): ReactNode {
  const { t } = useLingui();
  const { step, seed, moves, feedback } = props;
  const state = replayMoves(trueFalseRules, step, seed, moves);
  const answers = [true, false].map((value) => ({
    text: value ? t`True` : t`False`,
    isSelected: value === state.selectedValue,
    isCorrect: value === step.answer,
    onSelect: () => onMove({ value }),
  }));
  return (
    <StepLayout {...props}>
      <AnswerList answers={answers} isRevealed={feedback !== null} />
    </StepLayout>
  );
}
