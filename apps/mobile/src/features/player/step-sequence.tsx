import { getItemAt } from '@money-quests/rules/collections';
import type { Step } from '@money-quests/rules/steps';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Prerendered } from '@/ui/prerendered';
import { advanceRun, getStepMoves, getStepSeed, type Run } from './run';
import { StepView } from './step-view';

interface StepSequenceProps {
  steps: readonly Step[];
  run: Run;
  isStarted: boolean;
  isRevealed: boolean;
  onMove: (move: unknown) => void;
}

/** Shows the current step. It prerenders a step while the learner reads the intro or feedback. */
export function StepSequence({
  steps,
  run,
  isStarted,
  isRevealed,
  onMove,
}: StepSequenceProps): ReactNode {
  const isNextStepDue = isRevealed && run.stepIndex + 1 < steps.length;
  return (isNextStepDue ? [run, advanceRun(run)] : [run]).map((stepRun) => {
    const { stepIndex, stepStatus } = stepRun;
    const moves = getStepMoves(stepRun);
    const isCurrent = stepRun === run;
    const isVisible = isStarted && isCurrent;
    return (
      <Prerendered key={stepIndex} isVisible={isVisible}>
        <View testID={isVisible ? `step-${stepIndex}-${stepStatus}-${moves.length}` : undefined}>
          <StepView
            step={getItemAt(steps, stepIndex)}
            seed={getStepSeed(stepRun)}
            moves={moves}
            isRevealed={isRevealed && isCurrent}
            isTimedOut={stepStatus === 'timedOut'}
            onMove={onMove}
          />
        </View>
      </Prerendered>
    );
  });
}
