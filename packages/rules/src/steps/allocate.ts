import { z } from 'zod';
import { getItemAt } from '../collections/index.ts';
import { centsSchema, idSchema, textSchema } from '../curriculum/index.ts';
import { clamp, sumBy } from '../math/index.ts';
import type { Random } from '../random/index.ts';
import { baseStepSchema, createStepResult, mistakeSchema, type StepRules } from './step-rules.ts';

const bucketSchema = z.strictObject({
  id: idSchema,
  text: textSchema.max(24),
  /** The inclusive range that counts as correct. */
  answer: z.strictObject({ minCents: centsSchema, maxCents: centsSchema }),
  /** In ascending order from 0. The last one whose `fromCents` is reached is shown. */
  consequences: z.array(z.strictObject({ fromCents: centsSchema, text: textSchema })).min(2),
  mistake: mistakeSchema,
});
export type AllocationBucket = z.infer<typeof bucketSchema>;

export const allocateStepSchema = baseStepSchema.extend({
  kind: z.literal('allocate'),
  totalCents: centsSchema.positive(),
  incrementCents: centsSchema.positive(),
  buckets: z.array(bucketSchema).min(2).max(4),
});
export type AllocateStep = z.infer<typeof allocateStepSchema>;

/** `amountsCents` is in the order of the step's buckets. */
const moveSchema = z.strictObject({ amountsCents: z.array(centsSchema).max(4) });
export type AllocateMove = z.infer<typeof moveSchema>;

interface AllocateState extends AllocateMove {
  step: AllocateStep;
}

/** The score is 0 when the distances from the correct ranges add up to this share of the total. */
const ZERO_SCORE_DISTANCE_RATIO = 0.5;

export function getUnallocatedCents({ step, amountsCents }: AllocateState): number {
  return step.totalCents - sumBy(amountsCents, (cents) => cents);
}

export function getConsequence(bucket: AllocationBucket, amountCents: number): string {
  const reached = bucket.consequences.filter(({ fromCents }) => fromCents <= amountCents);
  return getItemAt(reached, -1).text;
}

export function getDistanceCents({ answer }: AllocationBucket, amountCents: number): number {
  return Math.abs(amountCents - clamp(amountCents, answer.minCents, answer.maxCents));
}

function allocateCorrectly(step: AllocateStep): number[] {
  let remainingCents = step.totalCents - sumBy(step.buckets, ({ answer }) => answer.minCents);
  return step.buckets.map(({ answer }) => {
    const extraCents = Math.min(remainingCents, answer.maxCents - answer.minCents);
    remainingCents -= extraCents;
    return answer.minCents + extraCents;
  });
}

function allocateRandomly(step: AllocateStep, random: Random): number[] {
  const incrementCount = step.totalCents / step.incrementCents;
  const cuts = step.buckets.slice(1).map(() => random.nextInteger(0, incrementCount));
  const bounds = [0, ...cuts, incrementCount].sort((left, right) => left - right);
  return step.buckets.map(
    (_, index) => (getItemAt(bounds, index + 1) - getItemAt(bounds, index)) * step.incrementCents,
  );
}

export const allocateRules: StepRules<AllocateStep, AllocateState, AllocateMove> = {
  inputMode: 'draft',
  moveSchema,
  createInitialState: (step) => ({ step, amountsCents: step.buckets.map(() => 0) }),
  isLegalMove: ({ step }, { amountsCents }) =>
    amountsCents.length === step.buckets.length &&
    amountsCents.every((cents) => cents % step.incrementCents === 0) &&
    getUnallocatedCents({ step, amountsCents }) >= 0,
  applyMove: (state, move) => ({ ...state, ...move }),
  isComplete: (state) => getUnallocatedCents(state) === 0,
  getResult(state) {
    const { step, amountsCents } = state;
    const misses = step.buckets
      .map((bucket, index) => ({
        mistake: { ...bucket.mistake, subject: bucket.text },
        distanceCents: getDistanceCents(bucket, getItemAt(amountsCents, index)),
      }))
      .filter((miss) => miss.distanceCents > 0);
    const unallocatedCents = getUnallocatedCents(state);
    const distanceCents = Math.max(
      unallocatedCents,
      sumBy(misses, (miss) => miss.distanceCents),
    );
    const penalty = Math.ceil(
      (100 * distanceCents) / (step.totalCents * ZERO_SCORE_DISTANCE_RATIO),
    );
    // An allocation interrupted by the timeout is no evidence of a misconception.
    const mistakes = unallocatedCents === 0 ? misses.map((miss) => miss.mistake) : [];
    return createStepResult(Math.max(0, 100 - penalty), mistakes);
  },
  chooseMove: ({ step }, strategy, random) => ({
    amountsCents:
      strategy === 'sensible' ? allocateCorrectly(step) : allocateRandomly(step, random),
  }),
  describeTurn: (state) => ({
    texts: state.step.buckets.flatMap((bucket, index) => [
      bucket.text,
      getConsequence(bucket, getItemAt(state.amountsCents, index)),
    ]),
    decisions: getUnallocatedCents(state) > 0 ? ['planning'] : [],
  }),
};
