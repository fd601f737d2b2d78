import { COURSE } from '@money-quests/course';
import { listActivities } from '@money-quests/rules/content';
import type { StepKind } from '@money-quests/rules/steps';

export const ACTIVITIES = listActivities(COURSE);
export const [FIRST_GAME, FIRST_QUIZ] = ACTIVITIES;

export function findChallenge(questId: number) {
  return ACTIVITIES.find(
    (activity) => activity.questId === questId && activity.kind === 'challenge',
  )!;
}

export function findFirstStep(kind: StepKind) {
  const activity = ACTIVITIES.find(({ steps }) => steps.some((step) => step.kind === kind))!;
  const stepIndex = activity.steps.findIndex((step) => step.kind === kind);
  return { activity, stepIndex, step: activity.steps[stepIndex] };
}
