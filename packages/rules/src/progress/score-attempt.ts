import { getItemAt, removeDuplicates } from '../collections/index.ts';
import type { Activity } from '../content/index.ts';
import { sumBy } from '../math/index.ts';
import { deriveSeed } from '../random/index.ts';
import { InvalidMovesError, scoreStep, type Step } from '../steps/index.ts';
import type { Attempt, AttemptResult } from './attempt.ts';
import { calculatePoints, isPassingScore } from './points.ts';

export type UnscoredAttempt = Omit<Attempt, 'score' | 'achievementIds'>;
type RunScore = Pick<AttemptResult, 'score' | 'misconceptionIds' | 'achievementIds'>;

/** Throws InvalidMovesError when `moves` cannot have been played on `steps` with `seed`. */
export function scoreRun(
  steps: readonly Step[],
  seed: number,
  moves: readonly unknown[][],
): RunScore {
  if (moves.length !== steps.length) {
    throw new InvalidMovesError(
      `expected moves for ${steps.length} steps, received ${moves.length}`,
    );
  }
  const results = steps.map((step, index) => ({
    weight: step.weight,
    ...scoreStep(step, deriveSeed(seed, index), getItemAt(moves, index)),
  }));
  const totalWeight = sumBy(results, (result) => result.weight);
  const score = Math.round(sumBy(results, (result) => result.score * result.weight) / totalWeight);
  const achievementIds = removeDuplicates(results.flatMap((result) => result.achievementIds));
  return {
    score,
    misconceptionIds: removeDuplicates(results.flatMap((result) => result.misconceptionIds)),
    achievementIds: isPassingScore(score) ? achievementIds : [],
  };
}

function createAttemptResult(
  activity: Activity,
  attempt: UnscoredAttempt,
  runScore: RunScore,
): AttemptResult {
  const { basePoints, timeBonus } = calculatePoints(activity, runScore.score, attempt.timeUsedMs);
  return {
    id: attempt.id,
    activityId: attempt.activityId,
    finishedAt: attempt.finishedAt,
    localDate: attempt.localDate,
    points: basePoints + timeBonus,
    ...runScore,
  };
}

export function replayAttempt(activity: Activity, attempt: UnscoredAttempt): AttemptResult {
  const runScore = scoreRun(activity.steps, attempt.seed, attempt.moves);
  return createAttemptResult(activity, attempt, runScore);
}

/**
 * Replays the attempt. For an earlier revision no scorer exists, so the device's score and
 * achievements are used. The caller defers attempts whose revision is later than the activity's.
 */
export function scoreAttempt(activity: Activity, attempt: Attempt): AttemptResult {
  if (attempt.revision >= activity.revision) return replayAttempt(activity, attempt);
  const { score, achievementIds = [] } = attempt;
  return createAttemptResult(activity, attempt, { score, misconceptionIds: [], achievementIds });
}
