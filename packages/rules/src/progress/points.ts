import type { Activity } from '../content/index.ts';

export const PASSING_SCORE = 60;

interface Points {
  basePoints: number;
  timeBonus: number;
}

export function isPassingScore(score: number): boolean {
  return score >= PASSING_SCORE;
}

/** The time bonus is up to a tenth of the base points, in proportion to the unused time. */
export function calculatePoints(
  activity: Pick<Activity, 'maxPoints' | 'timeLimitSec'>,
  score: number,
  timeUsedMs: number,
): Points {
  const basePoints = Math.round((activity.maxPoints * score) / 100);
  if (activity.timeLimitSec === null || !isPassingScore(score)) return { basePoints, timeBonus: 0 };
  const limitMs = activity.timeLimitSec * 1000;
  const unusedMs = Math.max(0, limitMs - timeUsedMs);
  return { basePoints, timeBonus: Math.round((basePoints * unusedMs) / (10 * limitMs)) };
}
