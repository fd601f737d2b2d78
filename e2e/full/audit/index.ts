import { expect, test, type Page } from '@playwright/test';
import { listAxeViolations } from './axe-violations.ts';
import {
  applyDisplay,
  DEFAULT_DISPLAY,
  ENLARGED_DISPLAYS,
  THEME_DISPLAYS,
  type Display,
} from './displays.ts';
import { hasVisibleFocus, listFocusProblems } from './focus-problems.ts';
import { listLayoutProblems } from './layout-problems.ts';

async function listProblems(page: Page, display: Display): Promise<string[]> {
  // A dialog follows the app's root in the document, and covers it.
  const root = page.locator('#root, [role=dialog]').last();
  return [
    ...(await root.evaluate(listLayoutProblems)),
    ...(THEME_DISPLAYS.includes(display) ? await listAxeViolations(page) : []),
    ...(await root.evaluate(listFocusProblems)),
  ];
}

/** Checks the state that `page` shows on every display. Failures are soft, so a run lists them all. */
export async function auditState(page: Page, stateName: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await applyDisplay(page, devTools, DEFAULT_DISPLAY);

  const heading = await page.locator('main h1:visible:not([inert] *)').innerText();
  expect.soft(await page.title(), `${stateName}: page title`).toContain(heading);
  expect.soft(await page.evaluate(hasVisibleFocus), `${stateName}: has focus`).toBe(true);

  for (const display of [...THEME_DISPLAYS, ...ENLARGED_DISPLAYS]) {
    const name = `${stateName} (${display.name})`;
    await applyDisplay(page, devTools, display);
    const problems = await listProblems(page, display);
    if (problems.length > 0) {
      await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    }
    expect.soft(problems, name).toEqual([]);
  }
  await applyDisplay(page, devTools, DEFAULT_DISPLAY);
  await devTools.detach();
}
