import { z } from 'zod';
import { listActivities, type Course } from '../content/index.ts';
import { ACTIVITY_STATUSES, getActivityStatus, type Progress } from '../progress/index.ts';

/** The scores are null when the activity has no finished attempt. */
export const activityReportSchema = z.object({
  activityId: z.string(),
  status: z.enum(ACTIVITY_STATUSES),
  bestScore: z.int().nullable(),
  firstTryScore: z.int().nullable(),
  attemptCount: z.int(),
});
export type ActivityReport = z.infer<typeof activityReportSchema>;

/** Returns one report per activity, in course order. */
export function listActivityReports(
  course: Course,
  progress: Progress,
  startedActivityIds: readonly string[],
): ActivityReport[] {
  return listActivities(course).map((activity) => {
    const entry = progress.activities[activity.id];
    return {
      activityId: activity.id,
      status: getActivityStatus(course, progress, activity, startedActivityIds),
      bestScore: entry?.bestScore ?? null,
      firstTryScore: entry?.firstAttempt.score ?? null,
      attemptCount: entry?.attemptCount ?? 0,
    };
  });
}
