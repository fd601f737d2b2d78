import { removeDuplicates } from '@money-quests/rules/collections';
import { listActivities } from '@money-quests/rules/content';
import type { Step } from '@money-quests/rules/steps';
import { listDuplicates } from '../list-duplicates.ts';
import type { Fault } from '../rule.ts';
import { listExplanations } from '../step-content.ts';
import { createQuestionRule } from './question-rule.ts';
import type { QuestionScope } from './question-scope.ts';

function listComparedTexts(steps: readonly Step[]): string[] {
  return removeDuplicates(steps.flatMap((step) => [step.prompt, ...listExplanations(step)]));
}

export function checkQuestionOriginality(scope: QuestionScope): Fault[] {
  const allTexts = [...listActivities(scope.course), ...scope.questions].flatMap(({ steps }) =>
    listComparedTexts(steps),
  );
  const duplicateTexts = listDuplicates(allTexts);
  const checkQuestions = createQuestionRule(({ steps }) =>
    listComparedTexts(steps)
      .filter((text) => duplicateTexts.includes(text))
      .map((text) => `"${text}" is also in an activity or another question`),
  );
  return checkQuestions(scope);
}
