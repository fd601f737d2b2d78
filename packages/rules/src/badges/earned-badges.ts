import { listActivities, type Course } from '../content/index.ts';
import {
  applyAttemptResult,
  compareAttempts,
  countCompletedActivities,
  EMPTY_PROGRESS,
  getTotalPoints,
  isActivityCompleted,
  type ActivityProgress,
  type AttemptResult,
  type Progress,
} from '../progress/index.ts';
import type { BadgeRule } from './badge-schema.ts';

export interface EarnedBadge {
  badgeId: string;
  /** The learner's local calendar date, as YYYY-MM-DD. */
  earnedOn: string;
}

function hasPassedAfterFailing({
  firstFailedAttempt,
  lastPassedAttempt,
}: ActivityProgress): boolean {
  if (firstFailedAttempt === null || lastPassedAttempt === null) return false;
  return compareAttempts(firstFailedAttempt, lastPassedAttempt) < 0;
}

function isRuleSatisfied(course: Course, progress: Progress, rule: BadgeRule): boolean {
  switch (rule.type) {
    case 'questCompleted': {
      // The closing challenge unlocks only after the other activities. Testing it alone keeps the
      // badge when a course update inserts an activity into a completed Quest.
      const closingChallenge = course.quests
        .find(({ id }) => id === rule.questId)
        ?.activities.at(-1);
      return closingChallenge !== undefined && isActivityCompleted(progress, closingChallenge.id);
    }
    case 'activitiesCompleted':
      return countCompletedActivities(progress, listActivities(course)) >= rule.count;
    case 'perfectScores': {
      const perfectActivities = listActivities(course)
        .filter(
          (activity) => rule.activityKind === undefined || activity.kind === rule.activityKind,
        )
        .filter((activity) => progress.activities[activity.id]?.bestScore === 100);
      return perfectActivities.length >= rule.count;
    }
    case 'totalPoints':
      return getTotalPoints(progress) >= rule.count;
    case 'activeDays':
      return progress.activeDates.length >= rule.count;
    case 'achievement':
      return progress.achievementIds.includes(rule.achievementId);
    case 'passedAfterFailing':
      return Object.values(progress.activities).some(hasPassedAfterFailing);
    case 'savingsEntries':
      // Progress is shared with the server and holds no budget data. The budget evaluates this rule.
      return false;
  }
}

export function listEarnedBadgeIds(course: Course, progress: Progress): string[] {
  return course.badges
    .filter((badge) => isRuleSatisfied(course, progress, badge.rule))
    .map((badge) => badge.id);
}

/** Dates each badge by the first attempt, in device time order, that satisfied its rule. */
export function listEarnedBadges(course: Course, results: readonly AttemptResult[]): EarnedBadge[] {
  const earnedBadges: EarnedBadge[] = [];
  const lockedBadges = new Set(course.badges);
  let progress = EMPTY_PROGRESS;
  for (const result of [...results].sort(compareAttempts)) {
    progress = applyAttemptResult(progress, result);
    for (const badge of lockedBadges) {
      if (!isRuleSatisfied(course, progress, badge.rule)) continue;
      earnedBadges.push({ badgeId: badge.id, earnedOn: result.localDate });
      lockedBadges.delete(badge);
    }
  }
  return earnedBadges;
}
