import { createRange } from '@money-quests/rules/collections';
import type { Course } from '@money-quests/rules/content';
import { createRandom } from '@money-quests/rules/random';
import {
  convertQuestionToStep,
  createQuestion,
  type Question,
  type QuestionBank,
  type QuestionTemplate,
} from '@money-quests/rules/review';
import type { ChoiceStep } from '@money-quests/rules/steps';

const TEMPLATE_SAMPLE_COUNT = 10;

export interface SampledQuestion {
  id: string;
  misconception: string;
  /** Relative to the course directory. */
  directory: string;
  /** One step for a fixed question, and one per sample seed for a template. */
  steps: ChoiceStep[];
}

export interface QuestionScope {
  course: Course;
  bank: QuestionBank;
  questions: SampledQuestion[];
}

function sampleQuestion(
  source: Question | QuestionTemplate,
  directory: string,
  sampleCount = 1,
): SampledQuestion {
  const steps = createRange(sampleCount).map((seed) =>
    convertQuestionToStep(createQuestion(source, createRandom(seed))),
  );
  return { id: source.id, misconception: source.misconception, directory, steps };
}

export function createQuestionScope(course: Course, bank: QuestionBank): QuestionScope {
  const questions = [
    ...bank.templates.map((template) =>
      sampleQuestion(template, 'src/practice', TEMPLATE_SAMPLE_COUNT),
    ),
    ...bank.situations.map((question) => sampleQuestion(question, 'practice')),
    ...bank.checkUpForms.flat().map((question) => sampleQuestion(question, 'check-up')),
  ];
  return { course, bank, questions };
}
