import { expect, test } from 'vitest';
import {
  createBudget,
  createEntry,
  createGoal,
  exportBudget,
  HEADER,
  readValidFile,
} from '../../../test/budget-fixtures.ts';
import { isBudgetEmpty, planImport, type Budget } from '../index.ts';

const BUS_FARE = 'expense,2027-01-25,2.50,USD,Transport,need';

async function planFile(text: string, stored: Budget = createBudget()) {
  return planImport(await readValidFile(text), stored);
}

test('importing an export into the same budget adds nothing', async () => {
  const budget = createBudget({ goals: [createGoal()], entries: [createEntry(), createEntry()] });
  expect(await planFile(await exportBudget(budget), budget)).toMatchObject({
    goals: [],
    entries: [],
    duplicateCount: 3,
  });
});

test('an identical entry with another id is added', async () => {
  const text = await exportBudget(createBudget({ entries: [createEntry()] }));
  expect((await planFile(text, createBudget({ entries: [createEntry()] }))).entries).toHaveLength(
    1,
  );
});

const REPEATED_ROWS = [
  ['without ids', BUS_FARE],
  ['with the same id', `${BUS_FARE},,,fare-1`],
];

test.each(REPEATED_ROWS)('two identical bus fares %s stay two', async (_description, row) => {
  expect((await planFile([HEADER, row, row].join('\n'))).entries).toHaveLength(2);
});

test.each(REPEATED_ROWS)('a repeated import of rows %s adds nothing', async (_description, row) => {
  const text = [HEADER, row, row].join('\n');
  expect(isBudgetEmpty(await planFile(text, await planFile(text)))).toBe(true);
});

test('a changed row is counted as a conflict and not applied', async () => {
  const entry = createEntry();
  const text = await exportBudget(createBudget({ entries: [{ ...entry, amountCents: 999 }] }));
  expect(await planFile(text, createBudget({ entries: [entry] }))).toMatchObject({
    entries: [],
    conflictCount: 1,
  });
});

test('a new entry is linked to the stored goal that its goal row matches', async () => {
  const goal = createGoal();
  const text = [
    HEADER,
    'goal,2027-04-12,100,USD,,,Bike',
    'expense,2027-01-25,5,USD,Savings,savings,Bike',
  ].join('\n');
  const { entries } = await planFile(text, createBudget({ goals: [goal] }));
  expect(entries[0]!.goalId).toBe(goal.id);
});

test('a category in another case takes the existing spelling', async () => {
  const { entries } = await planFile(`${HEADER}\n${BUS_FARE.toUpperCase()}`);
  expect(entries[0]!.category).toBe('Transport');
});

test('a repeated import keeps a currency that was changed since', async () => {
  const entries = [createEntry()];
  const text = await exportBudget(
    createBudget({ entries, settings: { currency: 'USD', saverBadgeEarnedOn: null } }),
  );
  const stored = createBudget({ entries, settings: { currency: 'EUR', saverBadgeEarnedOn: null } });
  expect((await planFile(text, stored)).settings.currency).toBeNull();
});
