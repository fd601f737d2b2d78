import type { BrowserContext, Page, Request } from '@playwright/test';
import { playSteps } from '../apps/mobile/test/drivers/play-steps.ts';
import { QUIZ } from '../apps/mobile/test/support/quiz.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import {
  addExpense,
  addFirstIncome,
  createLearner,
  downloadBudget,
  expect,
  fillField,
  getButton,
  getFigure,
  openNewBudget,
  openTab,
  PIN,
  pressButton,
  signInLearner,
  test,
  uploadBudget,
  waitForPrecache,
} from './support/index.ts';

const PRIVATE_PATTERN = /7,?319\.?46|4,?286\.?53|allowance|family.{1,3}support|medicine|\bsaver\b/i;

/** Enters every value that PRIVATE_PATTERN matches and earns the Saver badge. */
async function enterPrivateData(page: Page) {
  await addFirstIncome(page, '7319.46');
  await addExpense(page, { amount: '4286.53', category: 'Family support', note: 'Medicine' });
  for (const amount of ['1', '2', '3']) await addExpense(page, { amount, category: 'Savings' });
  await expect(page.getByTestId('badge-animation-saver')).toBeVisible();
  await pressButton(page, 'Keep going');
}

function recordRequests(context: BrowserContext): Request[] {
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));
  return requests;
}

async function serializeRequest(request: Request): Promise<string> {
  return JSON.stringify([request.url(), await request.allHeaders(), request.postData()]);
}

test('no request carries budget data, also when the learner syncs afterwards', async ({
  page,
  context,
  server,
}) => {
  const requests = recordRequests(context);
  await signInLearner(page, await createLearner(server, { nextActivityId: QUIZ.id }));
  await enterPrivateData(page);

  await page.goto(`/activity/${QUIZ.id}`);
  const pushPromise = page.waitForResponse(
    (response) => response.ok() && /"moves"/.test(response.request().postData() ?? ''),
    { timeout: 0 },
  );
  await playSteps(createPageAdapter(page), QUIZ.steps);
  await pushPromise;

  const traffic = await Promise.all(requests.map(serializeRequest));
  expect(traffic.filter((request) => PRIVATE_PATTERN.test(request))).toEqual([]);
});

test.describe('with the app cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the budget works offline and attempts no request', async ({ page, context, server }) => {
    await signInLearner(page, await createLearner(server));
    await waitForPrecache(page);
    await context.setOffline(true);
    const failedUrls: string[] = [];
    context.on('requestfailed', (request) => failedUrls.push(request.url()));

    await enterPrivateData(page);
    await expect(page.getByRole('img', { name: /^Bar chart/ })).toContainText('Plan');
    await uploadBudget(page, await downloadBudget(page));
    await expect(page.getByRole('status')).toContainText('Nothing new to add');
    expect(failedUrls).toEqual([]);
  });
});

test.describe('on a shared device', () => {
  let owner: { nickname: string };

  test.beforeEach(async ({ page, server }) => {
    owner = await openNewBudget(page, server);
    await addFirstIncome(page, '25');
    await openTab(page, 'Profile');
    await pressButton(page, 'Sign out');
    await page.waitForURL('/welcome');
  });

  test("the next learner does not see the owner's budget", async ({ page, server }) => {
    await openNewBudget(page, server);
    await expect(getButton(page, 'Add your first income')).toBeVisible();
  });

  test("deleting another account keeps the owner's budget", async ({ page, server }) => {
    await openNewBudget(page, server);
    await addFirstIncome(page, '40');
    await openTab(page, 'Profile');
    await pressButton(page, 'Delete account');
    await fillField(page, 'PIN', PIN);
    await pressButton(page, 'Delete forever');
    await page.waitForURL('/welcome');

    await signInLearner(page, owner);
    await openTab(page, 'Budget');
    await expect(getFigure(page, 'Income: $25.00')).toBeVisible();
  });
});
