import { simulateMoves } from '@money-quests/rules/steps';
import { expect } from '@playwright/test';
import { FIRST_GAME } from '../apps/mobile/test/drivers/course-lookup.ts';
import { playMoves, playUntilStep } from '../apps/mobile/test/drivers/play-steps.ts';
import { openActivity } from './drivers/open-activity.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import { getButton, getVisibleText, pressButton, test } from './support/index.ts';
import { setFixedSeed } from './support/seeds.ts';

// On some seeds the rewind below scores 0, which would not differ from the real run.
test.beforeEach(({ context }) => setFixedSeed(context, 7));

async function playGame(page, server, strategy, moveCount?: number) {
  await openActivity(page, server, FIRST_GAME);
  const adapter = createPageAdapter(page);
  const seed = await playUntilStep(adapter, FIRST_GAME.steps, 0);
  const [moves] = simulateMoves(FIRST_GAME.steps, seed, { strategy });
  await playMoves(adapter, FIRST_GAME.steps, seed, 0, moves.slice(0, moveCount));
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
  await playGame(page, server, 'idle');
  await pressButton(page, 'See how you did');
  await pressButton(page, 'Rewind to that moment');

  const backButton = getButton(page, 'Back to my run');
  const nextButton = getButton(
    page,
    /^(50-30-20|Start the week|Pay|Skip it|Back to my run)/,
  ).first();
  while ((await nextButton.innerText()) !== 'Back to my run') await nextButton.click();
  await expect(
    getVisibleText(page, /would score [1-9]\d*\. Your real run scored 0\./),
  ).toBeVisible();

  await backButton.click();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('img', { name: 'Score 0 out of 100' })).toBeVisible();
});
