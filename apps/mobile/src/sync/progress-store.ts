import { listEarnedBadges, type EarnedBadge } from '@money-quests/rules/badges';
import { getItemById } from '@money-quests/rules/collections';
import { listActivities, type Course } from '@money-quests/rules/content';
import {
  convertReviewToResult,
  getTotalPoints,
  replayAttempt,
  summarizeProgress,
  type AttemptResult,
  type Progress,
  type Review,
  type UnscoredAttempt,
} from '@money-quests/rules/progress';
import { insertRecordedResult, listResults } from '@/storage/attempt-results';
import type { Database } from '@/storage/database';
import { deleteRun, findRun, upsertRun } from '@/storage/saved-runs';
import { insertStartedActivity, listStartedActivityIds } from '@/storage/started-activities';
import type { SyncEngine } from './sync-engine';

export interface LearnerProgress {
  results: AttemptResult[];
  progress: Progress;
  startedActivityIds: string[];
  totalPoints: number;
  /** Excludes the Saver badge, which the budget derives from its own data. */
  earnedBadges: EarnedBadge[];
}

export interface ProgressStore {
  loadProgress(): Promise<LearnerProgress>;
  /** Resolves to null when no run is saved. An earlier app version may have saved the value. */
  loadRun(runKey: string): Promise<unknown>;
  saveRun(runKey: string, run: unknown): Promise<void>;
  deleteRun(runKey: string): Promise<void>;
  markActivityStarted(activityId: string): Promise<void>;
  /** Scores `attempt`. One transaction stores the result, queues it and deletes the saved run. */
  recordAttempt(attempt: UnscoredAttempt): Promise<AttemptResult>;
  /** Like recordAttempt. The key of a review's run is its kind. */
  recordReview(review: Review): Promise<void>;
}

interface ProgressStoreOptions {
  accountId: string;
  course: Course;
  database: Database;
  syncEngine: SyncEngine;
}

export function createProgressStore({
  accountId,
  course,
  database,
  syncEngine,
}: ProgressStoreOptions): ProgressStore {
  return {
    async loadProgress() {
      const results = await listResults(database, accountId);
      const progress = summarizeProgress(results);
      return {
        results,
        progress,
        startedActivityIds: await listStartedActivityIds(database, accountId),
        totalPoints: getTotalPoints(progress),
        earnedBadges: listEarnedBadges(course, results),
      };
    },
    loadRun: (runKey) => findRun(database, accountId, runKey),
    saveRun: (runKey, run) => upsertRun(database, accountId, runKey, run),
    deleteRun: (runKey) => deleteRun(database, accountId, runKey),
    async markActivityStarted(activityId) {
      const startedActivityIds = await listStartedActivityIds(database, accountId);
      if (startedActivityIds.includes(activityId)) return;
      await syncEngine.enqueueWrite('activityStart', { activityId }, (transaction) =>
        insertStartedActivity(transaction, accountId, activityId),
      );
    },
    async recordAttempt(attempt) {
      const activity = getItemById(listActivities(course), attempt.activityId);
      const result = replayAttempt(activity, attempt);
      const payload = { ...attempt, score: result.score, achievementIds: result.achievementIds };
      await syncEngine.enqueueWrite('attempt', payload, async (transaction) => {
        await insertRecordedResult(transaction, accountId, result, { entity: 'attempt', payload });
        await deleteRun(transaction, accountId, attempt.activityId);
      });
      return result;
    },
    recordReview: (review) =>
      syncEngine.enqueueWrite('review', review, async (transaction) => {
        const source = { entity: 'review', payload: review } as const;
        await insertRecordedResult(transaction, accountId, convertReviewToResult(review), source);
        await deleteRun(transaction, accountId, review.kind);
      }),
  };
}
