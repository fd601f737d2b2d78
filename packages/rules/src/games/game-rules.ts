import { z } from 'zod';
import type { TurnDescription } from '../steps/step-rules.ts';

export const baseLevelSchema = z.strictObject({
  number: z.int().min(1).max(3),
  /** An outcome this far below the sensible strategy's outcome scores 0. */
  scoreRange: z.int().positive(),
});
export type BaseLevel = z.infer<typeof baseLevelSchema>;

/**
 * A game is a pure, integer, seeded reducer. `Observation` is the part of `State` that the player
 * may see. Boards and strategies receive nothing else, so neither can use hidden information.
 */
export interface GameRules<Level extends BaseLevel, State, Observation, Move> {
  levelSchema: z.ZodType<Level>;
  /** Draws every random value, so that a rewind replays under the same luck. */
  createInitialState(level: Level, seed: number): State;
  /** Moves are JSON values without `undefined` fields. The list is empty when the game is over. */
  listLegalMoves(state: State): Move[];
  applyMove(state: State, move: Move): State;
  isFinished(state: State): boolean;
  getObservation(state: State): Observation;
  /** Rates a finished game as an integer. Higher is better. */
  getOutcome(finalState: State): number;
  listMisconceptionIds(finalState: State): string[];
  /** Badge rules refer to these ids. They count only in a passed attempt. */
  listAchievementIds(finalState: State): string[];
  /** The reference for scoring. It must recover from any state that a player can reach. */
  chooseSensibleMove(observation: Observation): Move;
  chooseIdleMove(observation: Observation): Move;
  chooseBadHabitMove(observation: Observation): Move;
  describeTurn(observation: Observation): TurnDescription;
}

export type UnknownGameRules = GameRules<BaseLevel, unknown, unknown, unknown>;
