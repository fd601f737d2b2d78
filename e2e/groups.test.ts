import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { FIRST_GAME, FIRST_QUIZ } from '../apps/mobile/test/drivers/course-lookup.ts';
import {
  addExpense,
  confirmRecoveryCode,
  createLearner,
  expect,
  fillField,
  generateNickname,
  getVisibleText,
  openNewDashboard,
  openTab,
  PIN,
  pressButton,
  signInLearner,
  test,
  waitForPrecache,
} from './support/index.ts';

/** Resolves to the state of the printed document when the browser starts to print it. */
async function printDocument(page: Page, buttonName: string) {
  const capture = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    function watchFrame({ target }: Event) {
      if (!(target instanceof HTMLIFrameElement)) return;
      const printed = target.contentDocument!;
      target.contentWindow!.addEventListener('beforeprint', () =>
        resolve({
          heading: printed.querySelector('h1')!.textContent,
          imageCount: printed.images.length,
          fontStatuses: [...printed.fonts].map((font) => font.status),
        }),
      );
    }
    document.addEventListener('load', watchFrame, { capture: true });
    return { promise };
  });
  await pressButton(page, buttonName);
  return capture.evaluate(({ promise }) => promise);
}

test('acceptance check 8: a learner who enters K7PX2M is on the dashboard within 10 seconds', async ({
  page,
  server,
  openSecondDevice,
}) => {
  server.nextJoinCodes.push('K7PX2M');
  await openNewDashboard(page, server);
  const learner = await createLearner(server);
  const learnerPage = await openSecondDevice();
  await signInLearner(learnerPage, learner);

  await openTab(learnerPage, 'Profile');
  await pressButton(learnerPage, 'Join group');
  await fillField(learnerPage, 'Join code', 'K7PX2M');
  await pressButton(learnerPage, 'Find group');
  await pressButton(learnerPage, 'Join this group');

  await expect(getVisibleText(page, learner.nickname)).toBeVisible({ timeout: 10_000 });
});

test('acceptance check 9: Member detail shows progress and no budget data', async ({
  page,
  server,
  openSecondDevice,
}) => {
  const group = await openNewDashboard(page, server);
  const learner = await createLearner(server, {
    nickname: 'Maple_Fox',
    nextActivityId: FIRST_QUIZ.id,
  });
  await learner.client.joinGroup({ body: { code: group.joinCode } });
  const learnerPage = await openSecondDevice();
  await signInLearner(learnerPage, learner);
  await openTab(learnerPage, 'Budget');
  await addExpense(learnerPage, { amount: '73.19', category: 'Snacks', note: 'Secret gift' });
  const syncResponse = learnerPage.waitForResponse(/\/api\/progress/);
  await learnerPage.reload();
  await syncResponse;

  const detailResponse = page.waitForResponse(`**/members/${learner.id}`);
  await pressButton(page, /^Maple_Fox/);

  const budgetPattern = /73\.19|:7319\b|Snacks|Secret gift/i;
  await expect(page.getByLabel(`${FIRST_GAME.title}. Completed`)).toBeVisible();
  await expect(page.locator('body')).not.toContainText(budgetPattern);
  expect(await (await detailResponse).text()).not.toMatch(budgetPattern);
});

test("the projector's link carries the join code through sign-up and a reload", async ({
  page,
  server,
  openSecondDevice,
}) => {
  await openNewDashboard(page, server);
  await pressButton(page, 'Projector view');
  const learnerPage = await openSecondDevice();

  await learnerPage.goto(await getVisibleText(page, /\/join\//).innerText());
  await pressButton(learnerPage, "I'm new here");
  await fillField(learnerPage, 'Nickname', generateNickname());
  await fillField(learnerPage, 'PIN', PIN);
  await pressButton(learnerPage, 'Create account');
  await learnerPage.waitForURL('/recovery-code');
  await learnerPage.reload();
  await confirmRecoveryCode(learnerPage);
  await pressButton(learnerPage, 'Save');
  await pressButton(learnerPage, 'Join this group');

  await expect(getVisibleText(page, '1 member')).toBeVisible();
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  const GROUP_NAME = '</title><img src=x> & "Co"';

  test.beforeEach(async ({ page, server, context }) => {
    const group = await openNewDashboard(page, server, GROUP_NAME);
    const learner = await createLearner(server, { nickname: '1e5' });
    await learner.client.joinGroup({ body: { code: group.joinCode } });
    await getVisibleText(page, 'Next meeting').waitFor();
    await waitForPrecache(page);
    await context.setOffline(true);
  });

  test('the report prints with its fonts, and the group name as text', async ({ page }) => {
    expect(await printDocument(page, 'Print report')).toEqual({
      heading: GROUP_NAME,
      imageCount: 0,
      fontStatuses: ['loaded', 'loaded', 'loaded'],
    });
  });

  test('the CSV file has a byte order mark, and a numeric nickname as text', async ({ page }) => {
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export CSV');
    const text = await readFile(await (await download).path(), 'utf8');
    expect(text).toMatch(/^\ufeffNickname,.*\r\n'1e5,0,/);
  });
});
