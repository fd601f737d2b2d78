import { expect, test } from 'vitest';
import { calculateMonthlyInterest, loanPayment } from './index.ts';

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
  let balanceCents = loan.principalCents;
  for (const expectedCents of [1667, 1604, 1540]) {
    expect(calculateMonthlyInterest(balanceCents, loan.aprBasisPoints)).toBe(expectedCents);
    balanceCents += expectedCents - loanPayment(loan);
  }
});
