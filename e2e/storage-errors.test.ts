import type { CDPSession, Locator } from '@playwright/test';
import {
  createLearner,
  expect,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  signInLearner,
  test,
  waitForHome,
} from './support/index.ts';

test('a second tab shows a message until the first is closed', async ({
  page,
  context,
  server,
}) => {
  await signInLearner(page, await createLearner(server));

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(getVisibleText(secondTab, 'Open in another tab')).toBeVisible();

  await page.close();
  await waitForHome(secondTab);
});

test.describe('when a write meets a full disk', () => {
  let devTools: CDPSession;
  let extraTimeSwitch: Locator;

  test.beforeEach(async ({ page, context, server }) => {
    await signInLearner(page, await createLearner(server));
    await openTab(page, 'Profile');
    await expect(getVisibleText(page, 'All your work is sent')).toBeVisible();
    devTools = await context.newCDPSession(page);
    await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
    extraTimeSwitch = page.getByRole('switch', { name: 'Extra time' });
    await extraTimeSwitch.click();
  });

  test('a message is shown', async ({ page }) => {
    await expect(getVisibleText(page, 'This device is out of space')).toBeVisible();
  });

  test('it can be repeated once space is free', async ({ page, server }) => {
    await getButton(page, 'OK').waitFor();
    await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
    await pressButton(page, 'OK');
    await expect(extraTimeSwitch).not.toBeChecked();

    await extraTimeSwitch.click();

    await expect(extraTimeSwitch).toBeChecked();
  });
});

test('a page served without HTTPS shows a message', async ({ page, server }) => {
  // Loopback addresses count as secure, so the test server answers for an intercepted origin.
  const insecureOrigin = 'http://money-quests.test';
  await page.route(`${insecureOrigin}/**`, async (route) => {
    const url = route.request().url().replace(insecureOrigin, server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });

  await page.goto(insecureOrigin);

  await expect(getVisibleText(page, 'This page needs HTTPS')).toBeVisible();
});
