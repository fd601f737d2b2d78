import { avatarSchema } from '@money-quests/rules/avatars';
import { z } from 'zod';

export const LEADERBOARD_SIZE = 50;

export const leaderboardQuerySchema = z.strictObject({ scope: z.enum(['global', 'group']) });
export type LeaderboardScope = z.infer<typeof leaderboardQuerySchema>['scope'];

const leaderboardEntrySchema = z.object({
  rank: z.int(),
  nickname: z.string(),
  avatar: avatarSchema.nullable(),
  totalPoints: z.int(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const leaderboardSchema = z.object({
  /** Empty for the `group` scope when the caller has no group. */
  entries: z.array(leaderboardEntrySchema),
  /** Null when the caller is not ranked in the scope. */
  ownEntry: leaderboardEntrySchema.nullable(),
});
