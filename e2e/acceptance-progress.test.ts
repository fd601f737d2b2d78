import { COURSE } from '@money-quests/course';
import type { Page } from '@playwright/test';
import { escapePattern } from '../apps/mobile/test/drivers/control.ts';
import { playSteps } from '../apps/mobile/test/drivers/play-steps.ts';
import { createQuizAttempt, playQuiz, QUIZ } from '../apps/mobile/test/support/quiz.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import {
  createLearner,
  expect,
  getButton,
  getServerTotal,
  getVisibleText,
  openTab,
  pressButton,
  signInLearner,
  test,
  waitForAnimationFrame,
  waitForPrecache,
} from './support/index.ts';

const FIRST_QUEST = COURSE.quests[0]!;

function getActivityButton(page: Page, { title }: { title: string }) {
  return getButton(page, new RegExp(`^${escapePattern(title)} `));
}

test('acceptance check 2: a score of 80 awards 80 points and opens the next activity', async ({
  page,
  server,
}) => {
  const nextActivity = FIRST_QUEST.activities[FIRST_QUEST.activities.indexOf(QUIZ) + 1]!;
  await signInLearner(page, await createLearner(server, { nextActivityId: QUIZ.id }));
  await pressButton(page, /^Quest 1/);
  await expect(getActivityButton(page, nextActivity)).toBeDisabled();

  await getActivityButton(page, QUIZ).click();
  await playQuiz(createPageAdapter(page), 80);

  await expect(getVisibleText(page, '+80 points')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getActivityButton(page, QUIZ)).toContainText('Completed');
  await expect(getActivityButton(page, nextActivity)).toBeEnabled();
});

test('acceptance check 3: a replay adds only the points above the best result', async ({
  page,
  server,
}) => {
  const learner = await createLearner(server, { nextActivityId: QUIZ.id });
  const { totalPoints: initialTotal } = await learner.client.pushAttempt({
    body: createQuizAttempt(80),
  });
  await signInLearner(page, learner);
  await page.goto(`/activity/${QUIZ.id}`);

  await playQuiz(createPageAdapter(page), 90);
  await expect(getVisibleText(page, '+10 points')).toBeVisible();

  await pressButton(page, 'Play again');
  await playQuiz(createPageAdapter(page), 70);
  await expect(getVisibleText(page, '+0 points')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByTestId('total-points')).toHaveText(`${initialTotal + 10} points`);
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, 'All your work is sent')).toBeVisible();
  expect(await getServerTotal(learner)).toBe(initialTotal + 10);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 10: an offline result persists and is sent on reconnection', async ({
    page,
    context,
    server,
  }) => {
    const learner = await createLearner(server, { nextActivityId: QUIZ.id });
    const initialTotal = await getServerTotal(learner);
    await signInLearner(page, learner);
    await waitForPrecache(page);
    await context.setOffline(true);
    await pressButton(page, 'Continue');
    await playQuiz(createPageAdapter(page), 80);
    await expect(getVisibleText(page, '+80 points')).toBeVisible();

    await page.goto('/');
    await expect(page.getByTestId('total-points')).toHaveText(`${initialTotal + 80} points`);
    await openTab(page, 'Profile');
    await expect(getVisibleText(page, '2 updates not sent yet')).toBeVisible();
    expect(await getServerTotal(learner)).toBe(initialTotal);

    await context.setOffline(false);

    await expect(getVisibleText(page, 'All your work is sent')).toBeVisible();
    expect(await getServerTotal(learner)).toBe(initialTotal + 80);
  });
});

test('acceptance check 11: the Quest 1 badge animates on Results and is earned on Badges', async ({
  page,
  server,
}) => {
  const lastActivity = FIRST_QUEST.activities.at(-1)!;
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await signInLearner(page, await createLearner(server, { nextActivityId: lastActivity.id }));
  await pressButton(page, 'Continue');

  await playSteps(createPageAdapter(page), lastActivity.steps);

  await waitForAnimationFrame(page.getByTestId('badge-animation-quest-1'));
  await page.goto('/badges');
  await expect(page.getByTestId('badge-quest-1')).toContainText('Earned on');
  await expect(page.getByTestId('badge-quest-2')).toContainText('Locked');
});
