import { getItemAt, getItemById } from '../collections/index.ts';
import type { Course } from '../content/index.ts';
import type { ReviewAnswer } from '../progress/index.ts';
import { scoreStep, type Step } from '../steps/index.ts';
import type { Question } from './question.ts';

/** The seed only orders the options of a choice step, so the score does not depend on it. */
const SCORING_SEED = 0;

/** `steps` and `moves` are in the order of `questions`. */
export function scoreAnswers(
  course: Course,
  questions: readonly Question[],
  steps: readonly Step[],
  moves: readonly unknown[][],
): ReviewAnswer[] {
  return questions.map((question, index) => {
    const { score, misconceptionIds } = scoreStep(
      getItemAt(steps, index),
      SCORING_SEED,
      getItemAt(moves, index),
    );
    return {
      conceptId: getItemById(course.misconceptions, question.misconception).concept,
      misconceptionId: question.misconception,
      shownMisconceptionId: misconceptionIds[0] ?? null,
      isCorrect: score === 100,
    };
  });
}
