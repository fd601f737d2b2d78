import type { Page } from '@playwright/test';
import { fillField, openTab, pressButton } from './controls.ts';

/** Starts on any tab of a learner whose budget is empty, and ends on Budget. */
export async function addFirstIncome(page: Page, amount: string): Promise<void> {
  await openTab(page, 'Budget');
  await pressButton(page, 'Add your first income');
  await fillField(page, 'Amount', amount);
  await page.getByRole('radio', { name: 'Allowance' }).click();
  await pressButton(page, 'Save');
  await page.getByLabel(/^Balance:/).waitFor();
}
