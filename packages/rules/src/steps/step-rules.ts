import { z } from 'zod';
import { characterIdSchema, idSchema, textSchema } from '../curriculum/index.ts';
import type { Random } from '../random/index.ts';

/** A document shown under the prompt, drawn as the object that `style` names. */
const exhibitSchema = z.strictObject({
  style: z.enum(['receipt', 'message', 'poster']),
  title: textSchema,
  lines: z
    .array(z.strictObject({ text: textSchema, value: textSchema.optional() }))
    .min(1)
    .max(7),
});
export type Exhibit = z.infer<typeof exhibitSchema>;

export const baseStepSchema = z.strictObject({
  id: idSchema,
  prompt: textSchema,
  speaker: characterIdSchema.optional(),
  exhibit: exhibitSchema.optional(),
  /** Shown after the step, whatever the score. */
  feedback: textSchema,
  /** The step's share of the activity score, relative to the other steps. */
  weight: z.int().positive().default(1),
});

export const mistakeSchema = z.strictObject({ misconception: idSchema, explanation: textSchema });
export type Mistake = z.infer<typeof mistakeSchema>;

interface ReportedMistake extends Mistake {
  /** The item, bucket or reply concerned, in a step that can have several mistakes. */
  subject?: string;
}

export interface StepResult {
  /** An integer from 0 to 100. */
  score: number;
  mistakes: ReportedMistake[];
  misconceptionIds: string[];
  achievementIds: string[];
}

export type GuessStrategy = 'first' | 'longest' | 'median' | 'shortest' | 'true' | 'false';
export type Strategy = 'sensible' | 'random' | 'idle' | 'badHabit' | GuessStrategy;

/** The input of the time model for one state. */
export interface TurnDescription {
  /** Course text on screen. The model counts each distinct text once per run. */
  texts: string[];
  decisions: ('simple' | 'planning')[];
  simulationSec?: number;
}

export interface StepRules<Step, State, Move> {
  /** `draft`: a move is the whole answer and replaces the previous one. `turns`: moves are final. */
  inputMode: 'draft' | 'turns';
  moveSchema: z.ZodType<Move>;
  createInitialState(step: Step, seed: number): State;
  isLegalMove(state: State, move: Move): boolean;
  applyMove(state: State, move: Move): State;
  isComplete(state: State): boolean;
  /** Also called on incomplete states, because a timeout submits the step as it stands. */
  getResult(state: State): StepResult;
  /** Plays for a simulated learner. A strategy that does not apply to the kind plays randomly. */
  chooseMove(state: State, strategy: Strategy, random: Random): Move;
  describeTurn(state: State): TurnDescription;
}

export function createStepResult(score: number, mistakes: ReportedMistake[]): StepResult {
  return {
    score,
    mistakes,
    misconceptionIds: mistakes.map((mistake) => mistake.misconception),
    achievementIds: [],
  };
}

export function listPromptTexts({ prompt, exhibit }: z.infer<typeof baseStepSchema>): string[] {
  if (!exhibit) return [prompt];
  return [
    prompt,
    exhibit.title,
    ...exhibit.lines.map(({ text, value = '' }) => `${text} ${value}`),
  ];
}
