import { removeDuplicates } from '@money-quests/rules/collections';
import { describeExcessWords } from '../rules/screen-word-count.ts';
import { createQuestionRule } from './question-rule.ts';

export const checkQuestionWordCount = createQuestionRule(({ steps }) =>
  removeDuplicates(steps.flatMap(describeExcessWords)),
);
