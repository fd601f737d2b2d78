import { screen, within } from '@testing-library/react-native';
import { fillField, pressButton } from '../support';
import { createEntry, createIncome, TODAY } from './fixtures';
import { addExpense, pickDate, renderBudget, saveForm, selectOption } from './flows';

async function fillExpense(amount: string) {
  const context = await renderBudget();
  await pressButton('Start with an expense');
  await fillField('Amount', amount);
  await selectOption('Transport');
  return context;
}

test('acceptance check 6: 600.00 of needs on 2000.00 income is 30% against 50%', async () => {
  await renderBudget({ entries: [createIncome(200_000)] });
  await addExpense('600.00', 'Transport');
  expect(await screen.findByLabelText(/^Needs: 30% of income, target 50%/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance: $1,400.00')).toBeOnTheScreen();
});

test('acceptance check 7: an amount of 0 blocks saving with an inline error', async () => {
  const { readBudget } = await fillExpense('0');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('The amount must be more than 0.');
  expect((await readBudget()).entries).toEqual([]);
});

test('acceptance check 7: a future date blocks saving with an inline error', async () => {
  const { readBudget } = await fillExpense('5');
  await pickDate(new Date(2027, 2, 16));
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent("The date can't be in the future.");
  expect((await readBudget()).entries).toEqual([]);
});

test('an ordinary expense takes the amount and three presses', async () => {
  const { readBudget } = await renderBudget({ entries: [createIncome(1000)] });
  await addExpense('1.20', 'Snacks');
  expect((await readBudget()).entries[1]).toMatchObject({
    amountCents: 120,
    category: 'Snacks',
    bucket: 'want',
    date: TODAY,
  });
});

test('7,250 is echoed and stays 725000 cents when reopened and saved again', async () => {
  const { readBudget } = await fillExpense('7,250');
  expect(screen.getByText("That's $7,250.00")).toBeOnTheScreen();
  await saveForm();
  await pressButton(/^Transport/);
  await saveForm();
  expect((await readBudget()).entries).toMatchObject([{ amountCents: 725_000 }]);
});

test('a bucket chosen before the category is kept', async () => {
  await renderBudget({}, '/budget/entry');
  await selectOption('Need');
  await selectOption('Snacks');
  expect(screen.getByRole('radio', { name: 'Need' })).toBeChecked();
});

test('a new category is offered first in the next form', async () => {
  await fillExpense('4');
  await pressButton('More');
  await pressButton('New category');
  await fillField('Category name', 'Cat food');
  await pressButton('Add category');
  await saveForm();
  await pressButton('Add entry');
  const [firstOption] = within(await screen.findByLabelText('Category')).getAllByRole('radio');
  expect(firstOption).toHaveTextContent('Cat food');
});

test('Undo restores a deleted entry', async () => {
  const entry = createEntry({ note: 'To school' });
  const { readBudget } = await renderBudget({ entries: [entry] });
  await pressButton(/^Transport/);
  await pressButton('Delete entry');
  await screen.findByText('Add your first income');
  await pressButton('Undo');
  await screen.findByText('Need · To school');
  expect((await readBudget()).entries).toEqual([entry]);
});

test('leaving with unsaved input asks first', async () => {
  await fillExpense('4');
  await pressButton('Back');
  await pressButton('Cancel');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4');
});

test('a failed save shows an error and keeps the input', async () => {
  const { device } = await fillExpense('4');
  await device.database.execute('PRAGMA query_only = ON');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Something went wrong. Try again.');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4');
});
