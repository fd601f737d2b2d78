import { z } from 'zod';
import { characterIdSchema, idSchema, textSchema } from '../curriculum/index.ts';
import type { Random } from '../random/index.ts';
import type { ChoiceStep } from '../steps/index.ts';

const wrongAnswerSchema = z.strictObject({
  text: textSchema,
  explanation: textSchema,
  /** Defaults to the question's misconception. */
  misconception: idSchema.optional(),
});

export const questionSchema = z.strictObject({
  id: idSchema.max(48),
  /** The misconception that the question tests. */
  misconception: idSchema,
  speaker: characterIdSchema,
  prompt: textSchema,
  answer: textSchema,
  wrongAnswers: z.array(wrongAnswerSchema).min(2).max(3),
  /** The steps to the answer: the feedback in practice, and the body of a worked example. */
  reasoning: z.array(textSchema).min(1),
});
export type Question = z.infer<typeof questionSchema>;

type QuestionBody = Omit<Question, 'id' | 'misconception'>;

export interface QuestionTemplate extends Pick<Question, 'id' | 'misconception'> {
  createBody(random: Random): QuestionBody;
}

export interface QuestionBank {
  /** Practice questions with seeded numbers. */
  templates: QuestionTemplate[];
  /** Practice questions without numbers to vary. */
  situations: Question[];
  /** Two parallel forms, each with one question per concept. */
  checkUpForms: Question[][];
}

export function createQuestion(source: QuestionTemplate | Question, random: Random): Question {
  if (!('createBody' in source)) return source;
  return { id: source.id, misconception: source.misconception, ...source.createBody(random) };
}

/** Option ids contain the question id, so moves saved for another question never replay. */
export function convertQuestionToStep(question: Question): ChoiceStep {
  const answerId = `${question.id}-answer`;
  const wrongOptions = question.wrongAnswers.map(
    ({ text, explanation, misconception = question.misconception }, index) => ({
      id: `${question.id}-wrong-${index}`,
      text,
      mistake: { explanation, misconception },
    }),
  );
  return {
    kind: 'choice',
    id: question.id,
    speaker: question.speaker,
    prompt: question.prompt,
    feedback: question.reasoning.join(' '),
    weight: 1,
    options: [{ id: answerId, text: question.answer }, ...wrongOptions],
    answer: [answerId],
  };
}
