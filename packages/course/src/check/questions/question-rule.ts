import type { Course } from '@money-quests/rules/content';
import type { Rule } from '../rule.ts';
import type { QuestionScope, SampledQuestion } from './question-scope.ts';

export function createQuestionRule(
  listMessages: (question: SampledQuestion, course: Course) => string[],
): Rule<QuestionScope> {
  return ({ course, questions }) =>
    questions.flatMap((question) =>
      listMessages(question, course).map((message) => ({
        source: question.directory,
        stepId: question.id,
        message,
      })),
    );
}
