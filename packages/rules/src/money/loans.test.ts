import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from '../math/index.ts';
import { createAmortizationSchedule, loanPayment } from './index.ts';

test.each([
  [800, 30_415],
  [0, 25_000],
])(
  '15,000 over 60 months at %i basis points costs %i cents a month',
  (aprBasisPoints, expected) => {
    expect(loanPayment({ principalCents: 1_500_000, aprBasisPoints, months: 60 })).toBe(expected);
  },
);

test('a loan of zero months is rejected by parameter name', () => {
  expect(() => loanPayment({ principalCents: 100, aprBasisPoints: 0, months: 0 })).toThrow(
    'months',
  );
});

test('2,000 over 24 months at 10% starts with interest of 16.67, 16.04 and 15.40', () => {
  const loan = { principalCents: 200_000, aprBasisPoints: 1000, months: 24 };
  const firstRows = createAmortizationSchedule(loan).slice(0, 3);
  expect(firstRows.map((row) => row.interestCents)).toEqual([1667, 1604, 1540]);
});

test('every schedule repays exactly its principal', async () => {
  const loans = fc.record({
    principalCents: fc.integer({ min: 1, max: 100_000_000 }),
    aprBasisPoints: fc.integer({ min: 0, max: 10_000 }),
    months: fc.integer({ min: 1, max: 120 }),
  });
  await fc.assert(
    fc.asyncProperty(loans, async (loan) => {
      const rows = createAmortizationSchedule(loan);
      expect(sumBy(rows, (row) => row.principalCents)).toBe(loan.principalCents);
    }),
    { seed: 1 },
  );
});
