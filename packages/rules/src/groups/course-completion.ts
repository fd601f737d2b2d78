import { listActivities, type Course } from '../content/index.ts';
import { compareAttempts, isPassingScore, type AttemptResult } from '../progress/index.ts';

/** Returns the local date of the result that completed the course, or null if it is incomplete. */
export function findCourseCompletionDate(
  course: Course,
  results: readonly AttemptResult[],
): string | null {
  const remainingIds = new Set(listActivities(course).map((activity) => activity.id));
  for (const result of [...results].sort(compareAttempts)) {
    if (isPassingScore(result.score)) remainingIds.delete(result.activityId);
    if (remainingIds.size === 0) return result.localDate;
  }
  return null;
}
