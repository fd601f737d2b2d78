import {
  choiceRules,
  replayMoves,
  type ChoiceMove,
  type ChoiceStep,
} from '@money-quests/rules/steps';
import type { ReactNode } from 'react';
import { AnswerList } from './answer-list';
import { StepLayout } from './step-layout';
import type { StepViewProps } from './step-view-props';

export function ChoiceView({ onMove, ...props }: StepViewProps<ChoiceStep, ChoiceMove>): ReactNode {
  const { step, seed, moves, feedback } = props;
  const state = replayMoves(choiceRules, step, seed, moves);
  const answers = state.shuffledOptions.map((option) => ({
    text: option.text,
    isSelected: option === state.selectedOption,
    isCorrect: step.answer.includes(option.id),
    onSelect: () => onMove({ optionId: option.id }),
  }));
  return (
    <StepLayout {...props}>
      <AnswerList answers={answers} isRevealed={feedback !== null} />
    </StepLayout>
  );
}
