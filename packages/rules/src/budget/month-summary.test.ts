import { expect, test } from 'vitest';
import { createEntry, createIncome } from '../../test/budget-fixtures.ts';
import { summarizeMonth } from './index.ts';

function createExpenses(amountsCents: number[]) {
  return amountsCents.map((amountCents) => createEntry({ amountCents }));
}

test('600.00 of needs is 30% of 2000.00 income against a 50% target', () => {
  const { plan } = summarizeMonth([createIncome(200_000), ...createExpenses([60_000])]);
  expect(plan![0]).toEqual({
    bucket: 'need',
    actualPercent: 30,
    actualCents: 60_000,
    targetPercent: 50,
    targetCents: 100_000,
  });
});

test('expenses of 19.99, 0.29 and 1.15 total 21.43', () => {
  expect(summarizeMonth(createExpenses([1999, 29, 115])).spentCents).toBe(2143);
});

test('0.30 in with 0.10 and 0.20 out leaves a positive zero', () => {
  expect(summarizeMonth([createIncome(30), ...createExpenses([10, 20])]).balanceCents).toBe(0);
});

test('40.00 in with 40.35 out leaves −0.35', () => {
  expect(summarizeMonth([createIncome(4000), ...createExpenses([4035])]).balanceCents).toBe(-35);
});

test('savings lower the balance and count as saved, not spent', () => {
  const savings = createEntry({ bucket: 'savings', amountCents: 300 });
  expect(summarizeMonth([createIncome(1000), savings])).toMatchObject({
    spentCents: 0,
    savedCents: 300,
    balanceCents: 700,
  });
});

test('a month without income has no plan', () => {
  expect(summarizeMonth([createEntry()]).plan).toBeNull();
});

test('rounded targets add up to the income', () => {
  const { plan } = summarizeMonth([createIncome(105)]);
  expect(plan!.map(({ targetCents }) => targetCents)).toEqual([53, 32, 20]);
});

test('category totals merge buckets and are ordered by amount', () => {
  const { categoryTotals } = summarizeMonth([
    createEntry({ category: 'Snacks', amountCents: 250 }),
    createEntry({ category: 'Data', bucket: 'need', amountCents: 500 }),
    createEntry({ category: 'Data', bucket: 'want', amountCents: 250 }),
  ]);
  expect(categoryTotals).toEqual([
    { category: 'Data', amountCents: 750, percent: 75 },
    { category: 'Snacks', amountCents: 250, percent: 25 },
  ]);
});
