import { globSync } from 'node:fs';
import { COURSE } from '@money-quests/course';
import type { Page } from '@playwright/test';
import { playSteps } from '../apps/mobile/test/drivers/play-steps.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import {
  addFirstIncome,
  createLearner,
  expect,
  getVisibleText,
  openTab,
  pressButton,
  signInLearner,
  signUpThroughScreens,
  test,
  waitForAnimationFrame,
  waitForHome,
  waitForPrecache,
} from './support/index.ts';

test.use({ serviceWorkers: 'allow', contextOptions: { reducedMotion: 'no-preference' } });

/** Starts on Home, and waits for a Lottie animation and a chart, which both load lazily. */
async function playGameAndOpenChart(page: Page): Promise<void> {
  await pressButton(page, 'Continue');
  await playSteps(createPageAdapter(page), COURSE.quests[0]!.activities[0]!.steps);
  await waitForAnimationFrame(page.getByTestId(/^badge-animation-/).first());
  await pressButton(page, 'Back');
  await addFirstIncome(page, '20');
  await expect(page.getByLabel(/^Bar chart/).locator('svg')).toBeVisible();
}

test('the app is installable', async ({ page, context }) => {
  await page.goto('/');
  await waitForPrecache(page);
  const devTools = await context.newCDPSession(page);

  const manifest = await devTools.send('Page.getAppManifest');
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  expect(manifest).toMatchObject({ errors: [], manifest: { name: 'Money Quests' } });
  // Every Playwright context is an incognito profile.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('one visit caches every script, binary and font of the build', async ({
  page,
  browserAppDirectory,
}) => {
  const fileNames = globSync('{_expo,assets}/**/*.{js,wasm,woff2}', { cwd: browserAppDirectory });
  await page.goto('/');
  await waitForPrecache(page);

  const cachedPaths = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]!);
    return (await cache.keys()).map((request) => new URL(request.url).pathname);
  });

  expect(fileNames).not.toEqual([]);
  expect(cachedPaths).toEqual(expect.arrayContaining(fileNames.map((fileName) => `/${fileName}`)));
});

test('the app starts and plays, with animations and charts, while the server is stopped', async ({
  page,
  context,
  server,
}) => {
  await signInLearner(page, await createLearner(server));
  await waitForPrecache(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  await server.close();

  const offlinePage = await context.newPage();
  await offlinePage.goto('/');

  await playGameAndOpenChart(offlinePage);
});

test('a return visit reaches Home while every network request hangs', async ({
  page,
  context,
  server,
}) => {
  await signInLearner(page, await createLearner(server));
  await waitForPrecache(page);
  await context.route('**/*', () => undefined);

  await page.reload();

  await waitForHome(page);
});

test('the leaderboard shows its cached copy while the server is stopped', async ({
  page,
  server,
}) => {
  await signInLearner(page, await createLearner(server, { nickname: 'Maple_Fox' }));
  await openTab(page, 'Leaderboard');
  await expect(page.getByLabel(/^Place 1: Maple_Fox/)).toBeVisible();
  await waitForPrecache(page);
  await server.close();

  await page.reload();

  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(page.getByLabel(/^Place 1: Maple_Fox/)).toBeVisible();
});

test('the app contacts no other host', async ({ page, context, server }) => {
  const origins = new Set<string>();
  const blockedUris: string[] = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.exposeFunction('recordBlockedUri', (uri: string) => blockedUris.push(uri));
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => recordBlockedUri(event.blockedURI))",
  );

  await signUpThroughScreens(page, 'Maple_Fox');
  await playGameAndOpenChart(page);

  expect([...origins]).toEqual([server.url]);
  expect(blockedUris).toEqual([]);
});
