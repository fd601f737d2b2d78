import { useLingui } from '@lingui/react/macro';
import { getStepRules, isStepComplete, type Step } from '@money-quests/rules/steps';
import { useMemo } from 'react';
import { getStepMoves, getStepSeed, type Run } from './run';

interface StepAction {
  type: 'submit' | 'continue';
  label: string;
  isDisabled?: boolean;
}

/** Returns the footer button of the current step, or null while a game or dialogue is in play. */
export function useStepAction(step: Step, run: Run, showsFeedback: boolean): StepAction | null {
  const { t } = useLingui();
  const seed = getStepSeed(run);
  const moves = getStepMoves(run);
  const isComplete = useMemo(() => isStepComplete(step, seed, moves), [step, seed, moves]);

  if (!showsFeedback) return { type: 'submit', label: t`Continue`, isDisabled: !isComplete };
  if (run.stepStatus !== 'answering') return { type: 'continue', label: t`Continue` };
  if (getStepRules(step).inputMode === 'draft')
    return { type: 'submit', label: t`Check`, isDisabled: !isComplete };
  return isComplete ? { type: 'submit', label: t`See how you did` } : null;
}
