import type { Activity, Course, Quest } from '@money-quests/rules/content';
import type { Step } from '@money-quests/rules/steps';
import type { ActivityMetrics } from './metrics.ts';
import type { LevelMetrics } from './pass-rates.ts';

export interface Fault {
  /** The owner of the faulty file, or a path relative to the course directory. */
  source: Activity | Quest | string;
  stepId?: string;
  message: string;
}

export interface CheckScope {
  course: Course;
  /** The Quests to check: one of them, or all. */
  quests: Quest[];
  isWholeCourse: boolean;
}

export interface MeasuredScope extends CheckScope {
  /** One item per activity of `quests`. */
  metrics: ActivityMetrics[];
}

export type Rule<Scope = CheckScope> = (scope: Scope) => Fault[];

export function createQuestRule(listMessages: (quest: Quest, course: Course) => string[]): Rule {
  return ({ course, quests }) =>
    quests.flatMap((quest) =>
      listMessages(quest, course).map((message) => ({ source: quest, message })),
    );
}

export function createActivityRule(
  listMessages: (activity: Activity, quest: Quest) => string[],
): Rule {
  return ({ quests }) =>
    quests.flatMap((quest) =>
      quest.activities.flatMap((activity) =>
        listMessages(activity, quest).map((message) => ({ source: activity, message })),
      ),
    );
}

export function createStepRule(listMessages: (step: Step, course: Course) => string[]): Rule {
  return ({ course, quests }) =>
    quests
      .flatMap((quest) => quest.activities)
      .flatMap((activity) =>
        activity.steps.flatMap((step) =>
          listMessages(step, course).map((message) => ({
            source: activity,
            stepId: step.id,
            message,
          })),
        ),
      );
}

export function createMetricsRule(
  listMessages: (metrics: ActivityMetrics) => string[],
): Rule<MeasuredScope> {
  return ({ metrics }) =>
    metrics.flatMap((item) =>
      listMessages(item).map((message) => ({ source: item.activity, message })),
    );
}

export function createLevelRule(
  listMessages: (level: LevelMetrics, course: Course) => string[],
): Rule<MeasuredScope> {
  return ({ course, metrics }) =>
    metrics.flatMap(({ activity, levels }) =>
      levels.flatMap((level) =>
        listMessages(level, course).map((message) => ({
          source: activity,
          stepId: level.step.id,
          message,
        })),
      ),
    );
}
