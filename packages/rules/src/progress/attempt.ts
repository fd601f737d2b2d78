import { z } from 'zod';
import { MAX_STEPS_PER_ACTIVITY } from '../content/index.ts';
import { conceptIdSchema, idSchema } from '../curriculum/index.ts';
import { MAX_SEED } from '../random/index.ts';
import { MAX_MOVES_PER_STEP } from '../steps/index.ts';

const MAX_ACHIEVEMENTS_PER_ATTEMPT = 20;

/** A finished run of an activity, as the device sends it. */
export const attemptSchema = z.strictObject({
  id: z.uuid(),
  activityId: idSchema,
  revision: z.int32().positive(),
  seed: z.int().min(0).max(MAX_SEED),
  /** The moves of each step, in step order. */
  moves: z.array(z.array(z.unknown()).max(MAX_MOVES_PER_STEP)).max(MAX_STEPS_PER_ACTIVITY),
  score: z.int().min(0).max(100),
  /** Like `score`, used only when the server no longer has the scorer of `revision`. */
  achievementIds: z.array(idSchema).max(MAX_ACHIEVEMENTS_PER_ATTEMPT).optional(),
  /** Time spent with the timer running; 0 for an untimed activity. */
  timeUsedMs: z.int32().nonnegative(),
  /** The fixed precision makes string order equal to time order. */
  finishedAt: z.iso.datetime({ precision: 3 }),
  localDate: z.iso.date(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const reviewAnswerSchema = z.strictObject({
  conceptId: conceptIdSchema,
  /** The misconception that the question tests. */
  misconceptionId: idSchema,
  /** The misconception that the chosen wrong option names. */
  shownMisconceptionId: idSchema.nullable(),
  isCorrect: z.boolean(),
});
export type ReviewAnswer = z.infer<typeof reviewAnswerSchema>;

/** A scored attempt or review. A learner's progress is a function of the set of these. */
export const attemptResultSchema = attemptSchema
  .pick({ id: true, activityId: true, score: true, finishedAt: true, localDate: true })
  .extend({
    /** Includes the time bonus. */
    points: z.int().nonnegative(),
    misconceptionIds: z.array(idSchema),
    achievementIds: z.array(idSchema),
    /** Present only in the result of a review. */
    reviewAnswers: z.array(reviewAnswerSchema).optional(),
  });
export type AttemptResult = z.infer<typeof attemptResultSchema>;

type AttemptOrderKey = Pick<Attempt, 'id' | 'finishedAt'>;

/** Orders attempts by device time, then by id. */
export function compareAttempts(left: AttemptOrderKey, right: AttemptOrderKey): number {
  if (left.finishedAt !== right.finishedAt) return left.finishedAt < right.finishedAt ? -1 : 1;
  if (left.id !== right.id) return left.id < right.id ? -1 : 1;
  return 0;
}
