import { COURSE } from '@money-quests/course';
import { expect } from '@playwright/test';
import { createLearner, getButton, pressButton, signInLearner, test } from './support/index.ts';

const LAST_ACTIVITY = COURSE.quests[0].activities.at(-1)!;

test('Continue is visible on Home without scrolling', async ({ page, server }) => {
  await signInLearner(page, await createLearner(server));
  await expect(getButton(page, 'Continue')).toBeInViewport({ ratio: 1 });
});

test('the Quest map opens at the current activity', async ({ page, server }) => {
  await signInLearner(page, await createLearner(server, { nextActivityId: LAST_ACTIVITY.id }));
  await pressButton(page, /^Quest 1/);
  const row = page.getByRole('button', { name: LAST_ACTIVITY.title });
  await expect(row.getByLabel('You are here')).toBeInViewport();
});
