import { findMaxBy, getItemAt } from '../collections/index.ts';
import type { BaseLevel, GameRules } from './game-rules.ts';
import { playSensibly } from './game-scoring.ts';

export interface CostliestDecision<Observation, Move> {
  moveIndex: number;
  observation: Observation;
  playedMove: Move;
  betterMove: Move;
  /** The end of the game after `playedMove`, with sensible play from there on. */
  playedEnding: Observation;
  /** The end of the game after `betterMove`, with sensible play from there on. */
  betterEnding: Observation;
}

interface Debrief<Observation, Move> {
  /** One observation per state, from the initial state to the final one. */
  playedRun: Observation[];
  referenceRun: Observation[];
  /** Null when no move did worse than the sensible move. */
  costliestDecision: CostliestDecision<Observation, Move> | null;
}

export function createDebrief<State, Observation, Move>(
  rules: GameRules<BaseLevel, State, Observation, Move>,
  initialState: State,
  moves: readonly Move[],
): Debrief<Observation, Move> {
  const states = [initialState];
  for (const move of moves) states.push(rules.applyMove(getItemAt(states, -1), move));
  const playedRun = states.map((state) => rules.getObservation(state));
  const referenceRun = playSensibly(rules, initialState).map((state) =>
    rules.getObservation(state),
  );

  const endings = states.map((state) => getItemAt(playSensibly(rules, state), -1));
  const outcomes = endings.map((ending) => rules.getOutcome(ending));
  const getRegret = (index: number): number =>
    getItemAt(outcomes, index) - getItemAt(outcomes, index + 1);
  const moveIndex = findMaxBy([...moves.keys()], getRegret);
  if (getRegret(moveIndex) <= 0) return { playedRun, referenceRun, costliestDecision: null };

  const observation = getItemAt(playedRun, moveIndex);
  return {
    playedRun,
    referenceRun,
    costliestDecision: {
      moveIndex,
      observation,
      playedMove: getItemAt(moves, moveIndex),
      betterMove: rules.chooseSensibleMove(observation),
      playedEnding: rules.getObservation(getItemAt(endings, moveIndex + 1)),
      betterEnding: rules.getObservation(getItemAt(endings, moveIndex)),
    },
  };
}
