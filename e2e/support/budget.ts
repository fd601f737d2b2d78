import { readFile } from 'node:fs/promises';
import type { ClientTarget } from '@money-quests/server/test';
import type { Locator, Page } from '@playwright/test';
import { createLearner, signInLearner } from './accounts.ts';
import { fillField, getButton, openTab, pressButton } from './controls.ts';

interface EntryValues {
  amount: string;
  category: string;
  note?: string;
}

/** Returns a labelled figure of the Budget screen, such as `Balance: $5.00`. */
export function getFigure(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', { name, exact: true });
}

/** Signs a new learner in and opens the Budget tab. */
export async function openNewBudget(page: Page, server: ClientTarget) {
  const learner = await createLearner(server);
  await signInLearner(page, learner);
  await openTab(page, 'Budget');
  return learner;
}

export async function fillEntryForm(page: Page, { amount, category, note = '' }: EntryValues) {
  await fillField(page, 'Amount', amount);
  const categories = page.getByRole('radiogroup', { name: 'Category' });
  await categories.getByRole('radio', { name: category }).click();
  await fillField(page, 'Note (optional)', note);
}

/** Waits until the Budget screen is showing again. */
export async function saveBudgetForm(page: Page) {
  await pressButton(page, 'Save');
  await page.waitForURL('/budget');
}

/** Starts on any tab of a learner whose budget is empty, and ends on Budget. */
export async function addFirstIncome(page: Page, amount: string) {
  await openTab(page, 'Budget');
  await pressButton(page, 'Add your first income');
  await fillEntryForm(page, { amount, category: 'Allowance' });
  await saveBudgetForm(page);
}

/** Starts and ends on the Budget screen. */
export async function addExpense(page: Page, values: EntryValues) {
  await pressButton(page, /^(Add entry|Start with an expense)$/);
  await fillEntryForm(page, values);
  await saveBudgetForm(page);
}

/** Starts and ends on the Budget screen. */
export async function downloadBudget(page: Page): Promise<Buffer> {
  await pressButton(page, 'Budget settings');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export my budget');
  const buffer = await readFile(await (await downloadPromise).path());
  await pressButton(page, 'Back');
  return buffer;
}

/** Goes from the Budget screen to the import preview. */
export async function uploadBudget(page: Page, buffer: Buffer) {
  await pressButton(page, 'Budget settings');
  await getButton(page, 'Export my budget').waitFor();
  await pressButton(page, /^Import a budget/);
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooserPromise).setFiles({ name: 'budget.csv', mimeType: 'text/csv', buffer });
}
