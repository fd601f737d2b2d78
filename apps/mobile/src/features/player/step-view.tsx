import type { Step, StepKind, StepOfKind } from '@money-quests/rules/steps';
import { memo, type ComponentType, type ReactNode } from 'react';
import { GameStepView } from '@/features/games/game-step-view';
import { FeedbackPanel } from './feedback-panel';
import { AllocateView } from './steps/allocate-view';
import { ChoiceView } from './steps/choice-view';
import { DialogueView } from './steps/dialogue-view';
import { DragSortView } from './steps/drag-sort-view';
import type { StepViewProps } from './steps/step-view-props';
import { TrueFalseView } from './steps/true-false-view';

const STEP_VIEWS: { [Kind in StepKind]: ComponentType<StepViewProps<StepOfKind<Kind>, unknown>> } =
  {
    choice: ChoiceView,
    truefalse: TrueFalseView,
    dragsort: DragSortView,
    allocate: AllocateView,
    dialogue: DialogueView,
    game: GameStepView,
  };

interface AnyStepViewProps extends Omit<StepViewProps<Step, unknown>, 'feedback'> {
  isRevealed: boolean;
  isTimedOut: boolean;
}

/** Memoized, so that a timer tick does not render the step again. */
export const StepView = memo(function StepView({
  isRevealed,
  isTimedOut,
  ...props
}: AnyStepViewProps): ReactNode {
  const { step, seed, moves } = props;
  // TypeScript cannot relate the table's key to the step's own kind.
  const KindView = STEP_VIEWS[step.kind] as ComponentType<StepViewProps<Step, unknown>>;
  const feedback = isRevealed ? (
    <FeedbackPanel step={step} seed={seed} moves={moves} isTimedOut={isTimedOut} />
  ) : null;
  return <KindView {...props} feedback={feedback} />;
});
