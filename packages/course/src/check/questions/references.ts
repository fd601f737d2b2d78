import { describeUnknownMisconceptions } from '../rules/references.ts';
import { listMistakes } from '../step-content.ts';
import { createQuestionRule } from './question-rule.ts';

export const checkQuestionReferences = createQuestionRule(({ misconception, steps }, course) =>
  describeUnknownMisconceptions(
    [misconception, ...steps.flatMap(listMistakes).map((mistake) => mistake.misconception)],
    course,
  ),
);
