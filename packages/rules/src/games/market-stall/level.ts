import { z } from 'zod';
import { centsSchema, characterIdSchema, idSchema, textSchema } from '../../curriculum/index.ts';
import { baseLevelSchema } from '../game-rules.ts';

const WEATHER_IDS = ['rain', 'cloud', 'sun', 'festival'] as const;
export type WeatherId = (typeof WEATHER_IDS)[number];

/** The number of days in the cash forecast, including the current day. */
export const FORECAST_DAY_COUNT = 5;

const orderSchema = z.strictObject({
  id: idSchema,
  customer: characterIdSchema,
  text: textSchema.max(110),
  /** Multiples of 200, so that half an order is a whole number of dollars. */
  costCents: centsSchema.multipleOf(200),
  paymentCents: centsSchema.multipleOf(200),
  termDays: z.int().positive().lt(FORECAST_DAY_COUNT),
  /** A `late` customer pays only when chased. A `never` customer does not pay even then. */
  reliability: z.enum(['punctual', 'late', 'never']),
});
export type OrderDefinition = z.infer<typeof orderSchema>;

const billSchema = z.strictObject({
  id: idSchema,
  title: textSchema.max(16),
  payee: characterIdSchema,
  dueDayIndex: z.int().positive(),
  /**
   * The amount is the reference trading profit since the previous bill plus `offsetCents`, which
   * keeps cash equally scarce on every seed.
   */
  offsetCents: z.int(),
});

export const marketStallLevelSchema = baseLevelSchema
  .extend({
    initialCashCents: centsSchema,
    /** One entry per day. All but the first and the last are shuffled. */
    weatherByDay: z.array(z.enum(WEATHER_IDS)).min(3),
    /** One entry per day, shuffled like `weatherByDay`. */
    cratePricesCents: z.array(centsSchema.positive()),
    /** In ascending order of `dueDayIndex`. */
    bills: z.array(billSchema).min(1),
    /** Credit orders, one per day from the first day. All but the first are shuffled. */
    orders: z.array(orderSchema).default([]),
    /** Enables the `chase` and `reschedule` moves. */
    hasErrands: z.boolean().default(false),
  })
  .refine((level) => level.cratePricesCents.length === level.weatherByDay.length, {
    message: 'cratePricesCents and weatherByDay must have the same length',
  })
  .refine((level) => level.orders.length < level.weatherByDay.length, {
    message: 'orders must be shorter than weatherByDay',
  })
  .refine((level) => level.bills.every((bill) => bill.dueDayIndex < level.weatherByDay.length), {
    message: 'each dueDayIndex must be an index of weatherByDay',
  });
export type MarketStallLevel = z.infer<typeof marketStallLevelSchema>;
