import { expect, test } from 'vitest';
import { createMistakeResult, createReviewResult } from '../../test/fixtures.ts';
import { createPracticeSchedule, getDayNumber } from './index.ts';

function getDueDayOfMarch(...results) {
  return createPracticeSchedule(results).get('myth')!.dueDay - getDayNumber('2027-02-28');
}

test.each([
  { correctDays: [], expectedDueDay: 1 + 1 },
  { correctDays: [2], expectedDueDay: 2 + 3 },
  { correctDays: [2, 5], expectedDueDay: 5 + 7 },
  { correctDays: [2, 5, 12], expectedDueDay: 12 + 21 },
  { correctDays: [2, 5, 12, 33], expectedDueDay: 33 + 21 },
])(
  'a mistake on day 1, corrected on $correctDays, is due on day $expectedDueDay',
  ({ correctDays, expectedDueDay }) => {
    const reviews = correctDays.map((day) => createReviewResult(day));
    expect(getDueDayOfMarch(createMistakeResult(1), ...reviews)).toBe(expectedDueDay);
  },
);

test('a wrong answer restarts the intervals', () => {
  expect(
    getDueDayOfMarch(
      createMistakeResult(1),
      createReviewResult(2),
      createReviewResult(5, { isCorrect: false }),
    ),
  ).toBe(6);
});

test('a correct answer before the due day leaves the due day unchanged', () => {
  expect(
    getDueDayOfMarch(createMistakeResult(1), createReviewResult(2), createReviewResult(3)),
  ).toBe(5);
});
