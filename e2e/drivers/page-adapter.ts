import { expect, type Locator, type Page } from '@playwright/test';
import type { ScreenAdapter } from '../../apps/mobile/test/drivers/play-steps.ts';

const MAX_TAB_PRESSES = 80;

/** Reaches `control` with the Tab key alone, then activates it with Enter. */
export async function pressByKeyboard(control: Locator): Promise<void> {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  const element = await control.elementHandle();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    const key = await element!.evaluate((target) => {
      if (target === document.activeElement) return 'Enter';
      const position = document.activeElement!.compareDocumentPosition(target);
      return position & Node.DOCUMENT_POSITION_PRECEDING ? 'Shift+Tab' : 'Tab';
    });
    await keyboard.press(key);
    if (key === 'Enter') return;
  }
  throw new Error(`${control} is not focused after ${MAX_TAB_PRESSES} Tab presses`);
}

export function createPageAdapter(
  page: Page,
  pressLocator = (control: Locator) => control.click(),
): ScreenAdapter {
  return {
    pressControl: ({ role, name }) => pressLocator(page.getByRole(role, { name, exact: true })),
    waitForTestId: (testId) => page.getByTestId(testId).waitFor(),
    readText: (pattern) => page.getByText(pattern).filter({ visible: true }).innerText(),
  };
}
