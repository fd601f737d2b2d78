import { z } from 'zod';
import { removeDuplicates } from '../collections/index.ts';
import {
  attemptSchema,
  reviewAnswerSchema,
  type AttemptResult,
  type ReviewAnswer,
} from './attempt.ts';

/** These stand in the `activityId` of a review's result, so no activity may use them. */
export const REVIEW_KINDS = ['practice', 'check-up-before', 'check-up-after'] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

const MAX_REVIEW_ANSWERS = 30;

/**
 * A finished practice round or check-up. A check-up without answers was skipped. A review earns
 * nothing, so the server stores the device's scoring and needs no question bank.
 */
export const reviewSchema = attemptSchema
  .pick({ id: true, finishedAt: true, localDate: true })
  .extend({
    kind: z.enum(REVIEW_KINDS),
    answers: z.array(reviewAnswerSchema).max(MAX_REVIEW_ANSWERS),
  });
export type Review = z.infer<typeof reviewSchema>;

function listShownMisconceptionIds(answers: readonly ReviewAnswer[]): string[] {
  const ids = answers
    .filter((answer) => !answer.isCorrect)
    .flatMap(({ misconceptionId, shownMisconceptionId }) => [
      misconceptionId,
      shownMisconceptionId ?? misconceptionId,
    ]);
  return removeDuplicates(ids);
}

/** A review joins the same set of results as attempts, and so shares their storage and merging. */
export function convertReviewToResult({ kind, answers, ...identity }: Review): AttemptResult {
  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  return {
    ...identity,
    activityId: kind,
    score: answers.length === 0 ? 0 : Math.round((100 * correctCount) / answers.length),
    points: 0,
    // Practice aimed at check-up mistakes would be feedback before the second check-up.
    misconceptionIds: kind === 'practice' ? listShownMisconceptionIds(answers) : [],
    achievementIds: [],
    reviewAnswers: answers,
  };
}
