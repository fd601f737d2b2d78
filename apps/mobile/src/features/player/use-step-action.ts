import { useLingui } from '@lingui/react/macro';
import { getStepRules, type Step } from '@money-quests/rules/steps';
import { getStepMoves, getStepSeed, type Run } from './run';
import { useStepState } from './use-step-state';

interface StepAction {
  type: 'submit' | 'continue';
  label: string;
  isDisabled?: boolean;
}

/** Returns the footer button of the current step, or null while a game or dialogue is in play. */
export function useStepAction(step: Step, run: Run, showsFeedback: boolean): StepAction | null {
  const { t } = useLingui();
  const rules = getStepRules(step);
  const { state } = useStepState(rules, step, getStepSeed(run), getStepMoves(run));
  const isComplete = rules.isComplete(state);

  if (!showsFeedback) return { type: 'submit', label: t`Continue`, isDisabled: !isComplete };
  if (run.stepStatus !== 'answering') return { type: 'continue', label: t`Continue` };
  if (rules.inputMode === 'draft')
    return { type: 'submit', label: t`Check`, isDisabled: !isComplete };
  return isComplete ? { type: 'submit', label: t`See how you did` } : null;
}
