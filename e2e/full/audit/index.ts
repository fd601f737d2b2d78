import { expect, test, type Page } from '@playwright/test';
import { listAxeViolations, listContrastViolations } from './axe-violations.ts';
import { applyDisplay, LAPTOP, NARROW_PHONE, PHONE, ZOOMED_LAPTOP } from './displays.ts';
import { hasVisibleFocus, listFocusProblems } from './focus-problems.ts';
import { listLayoutProblems } from './layout-problems.ts';

async function listGeometryProblems(page: Page): Promise<string[]> {
  // A dialog follows the app's root in the document, and covers it.
  const root = page.locator('#root, [role=dialog]').last();
  return [
    ...(await root.evaluate(listLayoutProblems)),
    ...(await root.evaluate(listFocusProblems)),
  ];
}

/** The dark theme changes only colours, so only contrast is checked again. */
const DISPLAY_CHECKS = [
  {
    name: 'phone, dark',
    display: { ...PHONE, colorScheme: 'dark' },
    checks: [listContrastViolations],
  },
  {
    name: 'phone, 320 wide',
    display: NARROW_PHONE,
    checks: [listAxeViolations, listGeometryProblems],
  },
  { name: 'phone, 200% text', display: { ...PHONE, fontScale: 2 }, checks: [listGeometryProblems] },
  { name: 'laptop, 200% zoom', display: ZOOMED_LAPTOP, checks: [listGeometryProblems] },
  { name: 'laptop', display: LAPTOP, checks: [listAxeViolations, listGeometryProblems] },
  {
    name: 'laptop, dark',
    display: { ...LAPTOP, colorScheme: 'dark' },
    checks: [listContrastViolations],
  },
] as const;

/** Checks the state that `page` shows on every display. Failures are soft, so a run lists them all. */
export async function auditState(page: Page, stateName: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await applyDisplay(page, devTools, PHONE);

  const heading = await page.locator('main h1:visible:not([inert] *)').innerText();
  expect.soft(await page.title(), `${stateName}: page title`).toContain(heading);
  expect.soft(await page.evaluate(hasVisibleFocus), `${stateName}: has focus`).toBe(true);

  for (const { name, display, checks } of DISPLAY_CHECKS) {
    const label = `${stateName} (${name})`;
    const problems: string[] = [];
    await applyDisplay(page, devTools, display);
    for (const listProblems of checks) problems.push(...(await listProblems(page)));
    if (problems.length > 0)
      await page.screenshot({ path: test.info().outputPath(`${label}.png`) });
    expect.soft(problems, label).toEqual([]);
  }
  await applyDisplay(page, devTools, PHONE);
  await devTools.detach();
}
