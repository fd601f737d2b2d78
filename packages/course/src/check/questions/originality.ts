import { removeDuplicates } from '@money-quests/rules/collections';
import { listActivities } from '@money-quests/rules/content';
import type { Step } from '@money-quests/rules/steps';
import type { Fault } from '../rule.ts';
import { listExplanations } from '../rules/unique-explanations.ts';
import { createQuestionRule, type QuestionScope } from './question-scope.ts';

function listComparedTexts(steps: readonly Step[]): string[] {
  return removeDuplicates(steps.flatMap((step) => [step.prompt, ...listExplanations(step)]));
}

export function checkQuestionOriginality(scope: QuestionScope): Fault[] {
  const allTexts = [...listActivities(scope.course), ...scope.questions].flatMap(({ steps }) =>
    listComparedTexts(steps),
  );
  const checkQuestions = createQuestionRule(({ steps }) =>
    listComparedTexts(steps)
      .filter((text) => allTexts.indexOf(text) !== allTexts.lastIndexOf(text))
      .map((text) => `"${text}" is also in an activity or another question`),
  );
  return checkQuestions(scope);
}
