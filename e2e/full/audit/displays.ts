import type { CDPSession, Page } from '@playwright/test';

const DEFAULT_FONT_SIZE = 16;

export interface Display {
  viewport: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  /** Set through the browser's font size, which the app applies as a phone applies its own. */
  fontScale?: number;
}

export const PHONE: Display = { viewport: { width: 360, height: 640 } };
export const NARROW_PHONE: Display = { viewport: { width: 320, height: 568 } };
export const LAPTOP: Display = { viewport: { width: 1366, height: 768 } };
/** Browser zoom of 200% halves the viewport, in CSS pixels. */
export const ZOOMED_LAPTOP: Display = { viewport: { width: 683, height: 384 } };

/** Runs in the page. Resolves once the document has not changed for three frames. */
async function waitForStableDocument(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  await document.fonts.ready;
  while (stableFrameCount <= 3) {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    stableFrameCount += 1;
  }
  observer.disconnect();
}

export async function applyDisplay(
  page: Page,
  devTools: CDPSession,
  { viewport, colorScheme = 'light', fontScale = 1 }: Display,
): Promise<void> {
  // Chromium drops the change event of a media query that a resize handler reads in the same frame.
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await Promise.all([
    page.setViewportSize(viewport),
    devTools.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale } }),
  ]);
  await page.evaluate(waitForStableDocument);
}
