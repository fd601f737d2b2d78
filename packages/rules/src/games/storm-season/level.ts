import { z } from 'zod';
import { centsSchema, characterIdSchema, idSchema, textSchema } from '../../curriculum/index.ts';
import { sumBy } from '../../math/index.ts';
import { baseLevelSchema } from '../game-rules.ts';

/** Each forecast consists of this many equally likely scenarios. */
export const SCENARIO_COUNT = 20;
const MAX_ASSETS_PER_ZONE = 2;

export const WEATHER_IDS = ['sun', 'rain', 'tide', 'gale', 'flood', 'twister'] as const;
export type WeatherId = (typeof WEATHER_IDS)[number];

const zoneSchema = z.enum(['quay', 'cliff']);
export type Zone = z.infer<typeof zoneSchema>;

/** Each id has its own illustration. */
const assetIdSchema = z.enum(['bike', 'cart', 'radio', 'laptop', 'tent']);
export type AssetId = z.infer<typeof assetIdSchema>;

const assetSchema = z.strictObject({
  id: assetIdSchema,
  title: textSchema.max(8),
  zone: zoneSchema,
  /** A multiple of $20, so that every share of it that weather can damage is whole dollars. */
  valueCents: centsSchema.positive().multipleOf(2000),
  firstWeekIndex: z.int().nonnegative().default(0),
  /** Above 0 the asset starts broken and costs this much to rebuild. */
  rebuildCents: centsSchema.default(0),
});
export type AssetDefinition = z.infer<typeof assetSchema>;

const jobSchema = z.strictObject({
  title: textSchema.max(12),
  speaker: characterIdSchema,
  /** Pay per shift. `storm` applies to every weather that causes damage. */
  payCents: z.strictObject({ sun: centsSchema, rain: centsSchema, storm: centsSchema }),
  requiredAssetId: assetIdSchema.optional(),
});
export type Job = z.infer<typeof jobSchema>;

const offerSchema = z.strictObject({
  id: idSchema,
  speaker: characterIdSchema,
  title: textSchema.max(16),
  amountCents: centsSchema.positive(),
  weeklyDecreaseCents: centsSchema.default(0),
  isLoan: z.boolean().default(false),
});
export type Offer = z.infer<typeof offerSchema>;

const forecastSchema = z
  .partialRecord(z.enum(WEATHER_IDS), z.int().positive())
  .refine((counts) => sumBy(WEATHER_IDS, (id) => counts[id] ?? 0) === SCENARIO_COUNT, {
    message: `the scenario counts of a forecast must add up to ${SCENARIO_COUNT}`,
  });

export const stormSeasonLevelSchema = baseLevelSchema
  .extend({
    initialFundCents: centsSchema,
    reinforcementCents: centsSchema,
    shiftCount: z.int().min(1).max(5),
    assets: z.array(assetSchema).min(1),
    /** With one available job the player has no shift decision. */
    jobs: z.array(jobSchema).min(1).max(3),
    offers: z.array(offerSchema).max(3).default([]),
    weeks: z
      .array(
        z.strictObject({
          speaker: characterIdSchema,
          text: textSchema.max(110),
          billsCents: centsSchema.default(0),
          /** The seed chooses one. */
          forecasts: z.array(forecastSchema).min(1),
        }),
      )
      .min(1),
  })
  .refine((level) => level.jobs.some((job) => job.requiredAssetId === undefined), {
    message: 'jobs must hold a job without a requiredAssetId',
  })
  .refine(
    ({ assets }) =>
      zoneSchema.options.every(
        (zone) => assets.filter((asset) => asset.zone === zone).length <= MAX_ASSETS_PER_ZONE,
      ),
    { message: `assets may hold at most ${MAX_ASSETS_PER_ZONE} assets per zone` },
  );
export type StormSeasonLevel = z.infer<typeof stormSeasonLevelSchema>;
