import { deriveSeed } from '@money-quests/rules/random';
import { getStepRules, simulateMoves, type Step } from '@money-quests/rules/steps';
import { createButton, type Control } from './control.ts';
import { listMovePresses } from './step-presses.ts';

/** Implemented once for React Native Testing Library and once for Chromium. */
export interface ScreenAdapter {
  pressControl(control: Control): Promise<void>;
  waitForTestId(testId: string): Promise<void>;
  readText(pattern: RegExp): Promise<string>;
}

export async function readSeed(screen: ScreenAdapter): Promise<number> {
  return Number((await screen.readText(/shuffle no\. \d+/)).replace(/\D/g, ''));
}

/** Makes `moves` on a step that has just started. */
export async function playMoves(
  screen: ScreenAdapter,
  steps: readonly Step[],
  seed: number,
  stepIndex: number,
  moves: readonly unknown[],
): Promise<void> {
  const step = steps[stepIndex]!;
  const rules = getStepRules(step);
  let state = rules.createInitialState(step, deriveSeed(seed, stepIndex));
  await screen.waitForTestId(`step-${stepIndex}-answering-0`);
  for (const [moveIndex, move] of moves.entries()) {
    for (const control of listMovePresses(step, state, move)) await screen.pressControl(control);
    await screen.waitForTestId(`step-${stepIndex}-answering-${moveIndex + 1}`);
    state = rules.applyMove(state, move);
  }
}

/** Plays from the intro card to the last Continue, and returns the seed. */
export async function playSteps(
  screen: ScreenAdapter,
  steps: readonly Step[],
  chooseMoves = (seed: number) => simulateMoves(steps, seed, { strategy: 'sensible' }),
): Promise<number> {
  const seed = await readSeed(screen);
  await screen.pressControl(createButton('Start'));
  for (const [stepIndex, moves] of chooseMoves(seed).entries()) {
    await playMoves(screen, steps, seed, stepIndex, moves);
    const isDraft = getStepRules(steps[stepIndex]!).inputMode === 'draft';
    await screen.pressControl(createButton(isDraft ? 'Check' : 'See how you did'));
    await screen.waitForTestId(`step-${stepIndex}-submitted-${moves.length}`);
    await screen.pressControl(createButton('Continue'));
  }
  return seed;
}

/** Plays from the intro card to the start of the step at `stepIndex`, and returns the seed. */
export async function playUntilStep(
  screen: ScreenAdapter,
  steps: readonly Step[],
  stepIndex: number,
): Promise<number> {
  const seed = await playSteps(screen, steps.slice(0, stepIndex));
  await screen.waitForTestId(`step-${stepIndex}-answering-0`);
  return seed;
}
