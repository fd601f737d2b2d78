import { removeDuplicates } from '@money-quests/rules/collections';
import { listActivities } from '@money-quests/rules/content';
import type { Step } from '@money-quests/rules/steps';
import { createStepRule, type CheckScope, type Fault } from '../rule.ts';
import { listMistakes } from '../step-content.ts';

export function listExplanations(step: Step): string[] {
  return listMistakes(step).map((mistake) => mistake.explanation);
}

export function checkUniqueExplanations(scope: CheckScope): Fault[] {
  const explanations = listActivities(scope.course)
    .flatMap((activity) => activity.steps)
    .flatMap(listExplanations);
  const checkSteps = createStepRule((step) =>
    removeDuplicates(listExplanations(step))
      .filter((text) => explanations.indexOf(text) !== explanations.lastIndexOf(text))
      .map((text) => `explanation "${text}" is used more than once`),
  );
  return checkSteps(scope);
}
