import { removeDuplicates } from '@money-quests/rules/collections';
import { listActivities } from '@money-quests/rules/content';
import { REVIEW_KINDS } from '@money-quests/rules/progress';
import type { Fault } from '../rule.ts';
import { listMistakes } from '../step-content.ts';
import { createQuestionRule, type QuestionScope } from './question-scope.ts';

export const checkQuestionReferences = createQuestionRule(({ misconception, steps }, { course }) =>
  removeDuplicates([
    misconception,
    ...steps.flatMap(listMistakes).map((mistake) => mistake.misconception),
  ])
    .filter((id) => !course.misconceptions.some((known) => known.id === id))
    .map((id) => `misconception "${id}" does not exist`),
);

export function checkReservedIds({ course }: QuestionScope): Fault[] {
  return listActivities(course)
    .filter((activity) => REVIEW_KINDS.some((kind) => kind === activity.id))
    .map((activity) => ({ source: activity, message: `id "${activity.id}" is reserved` }));
}
