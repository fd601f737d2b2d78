import { z } from 'zod';
import { hasDuplicates } from '../../collections/index.ts';
import { centsSchema, characterIdSchema, idSchema, textSchema } from '../../curriculum/index.ts';
import { sumBy } from '../../math/index.ts';
import { baseLevelSchema } from '../game-rules.ts';

export const DAY_COUNT = 7;
const MAX_SUSPECTS_PER_CASE = 5;
const MAX_CHARGES_PER_CASE = 6;

const APP_ICONS = [
  'book',
  'bus',
  'camera',
  'cloud',
  'film',
  'fitness',
  'food',
  'game',
  'music',
  'parcel',
  'signal',
  'star',
  'ticket',
  'water',
] as const;
export type AppIcon = (typeof APP_ICONS)[number];

/** `unused` and `used` are recurring charges. Only an `unused` one should be cancelled. */
export const SUSPECT_KINDS = ['oneOff', 'unused', 'used'] as const;

const messageSchema = textSchema.max(95);
const countSchema = z.int().nonnegative();

const clueSchema = z.discriminatedUnion('type', [
  /** `{amount}` in `text` shows the charge × `multiplier` ÷ `divisor` + `offsetCents`. */
  z.strictObject({
    type: z.literal('amount'),
    text: messageSchema.includes('{amount}'),
    multiplier: z.int().positive().default(1),
    divisor: z.int().positive().default(1),
    offsetCents: z.int().default(0),
  }),
  /** `{day}` in `text` shows the day of the charge + `dayOffset`. */
  z.strictObject({
    type: z.literal('day'),
    text: messageSchema.includes('{day}'),
    dayOffset: z.int().min(-3).max(3),
  }),
  /** `text` limits the charge to `dayIndexes`, where Monday is 0. */
  z.strictObject({
    type: z.literal('days'),
    text: messageSchema,
    dayIndexes: z.array(countSchema.lt(DAY_COUNT)).min(2),
  }),
]);
export type ClueDefinition = z.infer<typeof clueSchema>;

const suspectSchema = z
  .strictObject({
    id: idSchema,
    name: textSchema.max(16),
    picture: z.union([
      z.strictObject({ characterId: characterIdSchema }),
      z.strictObject({ icon: z.enum(APP_ICONS) }),
    ]),
    kind: z.enum(SUSPECT_KINDS),
    /** Three amounts on two or more days leave a distinct charge for each line of a statement. */
    amountsCents: z.array(centsSchema.positive().multipleOf(100)).min(3),
    clue: clueSchema,
    receiptTitle: textSchema.max(20),
    /** Shown after a correct match. For a recurring charge it must say whether anyone uses it. */
    matchText: messageSchema,
    cancelText: messageSchema.optional(),
  })
  .refine(({ kind, cancelText }) => (kind === 'oneOff') === (cancelText === undefined), {
    message: 'cancelText is required for the kinds "unused" and "used", and only for them',
  });
export type SuspectDefinition = z.infer<typeof suspectSchema>;

const caseSchema = z
  .strictObject({
    suspectCounts: z.strictObject({
      oneOff: countSchema.min(1),
      unused: countSchema,
      used: countSchema,
    }),
    /** The target number of clues that fit two charges. */
    ambiguousClueCount: countSchema,
    /** The battery beyond what a run without inspections or errors needs. */
    spareBattery: countSchema,
    cashPurchaseCount: countSchema.max(2).default(0),
    hasDuplicateCharge: z.boolean().default(false),
    hasFraudulentCharge: z.boolean().default(false),
  })
  .refine(
    (definition) => {
      const suspectCount = sumBy(SUSPECT_KINDS, (kind) => definition.suspectCounts[kind]);
      const falseChargeCount =
        Number(definition.hasDuplicateCharge) + Number(definition.hasFraudulentCharge);
      return (
        suspectCount <= MAX_SUSPECTS_PER_CASE &&
        suspectCount + falseChargeCount <= MAX_CHARGES_PER_CASE
      );
    },
    {
      message: `a case holds at most ${MAX_SUSPECTS_PER_CASE} suspects and ${MAX_CHARGES_PER_CASE} charges`,
    },
  );
export type CaseDefinition = z.infer<typeof caseSchema>;

const cashPurchaseSchema = z.strictObject({ title: textSchema.max(20), amountCents: centsSchema });
export type CashPurchase = z.infer<typeof cashPurchaseSchema>;

export const leakDetectiveLevelSchema = baseLevelSchema
  .extend({
    cases: z.array(caseSchema).min(1),
    suspects: z.array(suspectSchema),
    cashPurchases: z.array(cashPurchaseSchema).default([]),
  })
  .refine(
    ({ cases, suspects }) =>
      SUSPECT_KINDS.every(
        (kind) =>
          suspects.filter((suspect) => suspect.kind === kind).length >=
          sumBy(cases, ({ suspectCounts }) => suspectCounts[kind]),
      ),
    { message: 'suspects must cover the suspectCounts of all cases' },
  )
  .refine(
    ({ cases, cashPurchases }) =>
      cashPurchases.length >= sumBy(cases, (item) => item.cashPurchaseCount),
    {
      message: 'cashPurchases must cover the cashPurchaseCount of all cases',
    },
  )
  .refine(({ suspects }) => !hasDuplicates(suspects.map(({ id }) => id)), {
    message: 'each suspect needs a unique id',
  });
export type LeakDetectiveLevel = z.infer<typeof leakDetectiveLevelSchema>;
