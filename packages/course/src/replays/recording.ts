import type { Activity } from '@money-quests/rules/content';
import { attemptSchema, calculatePoints, scoreRun } from '@money-quests/rules/progress';
import { InvalidMovesError, simulateMoves } from '@money-quests/rules/steps';
import { z } from 'zod';

/** One run is recorded for each share of random moves. Runs of a game are long, so it has fewer. */
const RANDOM_MOVE_PERCENTS = {
  withGame: [0, 20, 40, 70],
  withoutGame: [0, 20, 40, 70, 100, 100, 100, 100],
};

/** Not 0, so that a changed time limit changes the time bonus. */
const TIME_USED_MS = 200_000;

const runSchema = attemptSchema
  .pick({ seed: true, moves: true, score: true })
  .extend({ points: z.int() });
type RecordedRun = z.infer<typeof runSchema>;

export const recordingSchema = z.strictObject({ revision: z.int(), runs: z.array(runSchema) });
export type Recording = z.infer<typeof recordingSchema>;

function scoreMoves(activity: Activity, seed: number, moves: unknown[][]): RecordedRun {
  const { score } = scoreRun(activity.steps, seed, moves);
  const { basePoints, timeBonus } = calculatePoints(activity, score, TIME_USED_MS);
  return { seed, score, points: basePoints + timeBonus, moves };
}

export function createRecording(activity: Activity): Recording {
  const hasGame = activity.steps.some((step) => step.kind === 'game');
  const runs = RANDOM_MOVE_PERCENTS[hasGame ? 'withGame' : 'withoutGame'].map(
    (randomMovePercent, seed) =>
      scoreMoves(
        activity,
        seed,
        simulateMoves(activity.steps, seed, { strategy: 'sensible', randomMovePercent }),
      ),
  );
  return { revision: activity.revision, runs };
}

/** Describes each recorded run that `activity` no longer scores as recorded. */
export function listScoringChanges(activity: Activity, recording: Recording): string[] {
  return recording.runs.flatMap((expected) => {
    try {
      const { seed, score, points } = scoreMoves(activity, expected.seed, expected.moves);
      if (score === expected.score && points === expected.points) return [];
      return `seed ${seed}: score ${score} and points ${points}; recorded ${expected.score} and ${expected.points}`;
    } catch (error) {
      if (!(error instanceof InvalidMovesError)) throw error;
      return `seed ${expected.seed}: ${error.message}`;
    }
  });
}
