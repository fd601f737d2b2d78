import { createRange } from '@money-quests/rules/collections';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getRealTaskHref } from '@/features/budget';
import { fillField, openTab, pressButton } from '../support';
import { createEntry, createGoal, createIncome, TODAY } from './fixtures';
import { addExpense, renderBudget, saveForm, selectOption } from './flows';

const FEBRUARY_INCOME = { ...createIncome(5000), date: '2027-02-28' };

async function addSavings() {
  await pressButton('Add entry');
  await fillField('Amount', '1');
  await selectOption('Games');
  await fireEvent.press(within(screen.getByLabelText('Bucket')).getByText('Savings'));
  await saveForm();
}

test('the empty state opens the form for an income', async () => {
  await renderBudget();
  await pressButton('Add your first income');
  expect(await screen.findByRole('radio', { name: 'Income' })).toBeChecked();
});

test('entries are grouped by day, with a total for each day', async () => {
  const entries = [
    createEntry({ date: '2027-03-14', amountCents: 700 }),
    createEntry({ date: TODAY, amountCents: 100 }),
    createEntry({ date: TODAY, amountCents: 250 }),
  ];
  await renderBudget({ entries });
  expect((await screen.findByText('Today')).parent).toHaveTextContent('Today−$3.50');
  expect(screen.getByText('Yesterday').parent).toHaveTextContent('Yesterday−$7.00');
});

test('a month without income asks for one instead of showing a plan', async () => {
  await renderBudget({ entries: [createEntry()] });
  expect(await screen.findByText('Add income to see your plan')).toBeOnTheScreen();
});

test.each([
  ['$0.00', 30, [10, 20]],
  ['−$0.35', 4000, [4035]],
])('shows a balance of %s', async (expected, incomeCents, expensesCents) => {
  const expenses = expensesCents.map((amountCents) => createEntry({ amountCents }));
  await renderBudget({ entries: [createIncome(incomeCents), ...expenses] });
  expect(await screen.findByLabelText(`Balance: ${expected}`)).toBeOnTheScreen();
});

test('the plan chart draws with the native SVG renderer', async () => {
  await renderBudget({ entries: [createIncome(1000), createEntry()] });
  const chart = await screen.findByLabelText(/^Bar chart/);
  await act(async () => chart.props.onLayout({ nativeEvent: { layout: { width: 300 } } }));
  await waitFor(() => {
    expect(chart.queryAll((element) => element.props.content === 'You')).toHaveLength(3);
  });
});

test('the carry-over is shown apart from the balance', async () => {
  await renderBudget({ entries: [FEBRUARY_INCOME, createIncome(1000)] });
  expect(await screen.findByLabelText('Carried over: $50.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance: $10.00')).toBeOnTheScreen();
});

test('an earlier month shows its own figures', async () => {
  await renderBudget({ entries: [FEBRUARY_INCOME, createIncome(1000)] });
  await pressButton('Previous month');
  expect(await screen.findByLabelText('Income: $50.00')).toBeOnTheScreen();
});

test('spending is broken down by category', async () => {
  await renderBudget({
    entries: [createEntry(), createEntry({ category: 'Games', amountCents: 750 })],
  });
  await openTab('Categories');
  expect(await screen.findByLabelText('Games: $7.50, 75%')).toBeOnTheScreen();
});

test('a new goal shows what to put aside each week', async () => {
  await renderBudget({}, '/budget/goal');
  await fillField('What are you saving for?', 'Headphones');
  await fillField('Target amount', '60');
  await saveForm();
  expect(await screen.findByText('Put aside $5.00 a week for 12 weeks.')).toBeOnTheScreen();
});

test('savings added to a goal lower its weekly amount', async () => {
  await renderBudget({ goals: [createGoal()] });
  await openTab('Goals');
  await pressButton('Add savings');
  await fillField('Amount', '20');
  await saveForm();
  expect(await screen.findByText('Put aside $20.00 a week for 4 weeks.')).toBeOnTheScreen();
});

test('after a currency change, old and new entries are totalled separately', async () => {
  await renderBudget({ entries: [createIncome(1000)] }, '/budget/currency');
  await fillField('Search currencies', 'yen');
  await selectOption('Japanese Yen JPY');
  await addExpense('500', 'Snacks');
  expect(await screen.findByLabelText('Balance: −¥500')).toBeOnTheScreen();
  await selectOption('USD');
  expect(await screen.findByLabelText('Balance: $10.00')).toBeOnTheScreen();
});

test('the third savings entry earns the Saver badge', async () => {
  await renderBudget({ entries: [createEntry({ bucket: 'savings' })] });
  await addSavings();
  expect(screen.queryByTestId('badge-animation-saver')).toBeNull();
  await addSavings();
  expect(await screen.findByTestId('badge-animation-saver')).toBeOnTheScreen();
});

test('deleting a savings entry does not revoke the Saver badge', async () => {
  const entries = createRange(2).map(() => createEntry({ bucket: 'savings' }));
  const { readBudget } = await renderBudget({ entries });
  await addSavings();
  await pressButton('Keep going');
  await pressButton(/^Games/);
  await pressButton('Delete entry');
  await screen.findByText('Entry deleted');
  expect((await readBudget()).settings.saverBadgeEarnedOn).toBe(TODAY);
});

test.each([
  ['budget', 'Add your first income'],
  ['new-expense', 'Snacks'],
  ['new-income', 'Allowance'],
  ['new-goal', 'In 12 weeks'],
] as const)('the real task destination %s opens its screen', async (destination, expectedText) => {
  await renderBudget({}, '/quest/1');
  await screen.findByRole('button', { name: 'Back' });
  await act(async () => router.navigate(getRealTaskHref(destination)));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('saving an entry opened from a Quest leads to the budget', async () => {
  await renderBudget({}, '/home');
  await pressButton(/^Quest 1/);
  await act(async () => router.navigate(getRealTaskHref('new-expense')));
  await fillField('Amount', '3');
  await selectOption('Snacks');
  await saveForm();
  expect(await screen.findByLabelText('Spent: $3.00')).toBeOnTheScreen();
});
