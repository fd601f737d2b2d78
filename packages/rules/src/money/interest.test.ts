import { expect, test } from 'vitest';
import {
  calculateFeeApr,
  calculateFutureValue,
  calculateMonthlyInterest,
  calculatePeriodInterest,
} from './index.ts';

test('a month of 10% APR on 2,000 is 16.67', () => {
  expect(calculateMonthlyInterest(200_000, 1000)).toBe(1667);
});

test('half a cent of interest rounds away from zero', () => {
  expect(calculatePeriodInterest(50, 100)).toBe(1);
  expect(calculatePeriodInterest(-50, 100)).toBe(-1);
});

test('100 at the end of each year for 5 years at 10% grows to 610.51', () => {
  const plan = { depositCents: 10_000, aprBasisPoints: 1000, periodCount: 5 };
  expect(calculateFutureValue(plan)).toBe(61_051);
});

test('1,000 compounded monthly for a year at 12% grows to 1,126.83', () => {
  const plan = { initialCents: 100_000, aprBasisPoints: 1200, periodCount: 12, periodsPerYear: 12 };
  expect(calculateFutureValue(plan)).toBe(112_683);
});

test('a fee of 15 on 100 for 14 days is 391% APR', () => {
  expect(calculateFeeApr({ feeCents: 1500, principalCents: 10_000, days: 14 })).toBe(39_107);
});
