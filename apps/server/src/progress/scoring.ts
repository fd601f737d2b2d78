import { ApiError } from '@money-quests/api';
import { findActivity, type Activity, type Course } from '@money-quests/rules/content';
import {
  convertReviewToResult,
  scoreAttempt,
  type Attempt,
  type AttemptResult,
  type Review,
} from '@money-quests/rules/progress';
import { InvalidMovesError } from '@money-quests/rules/steps';
import { min } from 'date-fns/min';

export function requireActivity(course: Course, activityId: string): Activity {
  const activity = findActivity(course, activityId);
  if (!activity) throw new ApiError('unknown_activity', `course has no activity "${activityId}"`);
  return activity;
}

function isKnownAchievement({ badges }: Course, achievementId: string): boolean {
  return badges.some(
    ({ rule }) => rule.type === 'achievement' && rule.achievementId === achievementId,
  );
}

/** Replays `attempt`, with its `finishedAt` capped at `receivedAt`. */
export function scoreReceivedAttempt(
  course: Course,
  attempt: Attempt,
  receivedAt: Date,
): AttemptResult {
  const activity = requireActivity(course, attempt.activityId);
  if (attempt.revision > activity.revision) {
    throw new ApiError(
      'newer_revision',
      `revision ${attempt.revision} is later than the server's revision ${activity.revision}`,
    );
  }
  const finishedAt = min([attempt.finishedAt, receivedAt]).toISOString();
  // Dropping unknown ids bounds the size of the learner's progress document.
  const achievementIds = attempt.achievementIds?.filter((id) => isKnownAchievement(course, id));
  try {
    return scoreAttempt(activity, { ...attempt, finishedAt, achievementIds });
  } catch (error) {
    if (error instanceof InvalidMovesError) throw new ApiError('invalid_attempt', error.message);
    throw error;
  }
}

/** Refusing unknown misconception ids bounds the size of the learner's progress document. */
export function convertReceivedReview(
  course: Course,
  review: Review,
  receivedAt: Date,
): AttemptResult {
  const unknownId = review.answers
    .flatMap((answer) => [answer.misconceptionId, answer.shownMisconceptionId])
    .find((id) => id !== null && !course.misconceptions.some((known) => known.id === id));
  if (unknownId)
    throw new ApiError('unknown_activity', `course has no misconception "${unknownId}"`);
  return convertReviewToResult({
    ...review,
    finishedAt: min([review.finishedAt, receivedAt]).toISOString(),
  });
}
