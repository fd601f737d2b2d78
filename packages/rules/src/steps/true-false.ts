import { z } from 'zod';
import { baseStepSchema, createStepResult, mistakeSchema, type StepRules } from './step-rules.ts';

export const trueFalseStepSchema = baseStepSchema.extend({
  kind: z.literal('truefalse'),
  answer: z.boolean(),
  mistake: mistakeSchema,
});
export type TrueFalseStep = z.infer<typeof trueFalseStepSchema>;

const moveSchema = z.strictObject({ value: z.boolean() });
export type TrueFalseMove = z.infer<typeof moveSchema>;

interface TrueFalseState {
  step: TrueFalseStep;
  selectedValue: boolean | undefined;
}

export const trueFalseRules: StepRules<TrueFalseStep, TrueFalseState, TrueFalseMove> = {
  inputMode: 'draft',
  moveSchema,
  createInitialState: (step) => ({ step, selectedValue: undefined }),
  isLegalMove: () => true,
  applyMove: (state, move) => ({ ...state, selectedValue: move.value }),
  isComplete: (state) => state.selectedValue !== undefined,
  getResult({ step, selectedValue }) {
    if (selectedValue === step.answer) return createStepResult(100, []);
    return createStepResult(0, selectedValue === undefined ? [] : [step.mistake]);
  },
  chooseMove({ step }, strategy, random) {
    if (strategy === 'sensible') return { value: step.answer };
    if (strategy === 'true' || strategy === 'first' || strategy === 'shortest')
      return { value: true };
    if (strategy === 'false' || strategy === 'longest') return { value: false };
    return { value: random.pickItem([true, false]) };
  },
  describeTurn: (state) => ({
    texts: [],
    decisions: state.selectedValue === undefined ? ['simple'] : [],
  }),
};
