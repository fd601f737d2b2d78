import { createSimulatedGroup } from '@money-quests/server/test';
import { simulateMoves } from '@money-quests/rules/steps';
import { expect, type Page } from '@playwright/test';
import { ACTIVITIES } from '../../apps/mobile/test/drivers/course-lookup.ts';
import { playMoves, playUntilStep } from '../../apps/mobile/test/drivers/play-steps.ts';
import { openActivity } from '../drivers/open-activity.ts';
import { createPageAdapter } from '../drivers/page-adapter.ts';
import { addExpense, addFirstIncome, getFigure, openNewBudget } from '../support/budget.ts';
import {
  createLearner,
  getVisibleText,
  signInLeader,
  signInLearner,
  test,
} from '../support/index.ts';
import { setFixedSeed } from '../support/seeds.ts';

function saveScreenshot(page: Page, name: string) {
  return page.screenshot({ path: `docs/images/${name}.png` });
}

test('Home', async ({ page, server }) => {
  const nextActivity = ACTIVITIES[16];
  await signInLearner(
    page,
    await createLearner(server, { nickname: 'Maple_Fox', nextActivityId: nextActivity.id }),
  );
  await expect(getVisibleText(page, nextActivity.title)).toBeVisible();
  await saveScreenshot(page, 'home');
});

for (const gameId of ['the-deal', 'debt-hydra']) {
  test(gameId, async ({ context, page, server }) => {
    const activity = ACTIVITIES.find(({ steps }) => steps[0].gameId === gameId)!;
    await setFixedSeed(context);
    await openActivity(page, server, activity);
    const adapter = createPageAdapter(page);
    const seed = await playUntilStep(adapter, activity.steps, 0);
    const [moves] = simulateMoves(activity.steps, seed, { strategy: 'sensible' });
    await playMoves(adapter, activity.steps, seed, 0, moves.slice(0, 1));
    await saveScreenshot(page, gameId);
  });
}

test('Budget', async ({ page, server }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openNewBudget(page, server);
  await addFirstIncome(page, '120');
  await addExpense(page, { amount: '42', category: 'Transport' });
  await addExpense(page, { amount: '18.50', category: 'Snacks' });
  await expect(getFigure(page, 'Balance: $59.50')).toBeVisible();
  await expect(page.getByRole('main').getByText(/^Logged/)).toBeHidden();
  await saveScreenshot(page, 'budget');
});

test('Group dashboard', async ({ page, server }) => {
  const { leader, group } = await createSimulatedGroup(server, 24);
  await page.setViewportSize({ width: 1366, height: 768 });
  await signInLeader(page, leader);
  await page.getByRole('button', { name: group.name }).click();
  await expect(page.getByRole('heading', { name: 'Next meeting' })).toBeVisible();
  await saveScreenshot(page, 'dashboard');
});
