import { z } from 'zod';
import { hasDuplicates } from '../../collections/index.ts';
import { centsSchema, characterIdSchema, textSchema } from '../../curriculum/index.ts';
import { baseLevelSchema } from '../game-rules.ts';

const sellerIdSchema = characterIdSchema.extract(['vic', 'lin', 'blaze']);
export type SellerId = z.infer<typeof sellerIdSchema>;

const itemIdSchema = z.enum([
  'headphones',
  'skateboard',
  'boots',
  'guitar',
  'phone',
  'laptop',
  'fridge',
  'speaker',
  'mixer',
  'bike',
  'oven',
]);
export type ItemId = z.infer<typeof itemIdSchema>;

const pricingIdSchema = z.enum(['fair', 'firm', 'high-markup', 'waivable-fee', 'fixed-fee']);
export type PricingId = z.infer<typeof pricingIdSchema>;

/** Keeps the lowest price floor positive. */
const MIN_INCREMENTS_PER_PRICE = 10;

const purchaseSchema = z
  .strictObject({
    itemId: itemIdSchema,
    title: textSchema.max(20),
    speaker: characterIdSchema,
    text: textSchema.max(130),
    basePriceCents: centsSchema,
    /** The unit of markups, discounts and fees. It is also the fee for one late payment. */
    incrementCents: centsSchema.positive(),
    turnCount: z.int().positive(),
    /** The highest affordable monthly payment. Null for a cash purchase. */
    monthlyLimitCents: centsSchema.positive().nullable().default(null),
    /** What the player pays after declining every offer. */
    fallback: z.strictObject({ title: textSchema.max(36), costCents: centsSchema }),
    /** The seed picks one such purchase and raises all of its prices. */
    canBeOverpriced: z.boolean().default(false),
    sellers: z
      .array(
        z.strictObject({
          id: sellerIdSchema,
          pitch: textSchema.max(80),
          /** The seed picks one. */
          pricingIds: z.array(pricingIdSchema).min(1),
        }),
      )
      .min(1)
      .refine((sellers) => !hasDuplicates(sellers.map(({ id }) => id)), {
        message: 'each seller id must be unique within a purchase',
      }),
  })
  .refine(
    (purchase) => purchase.basePriceCents >= MIN_INCREMENTS_PER_PRICE * purchase.incrementCents,
    {
      message: `basePriceCents must be at least ${MIN_INCREMENTS_PER_PRICE} times incrementCents`,
    },
  );
export type Purchase = z.infer<typeof purchaseSchema>;

export const dealLevelSchema = baseLevelSchema.extend({
  purchases: z.array(purchaseSchema).min(1),
  /** The title is the player's only evidence that a fee is waivable, so it must be plainly absurd. */
  waivableFeeTitles: z.array(textSchema.max(24)).min(1),
  fixedFeeTitles: z.array(textSchema.max(24)).min(1),
  keepsUnusedTurns: z.boolean().default(false),
  /** The rate of a loan that can finance one purchase. Null when the level has no such loan. */
  creditUnionAprBasisPoints: z.int().nonnegative().nullable().default(null),
});
export type DealLevel = z.infer<typeof dealLevelSchema>;
