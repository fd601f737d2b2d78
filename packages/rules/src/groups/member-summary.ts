import { z } from 'zod';
import { avatarSchema } from '../avatars/index.ts';
import { listEarnedBadgeIds } from '../badges/index.ts';
import { listActivities, type Activity, type Course } from '../content/index.ts';
import { CONCEPT_IDS, conceptIdSchema } from '../curriculum/index.ts';
import { sumBy } from '../math/index.ts';
import {
  countCompletedActivities,
  getQuestPercent,
  getTotalPoints,
  isStuck,
  listActiveMisconceptionIds,
  type Progress,
} from '../progress/index.ts';
import { checkUpPairSchema, findCheckUpPair } from './check-up-report.ts';

const scoreAveragesSchema = z.object({ bestScore: z.int(), firstTryScore: z.int() });
export type ScoreAverages = z.infer<typeof scoreAveragesSchema>;

const stuckActivitySchema = z.object({
  activityId: z.string(),
  attemptCount: z.int(),
  bestScore: z.int(),
});
export type StuckActivity = z.infer<typeof stuckActivitySchema>;

/** Averages cover attempted activities only, and are null when there are none. */
const memberSummarySchema = z.object({
  /** In Quest order. */
  questPercents: z.array(z.int()),
  coursePercent: z.int(),
  totalPoints: z.int(),
  quizAverages: scoreAveragesSchema.nullable(),
  conceptMastery: z.record(conceptIdSchema, scoreAveragesSchema.nullable()),
  badgeIds: z.array(z.string()),
  stuckActivity: stuckActivitySchema.nullable(),
  /** Shown and not yet cleared in practice. */
  misconceptionIds: z.array(z.string()),
  checkUpPair: checkUpPairSchema.nullable(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

/** One row of the group dashboard. */
export const groupMemberSchema = memberSummarySchema.extend({
  id: z.uuid(),
  nickname: z.string(),
  avatar: avatarSchema.nullable(),
  joinedAt: z.iso.datetime(),
  lastActiveAt: z.iso.datetime(),
});
export type GroupMember = z.infer<typeof groupMemberSchema>;

/** Returns the mean rounded to an integer, or null when `values` is empty. */
export function calculateAverage(values: readonly number[]): number | null {
  return values.length === 0 ? null : Math.round(sumBy(values, (value) => value) / values.length);
}

function calculateScoreAverages(
  progress: Progress,
  activities: readonly Activity[],
): ScoreAverages | null {
  const attempted = activities
    .map((activity) => progress.activities[activity.id])
    .filter((entry) => entry !== undefined);
  const bestScore = calculateAverage(attempted.map((entry) => entry.bestScore));
  const firstTryScore = calculateAverage(attempted.map((entry) => entry.firstAttempt.score));
  return bestScore === null || firstTryScore === null ? null : { bestScore, firstTryScore };
}

function calculateConceptMastery(
  progress: Progress,
  activities: readonly Activity[],
): MemberSummary['conceptMastery'] {
  const entries = CONCEPT_IDS.map((conceptId) => {
    const conceptActivities = activities.filter(({ concepts }) => concepts.includes(conceptId));
    return [conceptId, calculateScoreAverages(progress, conceptActivities)];
  });
  return Object.fromEntries(entries) as MemberSummary['conceptMastery'];
}

function findStuckActivity(
  progress: Progress,
  activities: readonly Activity[],
): StuckActivity | null {
  for (const { id: activityId } of activities) {
    const entry = progress.activities[activityId];
    if (entry && isStuck(entry)) {
      return { activityId, attemptCount: entry.attemptCount, bestScore: entry.bestScore };
    }
  }
  return null;
}

export function summarizeMember(course: Course, progress: Progress): MemberSummary {
  const activities = listActivities(course);
  const quizzes = activities.filter((activity) => activity.kind === 'quiz');
  const completedCount = countCompletedActivities(progress, activities);
  return {
    questPercents: course.quests.map((quest) => getQuestPercent(progress, quest)),
    coursePercent: Math.floor((100 * completedCount) / activities.length),
    totalPoints: getTotalPoints(progress),
    quizAverages: calculateScoreAverages(progress, quizzes),
    conceptMastery: calculateConceptMastery(progress, activities),
    badgeIds: listEarnedBadgeIds(course, progress),
    stuckActivity: findStuckActivity(progress, activities),
    misconceptionIds: listActiveMisconceptionIds(progress.misconceptions),
    checkUpPair: findCheckUpPair(progress),
  };
}
