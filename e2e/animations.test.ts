import { expect, type Page } from '@playwright/test';
import { playSteps } from '../apps/mobile/test/drivers/play-steps.ts';
import { QUIZ } from '../apps/mobile/test/support/quiz.ts';
import { createPageAdapter } from './drivers/page-adapter.ts';
import {
  createLearner,
  getButton,
  pressButton,
  signInLearner,
  test,
  waitForAnimationFrame,
} from './support/index.ts';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function completeQuiz(page: Page, server: { url: string }) {
  await signInLearner(page, await createLearner(server, { nextActivityId: QUIZ.id }));
  await page.getByRole('heading', { name: QUIZ.title }).waitFor();
  await pressButton(page, 'Continue');
  await playSteps(createPageAdapter(page), QUIZ.steps);
}

/** Aborts every request to another origin, and returns the array that collects their URLs. */
async function blockExternalRequests(page: Page, serverUrl: string) {
  const externalUrls: string[] = [];
  await page.route(
    (url) => url.origin !== new URL(serverUrl).origin,
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );
  return externalUrls;
}

test('the badge animation renders from the bundled wasm', async ({ page, server }) => {
  const externalUrls = await blockExternalRequests(page, server.url);
  await completeQuiz(page, server);
  await waitForAnimationFrame(page.getByTestId('badge-animation-perfect-quiz'));
  expect(externalUrls).toEqual([]);
});

test('Results works without a CDN fallback when the wasm fails to load', async ({
  page,
  server,
}) => {
  const externalUrls = await blockExternalRequests(page, server.url);
  await page.route(/dotlottie-player.*\.wasm/, (route) => route.abort());
  await completeQuiz(page, server);
  await expect(page.getByTestId('badge-animation-perfect-quiz')).toContainText('Perfect quiz');
  await expect(getButton(page, 'Next')).toBeEnabled();
  await expect(page.locator('canvas')).toHaveCount(0);
  expect(externalUrls).toEqual([]);
});
