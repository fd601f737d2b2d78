import {
  addExpense,
  addFirstIncome,
  fillField,
  getVisibleText,
  openNewBudget,
  openTab,
  pressButton,
  saveBudgetForm,
} from '../../support/index.ts';
import { auditState } from '../audit/index.ts';
import { auditDialog, auditStateWithText, type RouteAudits } from './route-audit.ts';

const CSV_HEADER = 'Type,Date,Amount,Currency,Category,Bucket';
const SAVER_BADGE_ENTRY_COUNT = 3;

async function chooseCsvFile(page, row: string) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  const buffer = Buffer.from(`${CSV_HEADER}\n${row}`);
  await (await fileChooserPromise).setFiles({ name: 'budget.csv', mimeType: 'text/csv', buffer });
}

async function openGoalForm(page) {
  await openTab(page, 'Goals');
  await pressButton(page, 'New goal');
}

async function auditInvalidForm(page) {
  await pressButton(page, 'Save');
  await page.getByRole('alert').first().waitFor();
  await auditState(page, 'invalid form');
}

export const BUDGET_ROUTE_AUDITS: RouteAudits = {
  async '(learner)/(tabs)/budget.tsx'(page, server) {
    await openNewBudget(page, server);
    await auditStateWithText(page, 'Add your first income');
    await addFirstIncome(page, '2000');
    await addExpense(page, { amount: '612.50', category: 'Snacks', note: 'For the team' });
    await page
      .getByLabel(/^Bar chart/)
      .locator('svg')
      .waitFor();
    await auditState(page, 'entries');
    await openTab(page, 'Categories');
    await auditStateWithText(page, 'Where it went');
  },
  async '(learner)/budget/entry.tsx'(page, server) {
    await openNewBudget(page, server);
    await pressButton(page, 'Start with an expense');
    await pressButton(page, 'More');
    await fillField(page, 'Amount', '0');
    await auditInvalidForm(page);
    await auditDialog(page, 'New category');
    await auditDialog(page, 'Back');
  },
  async '(learner)/budget/goal.tsx'(page, server) {
    await openNewBudget(page, server);
    await addFirstIncome(page, '200');
    await openGoalForm(page);
    await auditInvalidForm(page);
    await fillField(page, 'What are you saving for?', 'Headphones');
    await fillField(page, 'Target amount', '120');
    await saveBudgetForm(page);
    for (let entryCount = 0; entryCount < SAVER_BADGE_ENTRY_COUNT; entryCount += 1) {
      await pressButton(page, 'Add savings');
      await fillField(page, 'Amount', '10');
      await saveBudgetForm(page);
    }
    await auditStateWithText(page, 'Saving is a habit now');
    await pressButton(page, 'Keep going');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await auditState(page, 'goal list');
    await pressButton(page, 'Edit Headphones');
    await auditDialog(page, 'Delete goal');
  },
  async '(learner)/budget/settings.tsx'(page, server) {
    await openNewBudget(page, server);
    await pressButton(page, 'Budget settings');
    await auditStateWithText(page, 'Export my budget');
  },
  async '(learner)/budget/currency.tsx'(page, server) {
    await openNewBudget(page, server);
    await page.goto('/budget/currency');
    await fillField(page, 'Search currencies', 'peso');
    await auditStateWithText(page, 'Search currencies');
  },
  async '(learner)/budget/import.tsx'(page, server) {
    await openNewBudget(page, server);
    await page.goto('/budget/import');
    await auditStateWithText(page, 'Bring your budget here');
    await chooseCsvFile(page, 'expense,2024-03-01,lots,USD,Transport,need');
    await auditStateWithText(page, 'Nothing was imported');
    await chooseCsvFile(page, 'expense,03/04/2024,2.50,USD,Transport,need');
    await auditStateWithText(page, 'Which date is this?');
    await getVisibleText(page, /March/).first().click();
    await auditStateWithText(page, /^Ready to add/);
  },
};
