import type { Page } from '@playwright/test';
import axe from 'axe-core';

const RUN_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'],
  resultTypes: ['violations'],
};

export async function listAxeViolations(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so each document loads it once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    RUN_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `axe ${id}: ${html} ${failureSummary}`),
  );
}
