import { z } from 'zod';
import { idSchema, textSchema } from '../curriculum/index.ts';
import { createRandom } from '../random/index.ts';
import { guessOption } from './guess-option.ts';
import { baseStepSchema, createStepResult, mistakeSchema, type StepRules } from './step-rules.ts';

const categorySchema = z.strictObject({ id: idSchema, text: textSchema.max(24) });

const itemSchema = z.strictObject({
  id: idSchema,
  text: textSchema.max(90),
  /** Ids of the categories that count as correct. */
  answer: z.array(idSchema).min(1),
  mistake: mistakeSchema,
});
export type SortItem = z.infer<typeof itemSchema>;

export const dragSortStepSchema = baseStepSchema.extend({
  kind: z.literal('dragsort'),
  categories: z.array(categorySchema).min(2).max(4),
  items: z.array(itemSchema).min(3).max(8),
});
export type DragSortStep = z.infer<typeof dragSortStepSchema>;

const moveSchema = z.strictObject({ categoryIdByItemId: z.record(idSchema, idSchema) });
export type DragSortMove = z.infer<typeof moveSchema>;

export interface DragSortState extends DragSortMove {
  step: DragSortStep;
  shuffledItems: SortItem[];
}

export function listUnsortedItems(state: DragSortState): SortItem[] {
  return state.shuffledItems.filter((item) => state.categoryIdByItemId[item.id] === undefined);
}

export function isSortedCorrectly(state: DragSortState, item: SortItem): boolean {
  return item.answer.some((categoryId) => categoryId === state.categoryIdByItemId[item.id]);
}

export const dragSortRules: StepRules<DragSortStep, DragSortState, DragSortMove> = {
  inputMode: 'draft',
  moveSchema,
  createInitialState: (step, seed) => ({
    step,
    shuffledItems: createRandom(seed).shuffleItems(step.items),
    categoryIdByItemId: {},
  }),
  isLegalMove: ({ step }, move) =>
    Object.entries(move.categoryIdByItemId).every(
      ([itemId, categoryId]) =>
        step.items.some((item) => item.id === itemId) &&
        step.categories.some((category) => category.id === categoryId),
    ),
  applyMove: (state, move) => ({ ...state, ...move }),
  isComplete: (state) => listUnsortedItems(state).length === 0,
  getResult(state) {
    const sortedItems = state.shuffledItems.filter((item) => state.categoryIdByItemId[item.id]);
    const wrongItems = sortedItems.filter((item) => !isSortedCorrectly(state, item));
    const correctCount = sortedItems.length - wrongItems.length;
    return createStepResult(
      Math.round((100 * correctCount) / state.shuffledItems.length),
      wrongItems.map((item) => ({ ...item.mistake, subject: item.text })),
    );
  },
  chooseMove({ step }, strategy, random) {
    const categoryIdByItemId: Record<string, string> = {};
    for (const item of step.items) {
      categoryIdByItemId[item.id] =
        strategy === 'sensible'
          ? random.pickItem(item.answer)
          : guessOption(step.categories, strategy, random).id;
    }
    return { categoryIdByItemId };
  },
  describeTurn: (state) => ({
    texts: [...state.step.categories, ...state.shuffledItems].map(({ text }) => text),
    decisions: listUnsortedItems(state).map(() => 'simple'),
  }),
};
