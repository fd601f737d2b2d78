import type { BrowserContext, Page } from '@playwright/test';
import { playQuiz, QUIZ } from '../apps/mobile/test/support/quiz.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import {
  addFirstIncome,
  createLearner,
  expect,
  getButton,
  getServerTotal,
  getVisibleText,
  openTab,
  pressButton,
  signInLearner,
  signUpThroughScreens,
  submitSignIn,
  test,
  waitForHome,
} from './support/index.ts';

/** Starts on Home. Leaves an unsent result and a budget entry, and ends online on Welcome. */
async function signOutOfflineWithLocalData(page: Page, context: BrowserContext): Promise<void> {
  await context.setOffline(true);
  await pressButton(page, 'Continue');
  await playQuiz(createPageAdapter(page), 80);
  await expect(getVisibleText(page, '+80 points')).toBeVisible();
  await pressButton(page, 'Back');
  await addFirstIncome(page, '77.31');
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, /not sent yet/)).toBeVisible();
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');
  await expect(getButton(page, "I'm a learner")).toBeVisible();
  await context.setOffline(false);
}

test('a new learner is in a game within 12 presses of Welcome', async ({ page }) => {
  let pressCount = 0;
  await page.exposeFunction('countPress', () => (pressCount += 1));
  await page.addInitScript("addEventListener('pointerdown', () => countPress(), true)");

  await signUpThroughScreens(page, 'Maple_Fox');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start');

  await expect(page.getByTestId('step-0-answering-0')).toBeVisible();
  expect(pressCount).toBe(7);
});

test("the next learner sees none of the previous learner's data, also after Back", async ({
  page,
  context,
  server,
}) => {
  const firstLearner = await createLearner(server, { nextActivityId: QUIZ.id });
  const secondLearner = await createLearner(server);
  await signInLearner(page, firstLearner);
  await page.goto('/budget');
  await page.goto('/home');
  await waitForHome(page);
  await signOutOfflineWithLocalData(page, context);

  await submitSignIn(page, secondLearner.nickname);
  await expect(page.getByTestId('total-points')).toHaveText('0 points');
  await expect(async () => {
    await page.goBack();
    expect(page.url()).toBe(`${server.url}/budget`);
  }).toPass();

  await expect(getButton(page, 'Add your first income')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(
    new RegExp(`${firstLearner.nickname}|77\\.31`),
  );
  expect(await getServerTotal(secondLearner)).toBe(0);
});

test('a returning learner has the budget back and the unsent result is sent', async ({
  page,
  context,
  server,
}) => {
  const learner = await createLearner(server, { nextActivityId: QUIZ.id });
  const initialTotal = await getServerTotal(learner);
  await signInLearner(page, learner);
  await signOutOfflineWithLocalData(page, context);

  await signInLearner(page, learner);

  await openTab(page, 'Budget');
  await expect(page.getByLabel(/^Balance: .*77\.31/)).toBeVisible();
  await expect.poll(() => getServerTotal(learner)).toBe(initialTotal + 80);
});

test('the cookie left by an offline sign-out does not restore the session', async ({
  page,
  context,
  server,
}) => {
  await signInLearner(page, await createLearner(server));
  await context.setOffline(true);
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await expect(getButton(page, "I'm a learner")).toBeVisible();
  await context.setOffline(false);

  await page.goto('/profile');

  await expect(getButton(page, "I'm a learner")).toBeVisible();
  expect(await context.cookies()).toMatchObject([{ name: 'refresh_token' }]);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('scripts can read no persisted token', async ({ page, context, server }) => {
  const learner = await createLearner(server);
  await signInLearner(page, learner);

  const storedValues = await page.evaluate(() =>
    Object.values(localStorage).map((json) => JSON.parse(json)),
  );

  expect(storedValues).toEqual([
    { accountId: learner.id, tokens: { refreshSecret: expect.any(String) } },
  ]);
  expect(await context.cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
});

test('a reload keeps the session and refreshes the access token', async ({ page, server }) => {
  await signInLearner(page, await createLearner(server, { nickname: 'Maple_Fox' }));

  await page.goto('/leaderboard');

  await expect(page.getByLabel(/^Place 1: Maple_Fox/)).toBeVisible();
});

test('a second device restores the points and badges', async ({
  page,
  server,
  openSecondDevice,
}) => {
  const learner = await createLearner(server, { nextActivityId: QUIZ.id });
  const expectedTotal = (await getServerTotal(learner)) + 100;
  await signInLearner(page, learner);
  await pressButton(page, 'Continue');
  await playQuiz(createPageAdapter(page), 100);
  await expect.poll(() => getServerTotal(learner)).toBe(expectedTotal);

  const secondPage = await openSecondDevice();
  await signInLearner(secondPage, learner);

  await expect(secondPage.getByTestId('total-points')).toHaveText(`${expectedTotal} points`);
  await secondPage.goto('/badges');
  await expect(secondPage.getByTestId('badge-perfect-quiz')).toContainText('Earned on');
});
