import type { Page } from '@playwright/test';
import axe from 'axe-core';

const RULE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

/** `runOnly` lists either tags or rule ids. */
async function runAxe(page: Page, runOnly: string[]): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    { runOnly, resultTypes: ['violations'] },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `axe ${id}: ${html} ${failureSummary}`),
  );
}

export function listAxeViolations(page: Page): Promise<string[]> {
  return runAxe(page, RULE_TAGS);
}

export function listContrastViolations(page: Page): Promise<string[]> {
  return runAxe(page, ['color-contrast']);
}
