import { getItemAt } from '@money-quests/rules/collections';
import { scoreRun } from '@money-quests/rules/progress';
import { deriveSeed } from '@money-quests/rules/random';
import { getStepRules, InvalidMovesError, type Step } from '@money-quests/rules/steps';
import { z } from 'zod';

/** An unfinished attempt, as it is stored on the device after each move. */
const runSchema = z.object({
  seed: z.int(),
  stepIndex: z.int(),
  stepStatus: z.enum(['answering', 'submitted', 'timedOut']),
  /** One entry per step. */
  moves: z.array(z.array(z.unknown())),
  stepTimesUsedMs: z.array(z.int()),
});
export type Run = z.infer<typeof runSchema>;

export function createRun(steps: readonly Step[], seed: number): Run {
  return {
    seed,
    stepIndex: 0,
    stepStatus: 'answering',
    moves: steps.map(() => []),
    stepTimesUsedMs: steps.map(() => 0),
  };
}

/** Returns null when nothing is saved, or when a course update has made the saved moves illegal. */
export function restoreRun(steps: readonly Step[], savedValue: unknown): Run | null {
  const { data: run } = runSchema.safeParse(savedValue);
  if (!run) return null;
  try {
    scoreRun(steps, run.seed, run.moves);
    return run;
  } catch (error) {
    if (error instanceof InvalidMovesError) return null;
    throw error;
  }
}

export function getStepSeed(run: Run): number {
  return deriveSeed(run.seed, run.stepIndex);
}

export function getStepMoves(run: Run): unknown[] {
  return getItemAt(run.moves, run.stepIndex);
}

export function getStepTimeUsedMs(run: Run): number {
  return getItemAt(run.stepTimesUsedMs, run.stepIndex);
}

export function addMove(run: Run, step: Step, move: unknown): Run {
  const stepMoves =
    getStepRules(step).inputMode === 'draft' ? [move] : [...getStepMoves(run), move];
  return {
    ...run,
    moves: run.moves.map((moves, index) => (index === run.stepIndex ? stepMoves : moves)),
  };
}

export function advanceRun(run: Run): Run {
  return { ...run, stepIndex: run.stepIndex + 1, stepStatus: 'answering' };
}

export function addTimeUsed(run: Run, elapsedMs: number): Run {
  const stepTimesUsedMs = run.stepTimesUsedMs.map((usedMs, index) =>
    index === run.stepIndex ? usedMs + elapsedMs : usedMs,
  );
  return { ...run, stepTimesUsedMs };
}
