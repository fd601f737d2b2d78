import { listActivities } from '@money-quests/rules/content';
import { listDuplicates } from '../list-duplicates.ts';
import { createStepRule, type CheckScope, type Fault } from '../rule.ts';
import { listExplanations } from '../step-content.ts';

export function checkUniqueExplanations(scope: CheckScope): Fault[] {
  const steps = listActivities(scope.course).flatMap((activity) => activity.steps);
  const duplicateTexts = listDuplicates(steps.flatMap(listExplanations));
  const checkSteps = createStepRule((step) =>
    duplicateTexts
      .filter((text) => listExplanations(step).includes(text))
      .map((text) => `explanation "${text}" is used more than once`),
  );
  return checkSteps(scope);
}
