import type { CDPSession, Page } from '@playwright/test';

const DEFAULT_FONT_SIZE = 16;

export interface Display {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  /** Set through the browser's font size, which the app applies as a phone applies its own. */
  fontScale?: number;
}

const PHONE_VIEWPORT = { width: 360, height: 640 };
const LAPTOP_VIEWPORT = { width: 1366, height: 768 };

export const DEFAULT_DISPLAY: Display = {
  name: 'phone, light',
  viewport: PHONE_VIEWPORT,
  colorScheme: 'light',
};

/** Each layout in each theme. */
export const THEME_DISPLAYS: Display[] = [
  DEFAULT_DISPLAY,
  { name: '320 wide, dark', viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
  { name: 'laptop, dark', viewport: LAPTOP_VIEWPORT, colorScheme: 'dark' },
  { name: 'laptop, light', viewport: LAPTOP_VIEWPORT, colorScheme: 'light' },
];

export const ENLARGED_DISPLAYS: Display[] = [
  { name: 'phone, 200% text', viewport: PHONE_VIEWPORT, colorScheme: 'light', fontScale: 2 },
  { name: 'laptop, 200% zoom', viewport: { width: 683, height: 384 }, colorScheme: 'light' },
];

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
  { viewport, colorScheme, fontScale = 1 }: Display,
): Promise<void> {
  await Promise.all([
    page.setViewportSize(viewport),
    page.emulateMedia({ colorScheme }),
    devTools.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale } }),
  ]);
  await page.evaluate(waitForStableDocument);
}
