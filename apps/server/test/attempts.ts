import { randomUUID } from 'node:crypto';
import { getItemById } from '@money-quests/rules/collections';
import { listActivities, type Activity, type Course } from '@money-quests/rules/content';
import { scoreRun, type Attempt } from '@money-quests/rules/progress';
import { simulateMoves, type SimulatedPlayer } from '@money-quests/rules/steps';

/** Returns the attempt that a device would send after `player` played `activity`. */
export function simulateAttempt(
  activity: Activity,
  player: SimulatedPlayer = { strategy: 'sensible' },
  seed = 1,
): Attempt {
  const moves = simulateMoves(activity.steps, seed, player);
  const finishedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    activityId: activity.id,
    revision: activity.revision,
    seed,
    moves,
    score: scoreRun(activity.steps, seed, moves).score,
    timeUsedMs: (activity.timeLimitSec ?? 0) * 1000,
    finishedAt,
    localDate: finishedAt.slice(0, 10),
  };
}

/** Returns one sensible attempt for each activity that precedes `activityId` in the course. */
export function simulateAttemptsBefore(course: Course, activityId: string): Attempt[] {
  const activities = listActivities(course);
  const activityIndex = activities.indexOf(getItemById(activities, activityId));
  return activities.slice(0, activityIndex).map((activity) => simulateAttempt(activity));
}
