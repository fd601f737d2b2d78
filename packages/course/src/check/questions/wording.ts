import { removeDuplicates } from '@money-quests/rules/collections';
import { calculateProseGrade } from '../reading-grade.ts';
import { MAX_READING_GRADE } from '../rules/readability.ts';
import { describeExcessWords } from '../rules/screen-word-count.ts';
import { listStepTexts } from '../step-content.ts';
import { createQuestionRule } from './question-scope.ts';

export const checkQuestionWordCount = createQuestionRule(({ steps }) =>
  removeDuplicates(steps.flatMap(describeExcessWords)),
);

export const checkQuestionReadability = createQuestionRule(({ steps }) => {
  const grade = calculateProseGrade(steps.flatMap(listStepTexts));
  return grade > MAX_READING_GRADE
    ? [`the reading grade is ${grade.toFixed(1)}; expected at most ${MAX_READING_GRADE}`]
    : [];
});
