import { expect, test } from 'vitest';
import { createGoal, TODAY } from '../../test/budget-fixtures.ts';
import { planGoal } from './index.ts';

test.each([
  ['four weeks ahead', '2027-04-12', 2000, { status: 'active', weekCount: 4, weeklyCents: 2000 }],
  [
    'that does not divide evenly',
    '2027-04-05',
    0,
    { status: 'active', weekCount: 3, weeklyCents: 3334 },
  ],
  ['due today', TODAY, 0, { status: 'active', weekCount: 1, weeklyCents: 10_000 }],
  ['past its date', '2027-03-14', 4000, { status: 'overdue', remainingCents: 6000 }],
  ['fully saved', '2027-03-14', 10_000, { status: 'reached' }],
])('plans a goal of 100.00 %s', (_description, targetDate, savedCents, expected) => {
  expect(planGoal({ ...createGoal({ targetDate }), savedCents }, TODAY)).toEqual(expected);
});
