import { z } from 'zod';
import { avatarSchema } from '../avatars/index.ts';
import { listEarnedBadgeIds } from '../badges/index.ts';
import { getOrCreate } from '../collections/index.ts';
import { listActivities, type Activity, type Course } from '../content/index.ts';
import { CONCEPT_IDS, conceptIdSchema, type ConceptId } from '../curriculum/index.ts';
import { sumBy } from '../math/index.ts';
import {
  countCompletedActivities,
  getQuestPercent,
  getTotalPoints,
  isStuck,
  listActiveMisconceptionIds,
  type ActivityProgress,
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

interface AttemptedActivity {
  activity: Activity;
  entry: ActivityProgress;
}

function listAttemptedActivities(
  progress: Progress,
  activities: readonly Activity[],
): AttemptedActivity[] {
  return activities
    .map((activity) => ({ activity, entry: progress.activities[activity.id] }))
    .filter((item): item is AttemptedActivity => item.entry !== undefined);
}

function calculateScoreAverages(attempted: readonly AttemptedActivity[]): ScoreAverages | null {
  const bestScore = calculateAverage(attempted.map(({ entry }) => entry.bestScore));
  const firstTryScore = calculateAverage(attempted.map(({ entry }) => entry.firstAttempt.score));
  return bestScore === null || firstTryScore === null ? null : { bestScore, firstTryScore };
}

function calculateConceptMastery(
  attempted: readonly AttemptedActivity[],
): MemberSummary['conceptMastery'] {
  const attemptedByConcept = new Map<ConceptId, AttemptedActivity[]>();
  for (const item of attempted) {
    for (const conceptId of item.activity.concepts)
      getOrCreate(attemptedByConcept, conceptId, () => []).push(item);
  }
  const entries = CONCEPT_IDS.map((conceptId) => [
    conceptId,
    calculateScoreAverages(attemptedByConcept.get(conceptId) ?? []),
  ]);
  return Object.fromEntries(entries) as MemberSummary['conceptMastery'];
}

function findStuckActivity(attempted: readonly AttemptedActivity[]): StuckActivity | null {
  const stuck = attempted.find(({ entry }) => isStuck(entry));
  if (!stuck) return null;
  const { attemptCount, bestScore } = stuck.entry;
  return { activityId: stuck.activity.id, attemptCount, bestScore };
}

export function summarizeMember(course: Course, progress: Progress): MemberSummary {
  const activities = listActivities(course);
  const attempted = listAttemptedActivities(progress, activities);
  const quizzes = attempted.filter(({ activity }) => activity.kind === 'quiz');
  const completedCount = countCompletedActivities(progress, activities);
  return {
    questPercents: course.quests.map((quest) => getQuestPercent(progress, quest)),
    coursePercent: Math.floor((100 * completedCount) / activities.length),
    totalPoints: getTotalPoints(progress),
    quizAverages: calculateScoreAverages(quizzes),
    conceptMastery: calculateConceptMastery(attempted),
    badgeIds: listEarnedBadgeIds(course, progress),
    stuckActivity: findStuckActivity(attempted),
    misconceptionIds: listActiveMisconceptionIds(progress.misconceptions),
    checkUpPair: findCheckUpPair(progress),
  };
}
