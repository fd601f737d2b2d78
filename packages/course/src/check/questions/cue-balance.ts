import type { Fault } from '../rule.ts';
import { describeUnbalancedCues } from '../rules/cue-balance.ts';
import type { QuestionScope } from './question-scope.ts';

export function checkQuestionCueBalance({ questions }: QuestionScope): Fault[] {
  // The samples of a template differ only in their numbers, so one of them represents it.
  const steps = questions.flatMap((question) => question.steps.slice(0, 1));
  return describeUnbalancedCues(steps).map((message) => ({ source: 'practice', message }));
}
