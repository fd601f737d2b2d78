import { MAX_BUDGET_FILE_BYTES } from '@money-quests/rules/budget';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fillField, openTab, PIN, pressButton, renderApp } from '../support';
import {
  createBudget,
  createBudgetDevice,
  createEntry,
  createGoal,
  HEADER,
  TODAY,
} from './fixtures';
import { renderBudget } from './flows';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BUS_FARE = 'expense,2027-03-01,2.50,USD,Transport,need';

async function chooseFile(text: string, size = text.length) {
  const file = new File(Paths.document, 'budget.csv');
  await file.write(text);
  const assets = [{ name: file.name, uri: file.uri, size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton('Choose a file');
}

async function exportFile() {
  jest.mocked(shareAsync).mockClear();
  await pressButton('Export my budget');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('an export restores the whole budget on another device', async () => {
  const goal = createGoal({ currency: 'KES' });
  const budget = createBudget({
    settings: { currency: 'KES', saverBadgeEarnedOn: TODAY },
    goals: [goal],
    entries: [
      createEntry({ category: 'Cat food', note: '=1+1' }),
      createEntry({ bucket: 'savings', currency: 'KES', goalId: goal.id }),
    ],
  });
  const oldDevice = await renderBudget(budget, '/budget/settings');
  const text = await (await exportFile()).text();
  await oldDevice.app.unmount();

  const newDevice = await renderBudget({}, '/budget/import');
  await chooseFile(text);
  await pressButton('Import');
  await screen.findByText('Budget imported');
  expect(await newDevice.readBudget()).toEqual(budget);
});

test('the preview stores nothing', async () => {
  const { readBudget } = await renderBudget({}, '/budget/import');
  await chooseFile(`${HEADER}\n${BUS_FARE}`);
  await screen.findByText('Ready to add 1 entry');
  expect((await readBudget()).entries).toEqual([]);
});

test("an import opens the month of the file's latest entry", async () => {
  await renderBudget({}, '/budget/import');
  const rows = ['2026-11-05', '2026-09-01'].map((date) => BUS_FARE.replace('2027-03-01', date));
  await chooseFile([HEADER, ...rows].join('\n'));
  await pressButton('Import');
  expect(await screen.findByText('November 2026')).toBeOnTheScreen();
});

test('one invalid row is named and blocks the whole import', async () => {
  await renderBudget({}, '/budget/import');
  await chooseFile([HEADER, BUS_FARE, BUS_FARE.replace('2.50', 'lots')].join('\n'));
  expect(await screen.findByText('Row 3, Amount')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('an ambiguous date is imported as the learner answers', async () => {
  const { readBudget } = await renderBudget({}, '/budget/import');
  await chooseFile(`${HEADER}\n${BUS_FARE.replace('2027-03-01', '01/02/2027')}`);
  await pressButton('February 1, 2027');
  await pressButton('Import');
  await screen.findByText('Budget imported');
  expect((await readBudget()).entries).toMatchObject([{ date: '2027-02-01' }]);
});

test('a file is refused by its reported size of over 20 MB', async () => {
  await renderBudget({}, '/budget/import');
  await chooseFile(`${HEADER}\n${BUS_FARE}`, MAX_BUDGET_FILE_BYTES + 1);
  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
});

test('an account that the server does not know can still export its budget', async () => {
  const { server, device, learner } = await createBudgetDevice({
    entries: [createEntry({ note: 'To school' })],
  });
  server.users.delete(learner.id);
  await renderApp(device);
  await screen.findByText("We can't find your account");
  expect(await (await exportFile()).text()).toContain('To school');
});

test("deleting the account deletes the app's copy of an export", async () => {
  await renderBudget({ entries: [createEntry()] });
  await pressButton('Budget settings');
  const file = await exportFile();
  await pressButton('Back');
  await openTab('Profile');
  await pressButton('Delete account');
  await fillField('PIN', PIN);
  await pressButton('Delete forever');
  await screen.findByText("I'm a learner");
  expect(file.exists).toBe(false);
});
