import type { Page } from '@playwright/test';
import { FIRST_GAME, FIRST_QUIZ } from '../apps/mobile/test/drivers/course-lookup.ts';
import { playSteps } from '../apps/mobile/test/drivers/play-steps.ts';
import { openActivity } from './drivers/open-activity.ts';
import { createPageAdapter, pressByKeyboard } from './drivers/page-adapter.ts';
import {
  createLearner,
  expect,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  signInLearner,
  test,
} from './support/index.ts';

async function openFirstGameWithSetting(page: Page, server, settingName: string) {
  await signInLearner(page, await createLearner(server));
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: settingName }).click();
  await page.getByRole('switch', { name: settingName, checked: true }).waitFor();
  await openTab(page, 'Home');
  await pressButton(page, 'Continue');
}

/** Plays from the intro to Results, and counts the CSS and Lottie animations that start. */
async function countAnimationsInFirstGame(page: Page): Promise<number> {
  const events = await page.evaluateHandle(() => {
    const events: Event[] = [];
    addEventListener('animationstart', (event) => events.push(event));
    addEventListener('transitionrun', (event) => events.push(event));
    return events;
  });
  await playSteps(createPageAdapter(page), FIRST_GAME.steps);
  await getButton(page, 'Next').waitFor();
  const lottieCount = await page.getByTestId(/^lottie-/).count();
  return lottieCount + (await events.evaluate(({ length }) => length));
}

/** Runs in the page. Headless Chromium has no voices, and real ones load after the first query. */
function installSpeechStub() {
  let voices = [];
  window.spokenVoiceNames = [];
  window.loadVoices = (loadedVoices) => {
    voices = loadedVoices;
    speechSynthesis.dispatchEvent(new Event('voiceschanged'));
  };
  window.SpeechSynthesisUtterance = function () {};
  speechSynthesis.getVoices = () => voices;
  speechSynthesis.speak = ({ voice }) => window.spokenVoiceNames.push(voice?.name);
}

test('read-aloud uses a local voice instead of a remote default voice', async ({
  page,
  server,
}) => {
  await page.addInitScript(installSpeechStub);
  await openFirstGameWithSetting(page, server, 'Read aloud');
  await getButton(page, 'Start').waitFor();
  await page.evaluate(() =>
    window.loadVoices([
      { name: 'remote', lang: 'en-US', localService: false, default: true },
      { name: 'local French', lang: 'fr-FR', localService: true },
      { name: 'local English', lang: 'en-GB', localService: true },
    ]),
  );
  await expect.poll(() => page.evaluate(() => window.spokenVoiceNames)).toEqual(['local English']);
});

test("a game's announcements reach the live region", async ({ page, server }) => {
  await openActivity(page, server, FIRST_GAME);
  await pressButton(page, 'Start');
  await pressButton(page, 'More: Needs');
  await expect(page.locator('body > [aria-live=polite]')).toContainText(/Needs: \$[1-9]/);
});

test('a step scrolls back to its top when feedback appears', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openActivity(page, server, FIRST_QUIZ);
  await pressButton(page, 'Start');
  await page.getByRole('radio').last().click();
  await pressButton(page, 'Check');
  await expect(getVisibleText(page, FIRST_QUIZ.steps[0].prompt)).toBeInViewport({ ratio: 1 });
});

test('opening a screen moves focus to its heading', async ({ page }) => {
  await page.goto('/');
  await pressByKeyboard(getButton(page, 'Your privacy'));
  await expect(page.getByRole('heading', { name: 'Your privacy' })).toBeFocused();
});

test('going back returns focus to the control that opened the screen', async ({ page }) => {
  await page.goto('/');
  await pressByKeyboard(getButton(page, 'Your privacy'));
  await pressByKeyboard(getButton(page, 'Back'));
  await expect(getButton(page, 'Your privacy')).toBeFocused();
});

test("body text follows the browser's font size", async ({ page, context }) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await expect(getVisibleText(page, "I'm a Quest Leader")).toHaveCSS('font-size', '32px');
});

test.describe('on a touch screen', () => {
  test.use({ isMobile: true, hasTouch: true });

  test('a pinch zooms the page', async ({ page, context }) => {
    await page.goto('/privacy');
    await getButton(page, 'Got it').waitFor();
    const devTools = await context.newCDPSession(page);
    await devTools.send('Input.synthesizePinchGesture', { x: 180, y: 320, scaleFactor: 3 });
    await expect.poll(() => page.evaluate(() => visualViewport!.scale)).toBeGreaterThan(2);
  });
});

test.describe('without a system preference for reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a game and its results animate', async ({ page, server }) => {
    await openActivity(page, server, FIRST_GAME);
    expect(await countAnimationsInFirstGame(page)).toBeGreaterThan(0);
  });

  test('the reduced-motion setting stops every animation', async ({ page, server }) => {
    await openFirstGameWithSetting(page, server, 'Reduce motion');
    expect(await countAnimationsInFirstGame(page)).toBe(0);
  });
});
