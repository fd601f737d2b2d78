/* Predicts a learner's final state from what they did. It calls none of the product's code. */
import { isDeepStrictEqual } from 'node:util';

const MAX_POINTS: Record<string, number> = {
  game: 200,
  quiz: 100,
  challenge: 150,
  'added-quiz': 100,
};
const CHALLENGE_LIMIT_MS = 100_000;

export interface ModelAttempt {
  id: string;
  activityId: string;
  score: number;
  timeUsedMs: number;
  finishedAt: string;
  localDate: string;
  hasAchievement: boolean;
}

export interface LearnerState {
  resultIds: string[];
  totalPoints: number;
  activities: Record<string, { attemptCount: number; bestScore: number; pointsAwarded: number }>;
  badgeIds: string[];
}

function includesEqual(items: unknown[], value: unknown): boolean {
  return items.some((item) => isDeepStrictEqual(item, value));
}

function isPassed({ score }: ModelAttempt): boolean {
  return score >= 60;
}

function calculatePoints(attempt: ModelAttempt): number {
  const points = Math.round((MAX_POINTS[attempt.activityId]! * attempt.score) / 100);
  if (attempt.activityId !== 'challenge' || !isPassed(attempt)) return points;
  const unusedMs = CHALLENGE_LIMIT_MS - attempt.timeUsedMs;
  return points + Math.round((points * unusedMs) / CHALLENGE_LIMIT_MS / 10);
}

export class LearnerModel {
  readonly attempts: ModelAttempt[] = [];
  readonly reviewIds: string[] = [];
  /** When the server first received each result, by result id. */
  receiptTimes = new Map<string, string>();
  private readonly avatars: unknown[] = [null];
  private readonly replacedAvatars: unknown[] = [];
  /** Avatars that may win although the learner replaced them. */
  private readonly revivableAvatars: unknown[] = [];

  /** The server dates a future-dated change at each receipt, so a late copy of it may win. */
  recordAvatarChange(previousAvatar: unknown, avatar: unknown, isFutureDated: boolean): void {
    this.replacedAvatars.push(previousAvatar);
    this.avatars.push(avatar);
    if (isFutureDated) this.revivableAvatars.push(avatar);
  }

  /** Devices resend results after a restore, but not avatar changes. */
  recordRestore(receiptTimes: Map<string, string>): void {
    this.receiptTimes = new Map(receiptTimes);
    this.revivableAvatars.push(...this.avatars);
  }

  /** Any of several concurrent changes may win, but not one that the learner saw and replaced. */
  isAllowedAvatar(avatar: unknown): boolean {
    if (includesEqual(this.revivableAvatars, avatar)) return true;
    return this.hasAvatar(avatar) && !includesEqual(this.replacedAvatars, avatar);
  }

  hasAvatar(avatar: unknown): boolean {
    return includesEqual(this.avatars, avatar);
  }

  predictState(): LearnerState {
    const activities: LearnerState['activities'] = {};
    let totalPoints = 0;
    for (const [activityId, attempts] of Map.groupBy(this.attempts, (item) => item.activityId)) {
      const bestScore = Math.max(...attempts.map((attempt) => attempt.score));
      const pointsAwarded = Math.max(...attempts.map(calculatePoints));
      activities[activityId] = { attemptCount: attempts.length, bestScore, pointsAwarded };
      totalPoints += pointsAwarded;
    }
    const resultIds = [...this.attempts.map(({ id }) => id), ...this.reviewIds].sort();
    return { resultIds, totalPoints, activities, badgeIds: this.predictBadgeIds(totalPoints) };
  }

  private predictBadgeIds(totalPoints: number): string[] {
    const { attempts } = this;
    const passedIds = attempts.filter(isPassed).map((attempt) => attempt.activityId);
    const conditions = {
      'quest-1': passedIds.includes('challenge'),
      'quest-2': passedIds.includes('added-quiz'),
      'perfect-quiz': attempts.some(
        (item) => item.activityId.endsWith('quiz') && item.score === 100,
      ),
      'points-250': totalPoints >= 250,
      'three-days': new Set(attempts.map((attempt) => attempt.localDate)).size >= 3,
      achievement: attempts.some((attempt) => attempt.hasAchievement),
      comeback: attempts.some((attempt) => isPassed(attempt) && this.hasEarlierFailure(attempt)),
    };
    return Object.entries(conditions)
      .flatMap(([id, isEarned]) => (isEarned ? id : []))
      .sort();
  }

  private hasEarlierFailure(attempt: ModelAttempt): boolean {
    return this.attempts
      .filter((other) => other.activityId === attempt.activityId && !isPassed(other))
      .some((failure) => this.getOrderKey(failure) < this.getOrderKey(attempt));
  }

  /** The device's time, capped at receipt, then the id. */
  private getOrderKey({ id, finishedAt }: ModelAttempt): string {
    const receivedAt = this.receiptTimes.get(id) ?? finishedAt;
    return (receivedAt < finishedAt ? receivedAt : finishedAt) + id;
  }
}
