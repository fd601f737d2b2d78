import { getItemAt } from '../collections/index.ts';
import { clamp } from '../math/index.ts';
import type { BaseLevel, GameRules } from './game-rules.ts';

/** Returns `startState` and every later state of sensible play, ending with the final state. */
export function playSensibly<State, Observation, Move>(
  rules: GameRules<BaseLevel, State, Observation, Move>,
  startState: State,
): State[] {
  const states = [startState];
  let state = startState;
  while (!rules.isFinished(state)) {
    state = rules.applyMove(state, rules.chooseSensibleMove(rules.getObservation(state)));
    states.push(state);
  }
  return states;
}

/**
 * `scoreRange` is wide, so that a few slips still pass. The first 10% of it costs double, so that
 * one bad habit still shows in the score. The segments meet the identity at the pass mark.
 */
function getPenalty(shortfallPercent: number): number {
  if (shortfallPercent <= 10) return 2 * shortfallPercent;
  if (shortfallPercent <= 40) return 20 + Math.round((2 * (shortfallPercent - 10)) / 3);
  return shortfallPercent;
}

/** Compares with sensible play from the same initial state, which removes luck from the score. */
export function scoreGame<State, Observation, Move>(
  rules: GameRules<BaseLevel, State, Observation, Move>,
  level: BaseLevel,
  initialState: State,
  finalState: State,
): number {
  const referenceState = getItemAt(playSensibly(rules, initialState), -1);
  const shortfall = rules.getOutcome(referenceState) - rules.getOutcome(finalState);
  return 100 - getPenalty(clamp(Math.floor((100 * shortfall) / level.scoreRange), 0, 100));
}
