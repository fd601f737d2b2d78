import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMistakeResult, createReviewResult } from '../../test/fixtures.ts';
import { createRandom } from '../random/index.ts';
import { listActiveMisconceptionIds, summarizeProgress } from './index.ts';

function isActive(...results) {
  return listActiveMisconceptionIds(summarizeProgress(results).misconceptions).includes('myth');
}

test('correct answers on two different days clear a misconception', () => {
  expect(isActive(createMistakeResult(1), createReviewResult(2), createReviewResult(5))).toBe(
    false,
  );
});

test('two correct answers on one day do not clear it', () => {
  expect(
    isActive(createMistakeResult(1), createReviewResult(2), createReviewResult(2, { hour: 15 })),
  ).toBe(true);
});

test('a wrong answer between two correct ones restarts the count', () => {
  expect(
    isActive(
      createReviewResult(1),
      createReviewResult(2, { isCorrect: false }),
      createReviewResult(3),
    ),
  ).toBe(true);
});

test('a later mistake in an activity makes a cleared misconception active again', () => {
  expect(isActive(createReviewResult(1), createReviewResult(2), createMistakeResult(3))).toBe(true);
});

test('a wrong check-up answer does not make a misconception active', () => {
  expect(isActive(createReviewResult(1, { kind: 'check-up-before', isCorrect: false }))).toBe(
    false,
  );
});

test('a review changes no activity, points or active date', () => {
  expect(summarizeProgress([createReviewResult(1)])).toEqual(
    expect.objectContaining({ activities: {}, activeDates: [] }),
  );
});

test('the order in which reviews arrive does not change the progress', async () => {
  const options = fc.record({
    day: fc.integer({ min: 1, max: 5 }),
    hour: fc.nat(23),
    isCorrect: fc.boolean(),
    kind: fc.constantFrom('practice', 'check-up-before'),
  });
  const uniqueOptions = fc.uniqueArray(options, { selector: ({ day, hour }) => 24 * day + hour });
  await fc.assert(
    fc.property(uniqueOptions, fc.nat(), (reviews, seed) => {
      const results = reviews.map((review) => createReviewResult(review.day, review));
      expect(summarizeProgress(createRandom(seed).shuffleItems(results))).toEqual(
        summarizeProgress(results),
      );
    }),
    { seed: 1 },
  );
});
