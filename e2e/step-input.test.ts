import { getItemById } from '@money-quests/rules/collections';
import { simulateMoves } from '@money-quests/rules/steps';
import { expect } from '@playwright/test';
import { findFirstStep } from '../apps/mobile/test/drivers/course-lookup.ts';
import { playMoves, playUntilStep } from '../apps/mobile/test/drivers/play-steps.ts';
import { openActivity } from './drivers/open-activity.ts';
import { createPageAdapter, pressByKeyboard } from './drivers/page-adapter.ts';
import { getButton, getVisibleText, pressButton, test } from './support/index.ts';

test('a drag-sort scores 100 by dragging', async ({ page, server }) => {
  const { activity, step, stepIndex } = findFirstStep('dragsort');
  await openActivity(page, server, activity);
  await playUntilStep(createPageAdapter(page), activity.steps, stepIndex);

  const card = page.getByTestId('sort-card');
  for (let sortedCount = 1; sortedCount <= step.items.length; sortedCount += 1) {
    const cardText = await card.innerText();
    const item = step.items.find(({ text }) => text === cardText);
    await card.dragTo(
      getButton(page, `Put in ${getItemById(step.categories, item.answer[0]).text}`),
      { steps: 5 },
    );
    await expect(getButton(page, /^Take back/)).toHaveCount(sortedCount);
  }
  await pressButton(page, 'Check');
  await expect(getVisibleText(page, 'Spot on!')).toBeVisible();
});

test('a drag-sort scores 100 by keyboard', async ({ page, server }) => {
  const { activity, stepIndex } = findFirstStep('dragsort');
  await openActivity(page, server, activity);
  const adapter = createPageAdapter(page, pressByKeyboard);
  const seed = await playUntilStep(adapter, activity.steps, stepIndex);

  const moves = simulateMoves(activity.steps, seed, { strategy: 'sensible' })[stepIndex];
  await playMoves(adapter, activity.steps, seed, stepIndex, moves);
  await pressByKeyboard(getButton(page, 'Check'));
  await expect(getVisibleText(page, 'Spot on!')).toBeVisible();
});

test("dragging an allocation's slider to its end allocates the total", async ({ page, server }) => {
  const { activity, step, stepIndex } = findFirstStep('allocate');
  await openActivity(page, server, activity);
  await playUntilStep(createPageAdapter(page), activity.steps, stepIndex);

  await page
    .getByTestId('slider-track')
    .first()
    .dragTo(getButton(page, `More: ${step.buckets[0].text}`), { steps: 5 });
  await expect(getVisibleText(page, 'All split')).toBeVisible();
});
