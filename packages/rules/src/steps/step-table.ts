import { z } from 'zod';
import { allocateRules, allocateStepSchema } from './allocate.ts';
import { choiceRules, choiceStepSchema } from './choice.ts';
import { dialogueStepSchema } from './dialogue-schema.ts';
import { dialogueRules } from './dialogue.ts';
import { dragSortRules, dragSortStepSchema } from './drag-sort.ts';
import { gameStepRules, gameStepSchema } from './game.ts';
import type { StepRules } from './step-rules.ts';
import { trueFalseRules, trueFalseStepSchema } from './true-false.ts';

export const stepSchema = z.discriminatedUnion('kind', [
  choiceStepSchema,
  trueFalseStepSchema,
  dragSortStepSchema,
  allocateStepSchema,
  dialogueStepSchema,
  gameStepSchema,
]);
export type Step = z.infer<typeof stepSchema>;
export type StepKind = Step['kind'];
export type StepOfKind<Kind extends StepKind> = Extract<Step, { kind: Kind }>;

const STEP_RULES: { [Kind in StepKind]: StepRules<StepOfKind<Kind>, unknown, unknown> } = {
  choice: choiceRules,
  truefalse: trueFalseRules,
  dragsort: dragSortRules,
  allocate: allocateRules,
  dialogue: dialogueRules,
  game: gameStepRules,
};

export function getStepRules(step: Step): StepRules<Step, unknown, unknown> {
  return STEP_RULES[step.kind];
}
