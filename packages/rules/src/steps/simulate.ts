import { createRandom, deriveSeed } from '../random/index.ts';
import type { Strategy } from './step-rules.ts';
import { getStepRules, type Step } from './step-table.ts';

export const MAX_MOVES_PER_STEP = 200;

export interface SimulatedPlayer {
  strategy: Strategy;
  /** The probability, in percent, that a move is random instead of following `strategy`. */
  randomMovePercent?: number;
}

interface SimulatedStep {
  moves: unknown[];
  /** The initial state, then the state after each move. */
  states: unknown[];
}

export function simulateStep(step: Step, stepSeed: number, player: SimulatedPlayer): SimulatedStep {
  const rules = getStepRules(step);
  const random = createRandom(deriveSeed(stepSeed, MAX_MOVES_PER_STEP));
  let state = rules.createInitialState(step, stepSeed);
  const states = [state];
  const moves: unknown[] = [];
  while (!rules.isComplete(state)) {
    if (moves.length === MAX_MOVES_PER_STEP) {
      throw new RangeError(`step "${step.id}" is incomplete after ${MAX_MOVES_PER_STEP} moves`);
    }
    const isRandomMove = random.nextInteger(1, 100) <= (player.randomMovePercent ?? 0);
    const move = rules.chooseMove(state, isRandomMove ? 'random' : player.strategy, random);
    state = rules.applyMove(state, move);
    moves.push(move);
    states.push(state);
  }
  return { moves, states };
}

/** Returns the `moves` field of an attempt played on `attemptSeed`. */
export function simulateMoves(
  steps: readonly Step[],
  attemptSeed: number,
  player: SimulatedPlayer,
): unknown[][] {
  return steps.map(
    (step, index) => simulateStep(step, deriveSeed(attemptSeed, index), player).moves,
  );
}
