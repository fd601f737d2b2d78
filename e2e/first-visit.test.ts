import {
  createLearner,
  expect,
  getButton,
  getVisibleText,
  pressButton,
  signInLearner,
  test,
  waitForHome,
} from './support/index.ts';

const DEFERRED_CHUNK_PATTERN = /\/chunk-\w+\.js$/;
const BACKGROUND_FILE_PATTERN = /\/(chunk|opsqlite-web|animation-view|chart-view)-\w+\.js$/;
const MAX_FIRST_VISIT_BYTES = 650 * 1024;

test('Welcome needs at most 650 KiB', async ({ page }) => {
  await page.route(BACKGROUND_FILE_PATTERN, () => undefined);
  await page.goto('/');
  await getButton(page, "I'm a learner").waitFor();

  const byteCount = await page.evaluate(() =>
    performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .reduce((sum, entry) => sum + entry.transferSize, 0),
  );

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_FIRST_VISIT_BYTES);
});

test('a press on Welcome shows a loading state until the deferred chunk arrives', async ({
  page,
}) => {
  const release = Promise.withResolvers();
  await page.route(DEFERRED_CHUNK_PATTERN, (route) => release.promise.then(() => route.continue()));
  await page.goto('/');

  await pressButton(page, "I'm a learner");
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  release.resolve(undefined);

  await expect(getButton(page, 'Create account')).toBeVisible();
});

test('a failed download of the deferred chunk can be retried', async ({ page }) => {
  await page.route(DEFERRED_CHUNK_PATTERN, (route) => route.abort());
  const backgroundFailure = page.waitForEvent('requestfailed');
  await page.goto('/');
  await backgroundFailure;
  await pressButton(page, "I'm a learner");
  await expect(getVisibleText(page, "The game didn't finish loading")).toBeVisible();

  await page.unroute(DEFERRED_CHUNK_PATTERN);
  await pressButton(page, 'Try again');

  await expect(getButton(page, 'Create account')).toBeVisible();
});

test('a failed download of the deferred chunk does not sign the learner out', async ({
  page,
  server,
}) => {
  await signInLearner(page, await createLearner(server));
  await page.route(DEFERRED_CHUNK_PATTERN, (route) => route.abort());
  await page.reload();
  await expect(getVisibleText(page, "The game didn't finish loading")).toBeVisible();

  await page.unroute(DEFERRED_CHUNK_PATTERN);
  await pressButton(page, 'Try again');

  await waitForHome(page);
});
