import type { ClientTarget } from '@money-quests/server/test';
import { expect, type Page } from '@playwright/test';
import { createLearner, getVisibleText, pressButton, signInLearner } from '../support/index.ts';

/** Signs in a new learner who has completed everything before `activity`, and opens its intro. */
export async function openActivity(
  page: Page,
  server: ClientTarget,
  activity: { id: string; title: string },
) {
  const learner = await createLearner(server, { nextActivityId: activity.id });
  await signInLearner(page, learner);
  await expect(getVisibleText(page, activity.title)).toBeVisible();
  await pressButton(page, 'Continue');
  return learner;
}
