import { z } from 'zod';
import { idSchema, textSchema } from '../curriculum/index.ts';
import { createRandom } from '../random/index.ts';
import { guessOption } from './guess-option.ts';
import { baseStepSchema, createStepResult, mistakeSchema, type StepRules } from './step-rules.ts';

const optionSchema = z.strictObject({
  id: idSchema,
  text: textSchema,
  mistake: mistakeSchema.optional(),
  /** Stays at the end when the options are shuffled. */
  isLast: z.boolean().optional(),
});
export type ChoiceOption = z.infer<typeof optionSchema>;

export const choiceStepSchema = baseStepSchema.extend({
  kind: z.literal('choice'),
  options: z.array(optionSchema).min(2).max(4),
  /** Ids of the options that count as correct. */
  answer: z.array(idSchema).min(1),
});
export type ChoiceStep = z.infer<typeof choiceStepSchema>;

const moveSchema = z.strictObject({ optionId: idSchema });
export type ChoiceMove = z.infer<typeof moveSchema>;

interface ChoiceState {
  step: ChoiceStep;
  shuffledOptions: ChoiceOption[];
  selectedOption: ChoiceOption | undefined;
}

export const choiceRules: StepRules<ChoiceStep, ChoiceState, ChoiceMove> = {
  inputMode: 'draft',
  moveSchema,
  createInitialState: (step, seed) => ({
    step,
    shuffledOptions: [
      ...createRandom(seed).shuffleItems(step.options.filter((option) => !option.isLast)),
      ...step.options.filter((option) => option.isLast),
    ],
    selectedOption: undefined,
  }),
  isLegalMove: ({ step }, move) => step.options.some((option) => option.id === move.optionId),
  applyMove: (state, move) => ({
    ...state,
    selectedOption: state.step.options.find((option) => option.id === move.optionId),
  }),
  isComplete: (state) => state.selectedOption !== undefined,
  getResult({ step, selectedOption }) {
    if (selectedOption && step.answer.includes(selectedOption.id)) return createStepResult(100, []);
    return createStepResult(0, selectedOption?.mistake ? [selectedOption.mistake] : []);
  },
  chooseMove({ step, shuffledOptions }, strategy, random) {
    if (strategy === 'sensible') return { optionId: random.pickItem(step.answer) };
    return { optionId: guessOption(shuffledOptions, strategy, random).id };
  },
  describeTurn: ({ shuffledOptions, selectedOption }) => ({
    texts: shuffledOptions.map((option) => option.text),
    decisions: selectedOption ? [] : ['simple'],
  }),
};
