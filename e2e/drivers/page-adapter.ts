import { expect, type Locator, type Page } from '@playwright/test';
import type { ScreenAdapter } from '../../apps/mobile/test/drivers/play-steps.ts';

const MAX_TAB_PRESSES = 80;

/** Returns the key that moves focus towards `target`, or null if `target` has focus. */
function getTabKey(target: Element): string | null {
  if (target === document.activeElement) return null;
  const position = document.activeElement!.compareDocumentPosition(target);
  return position & Node.DOCUMENT_POSITION_PRECEDING ? 'Shift+Tab' : 'Tab';
}

/** Reaches `control` with the Tab key alone. */
export async function focusByKeyboard(control: Locator): Promise<void> {
  await expect(control).toBeEnabled();
  const element = (await control.elementHandle())!;
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    const key = await element.evaluate(getTabKey);
    if (key === null) return;
    await control.page().keyboard.press(key);
  }
  throw new Error(`${control} is not focused after ${MAX_TAB_PRESSES} Tab presses`);
}

export async function pressByKeyboard(control: Locator): Promise<void> {
  await focusByKeyboard(control);
  await control.page().keyboard.press('Enter');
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
