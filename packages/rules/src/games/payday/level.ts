import { z } from 'zod';
import { centsSchema, characterIdSchema, idSchema, textSchema } from '../../curriculum/index.ts';
import { baseLevelSchema } from '../game-rules.ts';

export const WEEK_COUNT = 4;
export const MAX_MOOD = 10;

const EVENT_ICONS = [
  'bus',
  'food',
  'phone',
  'home',
  'school',
  'health',
  'repair',
  'shoes',
  'film',
  'music',
  'game',
  'sport',
  'snack',
  'clothes',
  'gift',
  'beach',
] as const;
export type EventIcon = (typeof EVENT_ICONS)[number];

const eventSchema = z.strictObject({
  id: idSchema,
  title: textSchema.max(24),
  text: textSchema.max(110),
  speaker: characterIdSchema,
  icon: z.enum(EVENT_ICONS),
  costCents: centsSchema,
  moodChange: z.int().default(0),
  /** A cheaper way to cover the same event. */
  swap: z
    .strictObject({ title: textSchema.max(24), costCents: centsSchema, moodChange: z.int() })
    .optional(),
});
export type EventDefinition = z.infer<typeof eventSchema>;

export const paydayLevelSchema = baseLevelSchema
  .extend({
    initialMood: z.int().min(0).max(MAX_MOOD),
    /** With one option the player has no shift decision. */
    shiftOptions: z
      .array(
        z.strictObject({
          shiftCount: z.int().positive(),
          payCents: centsSchema,
          moodChange: z.int(),
        }),
      )
      .min(1)
      .max(3),
    splitIncrementCents: centsSchema.positive(),
    needsPerWeek: z.int().positive(),
    wantsPerWeek: z.int().positive(),
    needs: z.array(eventSchema),
    wants: z.array(eventSchema),
    /** Needs whose cost is hidden until after the split. At most one is dealt per week. */
    surprises: z.array(eventSchema).default([]),
    /** A need due in the last week and visible from the first. */
    monthlyBill: eventSchema.optional(),
  })
  .refine((level) => level.needs.length >= level.needsPerWeek * WEEK_COUNT, {
    message: `needs must hold needsPerWeek events for each of ${WEEK_COUNT} weeks`,
  })
  .refine((level) => level.wants.length >= level.wantsPerWeek * WEEK_COUNT, {
    message: `wants must hold wantsPerWeek events for each of ${WEEK_COUNT} weeks`,
  })
  .refine(
    (level) =>
      level.shiftOptions.every(({ payCents }) => payCents % level.splitIncrementCents === 0),
    {
      message: 'each payCents must be a multiple of splitIncrementCents',
    },
  );
export type PaydayLevel = z.infer<typeof paydayLevelSchema>;
