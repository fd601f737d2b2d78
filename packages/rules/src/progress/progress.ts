import { removeDuplicates } from '../collections/index.ts';
import { sumBy } from '../math/index.ts';
import { compareAttempts, type AttemptResult } from './attempt.ts';
import { updateCheckUpProgress, type CheckUpProgress } from './check-up-progress.ts';
import {
  updateMisconceptionProgress,
  type MisconceptionProgress,
} from './misconception-progress.ts';
import { isPassingScore } from './points.ts';

type AttemptSummary = Pick<AttemptResult, 'id' | 'finishedAt' | 'score'>;

export interface ActivityProgress {
  bestScore: number;
  pointsAwarded: number;
  attemptCount: number;
  firstAttempt: AttemptSummary;
  firstFailedAttempt: AttemptSummary | null;
  lastPassedAttempt: AttemptSummary | null;
}

/** The server stores this as JSON, so a change of its shape needs a migration. */
export interface Progress {
  /** Keyed by activity id. Holds attempted activities only. */
  activities: Record<string, ActivityProgress>;
  /** The earliest MAX_ACTIVE_DATES local calendar dates with a finished activity, sorted. */
  activeDates: string[];
  achievementIds: string[];
  misconceptions: MisconceptionProgress;
  checkUps: CheckUpProgress;
}

/** Devices report the dates, so this bounds the size of the stored document. */
export const MAX_ACTIVE_DATES = 366;

export const EMPTY_PROGRESS: Progress = {
  activities: {},
  activeDates: [],
  achievementIds: [],
  misconceptions: {},
  checkUps: { before: null, after: null },
};

/** A learner is stuck on an activity after this many attempts without a pass. */
const STUCK_ATTEMPT_COUNT = 2;

function getEarlierAttempt(
  current: AttemptSummary | null,
  candidate: AttemptSummary,
): AttemptSummary {
  return current && compareAttempts(current, candidate) < 0 ? current : candidate;
}

function getLaterAttempt(
  current: AttemptSummary | null,
  candidate: AttemptSummary,
): AttemptSummary {
  return current && compareAttempts(current, candidate) > 0 ? current : candidate;
}

function updateActivityProgress(
  current: ActivityProgress | undefined,
  result: AttemptResult,
): ActivityProgress {
  const attempt = { id: result.id, finishedAt: result.finishedAt, score: result.score };
  const firstFailed = current?.firstFailedAttempt ?? null;
  const lastPassed = current?.lastPassedAttempt ?? null;
  const isPassed = isPassingScore(result.score);
  return {
    bestScore: Math.max(current?.bestScore ?? 0, result.score),
    pointsAwarded: Math.max(current?.pointsAwarded ?? 0, result.points),
    attemptCount: (current?.attemptCount ?? 0) + 1,
    firstAttempt: getEarlierAttempt(current?.firstAttempt ?? null, attempt),
    firstFailedAttempt: isPassed ? firstFailed : getEarlierAttempt(firstFailed, attempt),
    lastPassedAttempt: isPassed ? getLaterAttempt(lastPassed, attempt) : lastPassed,
  };
}

/** Commutative, so results may arrive in any order. The caller applies each result id once. */
export function applyAttemptResult(progress: Progress, result: AttemptResult): Progress {
  const misconceptions = updateMisconceptionProgress(progress.misconceptions, result);
  const checkUps = updateCheckUpProgress(progress.checkUps, result);
  if (result.reviewAnswers) return { ...progress, misconceptions, checkUps };
  return {
    misconceptions,
    checkUps,
    activities: {
      ...progress.activities,
      [result.activityId]: updateActivityProgress(progress.activities[result.activityId], result),
    },
    activeDates: removeDuplicates([...progress.activeDates, result.localDate])
      .sort()
      .slice(0, MAX_ACTIVE_DATES),
    achievementIds: removeDuplicates([...progress.achievementIds, ...result.achievementIds]).sort(),
  };
}

export function summarizeProgress(results: readonly AttemptResult[]): Progress {
  return results.reduce(applyAttemptResult, EMPTY_PROGRESS);
}

export function getTotalPoints(progress: Progress): number {
  return sumBy(Object.values(progress.activities), (activity) => activity.pointsAwarded);
}

export function isStuck({ attemptCount, bestScore }: ActivityProgress): boolean {
  return attemptCount >= STUCK_ATTEMPT_COUNT && !isPassingScore(bestScore);
}
