import { createDebrief } from '@money-quests/rules/games';
import { deriveSeed } from '@money-quests/rules/random';
import { gameStepRules, replayMoves, scoreStep, simulateMoves } from '@money-quests/rules/steps';
import { expect } from '@playwright/test';
import { FIRST_GAME } from '../apps/mobile/test/drivers/course-lookup.ts';
import { playMoves, playUntilStep } from '../apps/mobile/test/drivers/play-steps.ts';
import { listMovePresses } from '../apps/mobile/test/drivers/step-presses.ts';
import { openActivity } from './drivers/open-activity.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import { getVisibleText, pressButton, test } from './support/index.ts';

async function playGame(page, server, strategy, moveCount?: number) {
  await openActivity(page, server, FIRST_GAME);
  const adapter = createPageAdapter(page);
  const seed = await playUntilStep(adapter, FIRST_GAME.steps, 0);
  const [moves] = simulateMoves(FIRST_GAME.steps, seed, { strategy });
  await playMoves(adapter, FIRST_GAME.steps, seed, 0, moves.slice(0, moveCount));
  return { step: FIRST_GAME.steps[0], seed: deriveSeed(seed, 0), moves };
}

/** Plays sensibly from the costliest decision of `moves`, and returns the score of that run. */
async function playRewind(page, { step, seed, moves }) {
  const { rules, initialState } = gameStepRules.createInitialState(step, seed);
  const { moveIndex } = createDebrief(rules, initialState, moves).costliestDecision!;
  const adapter = createPageAdapter(page);
  let state = replayMoves(gameStepRules, step, seed, moves.slice(0, moveIndex));
  while (!gameStepRules.isComplete(state)) {
    const move = rules.chooseSensibleMove(rules.getObservation(state.currentState));
    for (const control of listMovePresses(step, state, move)) await adapter.pressControl(control);
    state = gameStepRules.applyMove(state, move);
  }
  return gameStepRules.getResult(state).score;
}

test('a game resumes at the same move after the app is killed', async ({ page, server }) => {
  await playGame(page, server, 'sensible', 6);
  const board = page.getByTestId('step-0-answering-6');
  const expectedText = await board.textContent();

  await page.reload();
  await pressButton(page, 'Resume');
  await expect(board).toHaveText(expectedText);
});

test('playing a rewind to its end leaves the score unchanged', async ({ page, server }) => {
  const game = await playGame(page, server, 'badHabit');
  const { score } = scoreStep(game.step, game.seed, game.moves);
  await pressButton(page, 'See how you did');
  await pressButton(page, 'Rewind to that moment');

  const rewindScore = await playRewind(page, game);
  await expect(getVisibleText(page, /^Same luck/)).toContainText(
    `would score ${rewindScore}. Your real run scored ${score}.`,
  );

  await pressButton(page, 'Back to my run');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('img', { name: `Score ${score} out of 100` })).toBeVisible();
});
