import { getItemById } from '../collections/index.ts';
import { listActivities, type Activity, type Course, type Quest } from '../content/index.ts';
import { isPassingScore } from './points.ts';
import type { Progress } from './progress.ts';

export const ACTIVITY_STATUSES = ['locked', 'available', 'in_progress', 'completed'] as const;
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];

export function isActivityCompleted(progress: Progress, activityId: string): boolean {
  return isPassingScore(progress.activities[activityId]?.bestScore ?? 0);
}

export function countCompletedActivities(
  progress: Progress,
  activities: readonly Activity[],
): number {
  return activities.filter((activity) => isActivityCompleted(progress, activity.id)).length;
}

export function getQuestPercent(progress: Progress, quest: Quest): number {
  return Math.floor(
    (100 * countCompletedActivities(progress, quest.activities)) / quest.activities.length,
  );
}

export function isQuestCompleted(progress: Progress, quest: Quest): boolean {
  return getQuestPercent(progress, quest) === 100;
}

/** A Quest with an attempt stays unlocked when a course update adds an activity before it. */
export function isQuestUnlocked(course: Course, progress: Progress, quest: Quest): boolean {
  return (
    quest.unlockAfterQuestId === null ||
    isQuestCompleted(progress, getItemById(course.quests, quest.unlockAfterQuestId)) ||
    quest.activities.some((activity) => activity.id in progress.activities)
  );
}

export function getActivityStatus(
  course: Course,
  progress: Progress,
  activity: Activity,
  startedActivityIds: readonly string[] = [],
): ActivityStatus {
  if (isActivityCompleted(progress, activity.id)) return 'completed';
  if (activity.id in progress.activities || startedActivityIds.includes(activity.id))
    return 'in_progress';
  const quest = getItemById(course.quests, activity.questId);
  const previousActivity = quest.activities.find(({ order }) => order === activity.order - 1);
  const isAvailable = previousActivity
    ? isActivityCompleted(progress, previousActivity.id)
    : isQuestUnlocked(course, progress, quest);
  return isAvailable ? 'available' : 'locked';
}

/** Returns the first activity that is not completed, or undefined when the course is completed. */
export function findNextActivity(course: Course, progress: Progress): Activity | undefined {
  return listActivities(course).find((activity) => !isActivityCompleted(progress, activity.id));
}
