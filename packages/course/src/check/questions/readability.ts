import { calculateProseGrade } from '../reading-grade.ts';
import { describeExcessGrade } from '../rules/readability.ts';
import { listStepTexts } from '../step-content.ts';
import { createQuestionRule } from './question-rule.ts';

export const checkQuestionReadability = createQuestionRule(({ steps }) =>
  describeExcessGrade(calculateProseGrade(steps.flatMap(listStepTexts))),
);
