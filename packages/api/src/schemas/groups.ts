import {
  activityReportSchema,
  groupMemberSchema,
  groupNameSchema,
  joinCodeSchema,
} from '@money-quests/rules/groups';
import { z } from 'zod';

export const groupParamsSchema = z.strictObject({ groupId: z.uuid() });
export const memberParamsSchema = groupParamsSchema.extend({ memberId: z.uuid() });
export const groupCreationSchema = z.strictObject({ name: groupNameSchema });
export const joinRequestSchema = z.strictObject({ code: joinCodeSchema });

/** A group as its members see it. */
export const joinedGroupSchema = z.object({ id: z.uuid(), name: z.string() });
export type JoinedGroup = z.infer<typeof joinedGroupSchema>;

export const groupPreviewSchema = z.object({ name: z.string(), isFull: z.boolean() });
export type GroupPreview = z.infer<typeof groupPreviewSchema>;

/** A group as its leader sees it. */
export const groupSchema = joinedGroupSchema.extend({
  joinCode: z.string(),
  createdAt: z.iso.datetime(),
});
export type Group = z.infer<typeof groupSchema>;

const groupOverviewSchema = groupSchema.extend({
  memberCount: z.int(),
  /** The mean of the members' `coursePercent`, or null for an empty group. */
  averageCompletion: z.int().nullable(),
});
export type GroupOverview = z.infer<typeof groupOverviewSchema>;

export const groupListSchema = z.object({ groups: z.array(groupOverviewSchema) });

export const groupDashboardSchema = z.object({
  group: groupSchema,
  /** In nickname order. */
  members: z.array(groupMemberSchema),
});
export type GroupDashboard = z.infer<typeof groupDashboardSchema>;

export const memberDetailSchema = groupMemberSchema.extend({
  activities: z.array(activityReportSchema),
});
export type MemberDetail = z.infer<typeof memberDetailSchema>;
