import { z } from 'zod';
import type { Badge } from '../badges/badge-schema.ts';
import {
  activityKindSchema,
  characterIdSchema,
  conceptIdSchema,
  idSchema,
  indicatorIdSchema,
  textSchema,
} from '../curriculum/index.ts';
import { stepSchema } from '../steps/index.ts';

export const MAX_STEPS_PER_ACTIVITY = 30;

export const activityFileSchema = z.strictObject({
  id: idSchema,
  /** Increases whenever the scoring changes, in the file or in the rules. */
  revision: z.int().positive(),
  title: textSchema.max(28),
  kind: activityKindSchema,
  concepts: z.array(conceptIdSchema).min(1),
  indicators: z.array(indicatorIdSchema),
  estMinutes: z.int().positive(),
  timeLimitSec: z.int().positive().nullable(),
  maxPoints: z.int().positive(),
  intro: z.strictObject({ speaker: characterIdSchema, text: textSchema }),
  ruleOfThumb: textSchema.max(90),
  steps: z.array(stepSchema).min(1).max(MAX_STEPS_PER_ACTIVITY),
});
export type ActivityFile = z.infer<typeof activityFileSchema>;

export interface Activity extends ActivityFile {
  questId: number;
  order: number;
  /** Each step's share of `timeLimitSec`, or null when the activity is untimed. */
  stepTimeLimitsMs: number[] | null;
}

export const questFileSchema = z.strictObject({
  id: z.int().positive(),
  title: textSchema,
  theme: textSchema,
  location: textSchema,
  timed: z.boolean(),
  unlockAfterQuestId: z.int().positive().nullable(),
  realTask: z.strictObject({
    text: textSchema,
    actionLabel: textSchema,
    destination: z.enum(['budget', 'new-expense', 'new-income', 'new-goal']),
  }),
  /** The printable guide for the Quest Leader. */
  guide: z.strictObject({
    aims: z.array(textSchema).min(1),
    plan: z
      .array(z.strictObject({ minutes: z.int().positive(), title: textSchema, text: textSchema }))
      .min(1),
    discussionQuestions: z.array(textSchema).min(1),
    offlineActivity: z.strictObject({
      title: textSchema,
      materials: textSchema,
      steps: z.array(textSchema).min(1),
    }),
  }),
});

export interface Quest extends z.infer<typeof questFileSchema> {
  order: number;
  activities: Activity[];
}

export const misconceptionSchema = z.strictObject({
  id: idSchema,
  concept: conceptIdSchema,
  belief: textSchema,
  explanation: textSchema,
  discussionQuestion: textSchema,
});
export type Misconception = z.infer<typeof misconceptionSchema>;

export interface Course {
  quests: Quest[];
  badges: Badge[];
  misconceptions: Misconception[];
}

export function listActivities(course: Course): Activity[] {
  return course.quests.flatMap((quest) => quest.activities);
}

export function findActivity(course: Course, activityId: string): Activity | undefined {
  return listActivities(course).find((activity) => activity.id === activityId);
}
