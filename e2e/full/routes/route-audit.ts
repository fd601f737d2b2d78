import type { TestServer } from '@money-quests/server/test';
import type { Page } from '@playwright/test';
import { createLearner, getVisibleText, pressButton, signInLearner } from '../../support/index.ts';
import { auditState } from '../audit/index.ts';

/** Keyed by file name under src/app. Each function visits and audits the states of its route. */
export type RouteAudits = Record<string, (page: Page, server: TestServer) => Promise<void>>;

/** The longest nickname that the rules allow. */
export const LONG_NICKNAME = 'Marmalade_Otter7';

/** Waits until `text` is visible, then audits the state and names it after `text`. */
export async function auditStateWithText(page: Page, text: string | RegExp): Promise<void> {
  await getVisibleText(page, text).first().waitFor();
  await auditState(page, String(text).replace(/\W+/g, ' ').trim());
}

/** Opens a dialog with the button named `buttonName`, audits it, and closes it with Escape. */
export async function auditDialog(page: Page, buttonName: string | RegExp): Promise<void> {
  await pressButton(page, buttonName);
  const dialog = page.getByRole('dialog');
  await auditState(page, `dialog ${await dialog.getAttribute('aria-label')}`);
  await page.keyboard.press('Escape');
  await dialog.waitFor({ state: 'detached' });
}

/** Fails every API request. The app's files still load, as they would from the service worker. */
export async function blockApiRequests(page: Page): Promise<void> {
  await page.route(
    ({ pathname }) => /^\/(api|auth)\//.test(pathname),
    (route) => route.abort('internetdisconnected'),
  );
}

/** Reloads the route without the API, and audits its cached copy. */
export async function auditOfflineBanner(page: Page): Promise<void> {
  await blockApiRequests(page);
  await page.reload();
  await auditStateWithText(page, 'This is the last copy saved on this device.');
}

/** Makes every later write to the device's database fail. */
export async function exhaustStorageQuota(page: Page, server: TestServer): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
}

/** Ends on Home, as a learner who has completed every activity before `nextActivityId`. */
export async function signInNewLearner(page: Page, server: TestServer, nextActivityId?: string) {
  const learner = await createLearner(server, { nickname: LONG_NICKNAME, nextActivityId });
  await signInLearner(page, learner);
  return learner;
}
