import { z } from 'zod';
import { centsSchema, characterIdSchema, idSchema, textSchema } from '../../curriculum/index.ts';
import { baseLevelSchema } from '../game-rules.ts';

/** The saving rule can be set only at the start of a period. */
export const MONTHS_PER_PERIOD = 4;
const PERIOD_COUNT = 3;
export const MONTH_COUNT = MONTHS_PER_PERIOD * PERIOD_COUNT;
const GOAL_COUNT = 3;

const GOAL_ICONS = [
  'ticket',
  'gift',
  'shoes',
  'tent',
  'bike',
  'guitar',
  'laptop',
  'course',
] as const;
export type GoalIcon = (typeof GOAL_ICONS)[number];

const goalSchema = z.strictObject({
  title: textSchema.max(10),
  icon: z.enum(GOAL_ICONS),
  costCents: centsSchema.positive(),
  /** The goal is bought at the end of this month if the easy balance covers it. */
  dueMonthIndex: z.int().nonnegative().lt(MONTH_COUNT),
  smileCount: z.int().positive(),
  /** What Future Me says when the goal falls due. */
  metText: textSchema.max(110),
  missedText: textSchema.max(110),
});
export type GoalDefinition = z.infer<typeof goalSchema>;

const eventSchema = z.strictObject({
  id: idSchema,
  /** A `windfall` is income. Paying for a `treat` adds `smileCount`; skipping a `repair` subtracts it. */
  kind: z.enum(['windfall', 'treat', 'repair']),
  title: textSchema.max(24),
  speaker: characterIdSchema,
  text: textSchema.max(100),
  amountCents: centsSchema.positive(),
  smileCount: z.int().nonnegative().default(0),
});
export type FutureMeEvent = z.infer<typeof eventSchema>;

const planChangeSchema = z.strictObject({
  speaker: characterIdSchema,
  text: textSchema.max(100),
  /** Added to the pay of each remaining month. */
  payChangeCents: z.int().multipleOf(1000).default(0),
  /** Added to the cost of the last goal. */
  costChangeCents: z.int().default(0),
});
export type PlanChange = z.infer<typeof planChangeSchema>;

export const futureMeLevelSchema = baseLevelSchema
  .extend({
    /** The periods are shuffled, and so are the months within each period. */
    payCentsByPeriod: z
      .array(z.array(centsSchema.multipleOf(1000)).length(MONTHS_PER_PERIOD))
      .length(PERIOD_COUNT),
    /** One goal is dealt from each list. The lists are in ascending order of `dueMonthIndex`. */
    goalOptions: z
      .array(z.array(goalSchema).min(1))
      .length(GOAL_COUNT)
      .refine(
        (lists) => lists.at(-1)?.every((goal) => goal.dueMonthIndex === MONTH_COUNT - 1),
        `each goal in the last list must have dueMonthIndex ${MONTH_COUNT - 1}`,
      ),
    easyAprBasisPoints: z.int().nonnegative(),
    /** Null in a level without the locked account. */
    lockedAprBasisPoints: z.int().nonnegative().nullable(),
    /** Half of the easy balance above this amount is lost each month. Null disables the loss. */
    leakThresholdCents: centsSchema.nullable(),
    /** The surplus per goal that the board recommends and the sensible strategy plans for. */
    bufferCents: centsSchema.default(0),
    eventMonthIndexes: z.array(z.int().nonnegative().lt(MONTH_COUNT)),
    events: z.array(eventSchema),
    /** One is revealed at the start of each period after the first. */
    planChanges: z.array(planChangeSchema).default([]),
  })
  .refine((level) => level.events.length >= level.eventMonthIndexes.length, {
    message: 'events must hold one event for each of eventMonthIndexes',
  });
export type FutureMeLevel = z.infer<typeof futureMeLevelSchema>;
