import { z } from 'zod';
import { hasDuplicates } from '../../collections/index.ts';
import {
  centsSchema,
  characterIdSchema,
  expressionSchema,
  textSchema,
} from '../../curriculum/index.ts';
import { baseLevelSchema } from '../game-rules.ts';

const debtIdSchema = z.enum(['phone', 'card', 'pay-later', 'quick-loan']);
export type DebtId = z.infer<typeof debtIdSchema>;

const aprSchema = z.int().nonnegative();
const monthNumberSchema = z.int().positive();

const debtSchema = z.strictObject({
  id: debtIdSchema,
  /** The seed picks one balance and one rate. */
  balanceOptionsCents: z.array(centsSchema.positive()).min(1),
  aprOptionsBasisPoints: z.array(aprSchema).min(1),
  /** The minimum payment is this amount each month, or the balance if that is lower. */
  minimumCents: centsSchema.positive(),
  /** `feeCents` is charged once if a balance remains at the end of `monthNumber`. */
  deadline: z
    .strictObject({ monthNumber: monthNumberSchema, feeCents: centsSchema })
    .nullable()
    .default(null),
});
export type DebtDefinition = z.infer<typeof debtSchema>;

const refinanceTermsSchema = z.strictObject({
  aprBasisPoints: aprSchema,
  /** Added to the balance. */
  feeCents: centsSchema,
  minimumCents: centsSchema.positive(),
});
export type RefinanceTerms = z.infer<typeof refinanceTermsSchema>;

const eventSchema = z.strictObject({
  speaker: characterIdSchema,
  expression: expressionSchema,
  text: textSchema.max(110),
  /** Not announced in advance. */
  incomeChangeCents: z.int().default(0),
  /** An essential cost that is announced a month ahead and paid before any debt. */
  bill: z.strictObject({ title: textSchema.max(16), costCents: centsSchema }).optional(),
  rateChange: z.strictObject({ debtId: debtIdSchema, aprBasisPoints: aprSchema }).optional(),
  newCharge: z.strictObject({ debtId: debtIdSchema, amountCents: centsSchema }).optional(),
  /** Offered for the debt with the largest balance. */
  refinance: refinanceTermsSchema.optional(),
});
export type MonthEvent = z.infer<typeof eventSchema>;

export const hydraLevelSchema = baseLevelSchema
  .extend({
    monthCount: z.int().min(1).max(12),
    monthlyIncomeCents: centsSchema.positive(),
    lateFeeCents: centsSchema,
    /** How many times the player can have one month's minimum payment deferred. */
    deferralCount: z.int().nonnegative().default(0),
    debts: z.array(debtSchema).min(1),
    /** For each entry, the seed picks one of the months and one of the events. */
    scheduledEvents: z.array(
      z.strictObject({
        monthNumbers: z.array(monthNumberSchema).min(1),
        events: z.array(eventSchema).min(1),
      }),
    ),
    /** Shuffled into the months that have no scheduled event. */
    otherEvents: z.array(eventSchema),
  })
  .refine((level) => !hasDuplicates(level.debts.map((debt) => debt.id)), {
    message: 'each debt id must be unique',
  })
  .refine((level) => level.scheduledEvents.length + level.otherEvents.length >= level.monthCount, {
    message: 'scheduledEvents and otherEvents must together hold at least monthCount entries',
  })
  .refine(
    ({ scheduledEvents, monthCount }) => {
      const monthNumbers = scheduledEvents.flatMap((entry) => entry.monthNumbers);
      return (
        !hasDuplicates(monthNumbers) &&
        monthNumbers.every((monthNumber) => monthNumber <= monthCount)
      );
    },
    { message: 'monthNumbers must not overlap or exceed monthCount' },
  );
export type HydraLevel = z.infer<typeof hydraLevelSchema>;
