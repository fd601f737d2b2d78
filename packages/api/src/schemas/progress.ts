import { avatarSchema } from '@money-quests/rules/avatars';
import { idSchema } from '@money-quests/rules/curriculum';
import { attemptResultSchema } from '@money-quests/rules/progress';
import { z } from 'zod';

export const PROGRESS_PAGE_SIZE = 500;

/** The change with the latest `changedAt` wins, then the one with the greatest `id`. */
export const avatarChangeSchema = z.strictObject({
  id: z.uuid(),
  avatar: avatarSchema,
  /** The device's time. The server caps it at the time of receipt. */
  changedAt: z.iso.datetime({ precision: 3 }),
});
export type AvatarChange = z.infer<typeof avatarChangeSchema>;

export const activityStartSchema = z.strictObject({ activityId: idSchema });

export const attemptReceiptSchema = z.object({
  /** Replaces the device's result: it is scored again and `finishedAt` is capped at receipt. */
  result: attemptResultSchema,
  totalPoints: z.int(),
});
export type AttemptReceipt = z.infer<typeof attemptReceiptSchema>;

export const progressQuerySchema = z.strictObject({ cursor: z.uuid().optional() });

export const progressPageSchema = z.object({
  /** The results received after the request's cursor, in order of receipt. */
  results: z.array(attemptResultSchema),
  /** The cursor for the next request, or null when the learner has no results. */
  cursor: z.uuid().nullable(),
  /** The request's cursor was absent, or is unknown to the server, as after a database restore. */
  isFirstPage: z.boolean(),
  hasMore: z.boolean(),
  startedActivityIds: z.array(z.string()),
  avatarChange: avatarChangeSchema.nullable(),
  totalPoints: z.int(),
});
export type ProgressPage = z.infer<typeof progressPageSchema>;
