import type { Step, StepRules } from '@money-quests/rules/steps';
import { useMemo } from 'react';

export interface StepStates<State> {
  state: State;
  previousState: State;
}

/**
 * Returns the state after `moves` and the state before the last of them. It skips the validation of
 * replayMoves, because a move is validated when it is made and when its run is restored.
 */
export function useStepState<KindStep extends Step, State>(
  rules: StepRules<KindStep, State, unknown>,
  step: KindStep,
  seed: number,
  moves: readonly unknown[],
): StepStates<State> {
  // Parts of the state that no move changes keep their identity, so memoized views skip them.
  const initialState = useMemo(() => rules.createInitialState(step, seed), [rules, step, seed]);
  return useMemo(() => {
    const previousState = moves.slice(0, -1).reduce<State>(rules.applyMove, initialState);
    return { previousState, state: moves.slice(-1).reduce<State>(rules.applyMove, previousState) };
  }, [rules, initialState, moves]);
}
