import { expect, type Page } from '@playwright/test';

/** The service worker takes control only after it has cached every file. */
export async function waitForPrecache(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
