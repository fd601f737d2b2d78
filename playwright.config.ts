import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test often waits for a frame, so two workers leave part of two cores idle.
  workers: 3,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    // Without a GPU, Chromium would emulate one, which is slower than its software compositor.
    launchOptions: {
      executablePath: findChromium(),
      args: [...CHROMIUM_ARGUMENTS, '--disable-gpu'],
    },
    viewport: { width: 360, height: 640 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Tests of animation and of offline start-up override these two with `test.use`.
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'default', testIgnore: ['e2e/full/**', 'e2e/screenshots/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'full', testDir: 'e2e/full', timeout: 30 * 60_000 },
  ],
});
