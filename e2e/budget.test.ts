import type { Page } from '@playwright/test';
import {
  addExpense,
  addFirstIncome,
  downloadBudget,
  expect,
  fillEntryForm,
  getButton,
  getFigure,
  getVisibleText,
  openNewBudget,
  pressButton,
  saveBudgetForm,
  test,
  uploadBudget,
} from './support/index.ts';

const BUS_FARE = { amount: '2.50', category: 'Transport' };

function getPlanChart(page: Page) {
  return page.getByRole('img', { name: /^Bar chart/ });
}

test('acceptance check 6: 600.00 of needs on 2000.00 income is 30% against 50%', async ({
  page,
  server,
}) => {
  await openNewBudget(page, server);
  await addFirstIncome(page, '2000.00');
  await addExpense(page, { amount: '600.00', category: 'Transport' });
  await expect(getFigure(page, /^Needs/)).toHaveText(/30%.*Plan 50%/);
  await expect(getFigure(page, /^Balance/)).toContainText('$1,400.00');
  await expect(getPlanChart(page).getByText('You')).toHaveCount(3);
});

test('acceptance check 7: an amount of 0 blocks saving with an inline error', async ({
  page,
  server,
}) => {
  await openNewBudget(page, server);
  await pressButton(page, 'Start with an expense');
  await fillEntryForm(page, { ...BUS_FARE, amount: '0' });
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'The amount must be more than 0.')).toBeInViewport();
  await expect(page).toHaveURL('/budget/entry');
});

test('acceptance check 7: a future date blocks saving with an inline error', async ({
  page,
  server,
}) => {
  await openNewBudget(page, server);
  await pressButton(page, 'Start with an expense');
  await fillEntryForm(page, BUS_FARE);
  await page.getByLabel('Date').fill('2999-01-01');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, "The date can't be in the future.")).toBeInViewport();
  await expect(page).toHaveURL('/budget/entry');
});

test('typing 18.75, two backspaces and 20 saves 18.20', async ({ page, server }) => {
  await openNewBudget(page, server);
  await pressButton(page, 'Start with an expense');
  await page.getByRole('textbox', { name: 'Amount' }).pressSequentially('18.75');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('20');
  await page.getByRole('radio', { name: 'Snacks' }).click();
  await saveBudgetForm(page);
  await expect(getFigure(page, 'Spent: $18.20')).toBeVisible();
});

test('the plan is shown as text when the chart cannot be fetched', async ({ page, server }) => {
  await page.route(/chart-view/, (route) => route.abort());
  await openNewBudget(page, server);
  await addFirstIncome(page, '100');
  await expect(getFigure(page, /^Needs/)).toContainText('$50.00');
  await expect(getPlanChart(page)).toBeHidden();
});

test('saving an entry asks the browser for persistent storage', async ({ page, server }) => {
  await openNewBudget(page, server);
  let requestCount = 0;
  await page.exposeFunction('recordPersistRequest', () => (requestCount += 1) > 0);
  await page.evaluate('void (navigator.storage.persist = recordPersistRequest)');
  await addExpense(page, BUS_FARE);
  await expect.poll(() => requestCount).toBe(1);
});

test('42,70 exported under de-DE is restored once under en-US', async ({
  page,
  server,
  browser,
}) => {
  await using germanContext = await browser.newContext({ locale: 'de-DE' });
  const germanPage = await germanContext.newPage();
  await openNewBudget(germanPage, server);
  await addExpense(germanPage, { amount: '42,70', category: 'Games', note: '=1+1' });
  const file = await downloadBudget(germanPage);

  await openNewBudget(page, server);
  await uploadBudget(page, file);
  await pressButton(page, 'Import');
  await expect(getButton(page, 'Games −€42.70 Want · =1+1')).toBeVisible();
  await uploadBudget(page, file);
  await expect(page.getByRole('status')).toContainText('Nothing new to add');
});

for (const { timezoneId, time, month } of [
  { timezoneId: 'America/Los_Angeles', time: '2026-03-31T23:30:00-07:00', month: 'March 2026' },
  { timezoneId: 'Pacific/Auckland', time: '2026-04-01T00:10:00+13:00', month: 'April 2026' },
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`an entry made at ${time} is saved as today, in ${month}`, async ({ page, server }) => {
      await page.clock.setFixedTime(time);
      await openNewBudget(page, server);
      await addExpense(page, BUS_FARE);
      await expect(page.getByRole('heading', { name: month })).toBeVisible();
      await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    });
  });
}
