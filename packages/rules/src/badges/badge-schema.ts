import { z } from 'zod';
import { activityKindSchema, idSchema, textSchema } from '../curriculum/index.ts';
import { MAX_ACTIVE_DATES } from '../progress/progress.ts';

const countSchema = z.int().positive();

/** Every rule is monotonic: more attempts never make it false, so arrival order is irrelevant. */
const badgeRuleSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('questCompleted'), questId: countSchema }),
  z.strictObject({ type: z.literal('activitiesCompleted'), count: countSchema }),
  z.strictObject({
    type: z.literal('perfectScores'),
    activityKind: activityKindSchema.optional(),
    count: countSchema,
  }),
  z.strictObject({ type: z.literal('totalPoints'), count: countSchema }),
  z.strictObject({ type: z.literal('activeDays'), count: countSchema.max(MAX_ACTIVE_DATES) }),
  z.strictObject({ type: z.literal('achievement'), achievementId: idSchema }),
  z.strictObject({ type: z.literal('passedAfterFailing') }),
  z.strictObject({ type: z.literal('savingsEntries'), count: countSchema }),
]);
export type BadgeRule = z.infer<typeof badgeRuleSchema>;

export const badgeSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  condition: textSchema,
  rule: badgeRuleSchema,
});
export type Badge = z.infer<typeof badgeSchema>;
