import { expect } from '@playwright/test';
import { findChallenge } from '../apps/mobile/test/drivers/course-lookup.ts';
import { playSteps, playUntilStep } from '../apps/mobile/test/drivers/play-steps.ts';
import { openActivity } from './drivers/open-activity.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import { getVisibleText, test } from './support/index.ts';

test('acceptance check 4: a Quest 4 challenge has no timer bar and no time bonus', async ({
  page,
  server,
}) => {
  const challenge = findChallenge(4);
  await openActivity(page, server, challenge);
  const adapter = createPageAdapter(page, async (control) => {
    await expect(page.getByRole('progressbar', { name: 'Time left' })).toHaveCount(0);
    await control.click();
  });
  await playSteps(adapter, challenge.steps);
  await expect(getVisibleText(page, `+${challenge.maxPoints} points`)).toBeVisible();
});

test('acceptance check 5: a timed step in Quest 2 is submitted when the timer reaches 0', async ({
  page,
  server,
}) => {
  const challenge = findChallenge(2);
  await page.clock.install();
  await openActivity(page, server, challenge);
  await playUntilStep(createPageAdapter(page), challenge.steps, 0);
  await expect(page.getByRole('progressbar', { name: 'Time left' })).toBeVisible();

  await page.clock.fastForward(challenge.stepTimeLimitsMs[0]);
  await expect(getVisibleText(page, /^Time's up/)).toBeVisible();
  await expect(getVisibleText(page, challenge.steps[0].feedback)).toBeVisible();
});
