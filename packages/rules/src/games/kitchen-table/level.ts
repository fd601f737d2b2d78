import { z } from 'zod';
import { centsSchema, idSchema, textSchema } from '../../curriculum/index.ts';
import { baseLevelSchema } from '../game-rules.ts';

export const MAX_TRUST = 5;

export const RELATIVE_IDS = ['nana', 'pip', 'kofi'] as const;
export type RelativeId = (typeof RELATIVE_IDS)[number];

const feelingSchema = z.enum(['puzzled', 'ashamed', 'scared']);
export type Feeling = z.infer<typeof feelingSchema>;

export const APPROACHES = ['ask', 'share', 'comfort', 'blame'] as const;
export type Approach = (typeof APPROACHES)[number];

const ideaSchema = z.strictObject({
  title: textSchema.max(22),
  savingCents: centsSchema.positive(),
  trustCost: z.int().min(0).max(MAX_TRUST).default(0),
  /** Above 0 the idea is a loan: `savingCents` plus this fee is added to the next round's gap. */
  feeBasisPoints: z.int().nonnegative().default(0),
  /** Work that the player commits to. `dueText` is shown when it falls due. */
  commitment: z
    .strictObject({ afternoonCount: z.int().positive(), dueText: textSchema.max(110) })
    .optional(),
});
export type IdeaDefinition = z.infer<typeof ideaSchema>;

const worrySchema = z.strictObject({
  id: idSchema,
  relativeId: z.enum(RELATIVE_IDS),
  /** A deep worry follows the relative's first worry of the round and requires trust. */
  isDeep: z.boolean().default(false),
  feeling: feelingSchema,
  /** Body language from which the player can infer `feeling`. */
  cueText: textSchema.max(90),
  /** What the player says for each approach. The approach that suits `feeling` succeeds. */
  openingLines: z.record(z.enum(APPROACHES), textSchema.max(44)),
  text: textSchema.max(150),
  idea: ideaSchema.optional(),
  /** Money that the relative asks the player for on revealing the worry. */
  requestCents: centsSchema.default(0),
});
export type Worry = z.infer<typeof worrySchema>;

export const kitchenTableLevelSchema = baseLevelSchema
  .extend({
    initialTrust: z.int().min(0).max(MAX_TRUST),
    /** The player's initial savings, all of which are reserved for their own goal. */
    goalCents: centsSchema.positive(),
    incomePerRoundCents: centsSchema,
    /** Each list of options yields one value per round, chosen by the seed. */
    freeAfternoonOptions: z.array(z.int().nonnegative()).min(1).default([0]),
    shiftPayOptionsCents: z.array(centsSchema).min(1).default([0]),
    rounds: z
      .array(
        z.strictObject({
          text: textSchema.max(150),
          /** Shown when the gap is closed without a loan. */
          paidText: textSchema.max(110),
          turnCount: z.int().positive(),
          gapOptionsCents: z.array(centsSchema.positive()).min(1),
        }),
      )
      .min(1),
    worries: z.array(worrySchema),
  })
  .refine(
    ({ worries, rounds }) =>
      RELATIVE_IDS.every(
        (relativeId) =>
          worries.filter((worry) => worry.relativeId === relativeId && !worry.isDeep).length >=
          rounds.length,
      ),
    { message: 'worries must hold one worry with isDeep false per relative and round' },
  );
export type KitchenTableLevel = z.infer<typeof kitchenTableLevelSchema>;
