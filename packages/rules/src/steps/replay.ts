import type { StepResult, StepRules } from './step-rules.ts';
import { getStepRules, type Step } from './step-table.ts';

export class InvalidMovesError extends Error {
  override name = 'InvalidMovesError';
}

/** Rebuilds a step's state from untrusted `moves`. Throws InvalidMovesError on an illegal move. */
export function replayMoves<KindStep extends Step, State, Move>(
  rules: StepRules<KindStep, State, Move>,
  step: KindStep,
  seed: number,
  moves: readonly unknown[],
): State {
  let state = rules.createInitialState(step, seed);
  for (const [index, move] of moves.entries()) {
    const parsed = rules.moveSchema.safeParse(move);
    if (!parsed.success || !rules.isLegalMove(state, parsed.data)) {
      throw new InvalidMovesError(`move at index ${index} is illegal in step "${step.id}"`);
    }
    state = rules.applyMove(state, parsed.data);
  }
  return state;
}

export function scoreStep(step: Step, seed: number, moves: readonly unknown[]): StepResult {
  const rules = getStepRules(step);
  return rules.getResult(replayMoves(rules, step, seed, moves));
}
