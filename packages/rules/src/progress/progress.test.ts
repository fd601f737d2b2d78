import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createResults } from '../../test/fixtures.ts';
import { createRandom } from '../random/index.ts';
import { getTotalPoints, summarizeProgress } from './index.ts';

test('total points are the sum of the best results', () => {
  const results = createResults(['a1', 80], ['a1', 90], ['a1', 70], ['a2', 40]);
  expect(getTotalPoints(summarizeProgress(results))).toBe(130);
});

test('best score and points are separate maxima', () => {
  const [fastResult, accurateResult] = createResults(['a1', 90], ['a1', 95]);
  const progress = summarizeProgress([{ ...fastResult, points: 99 }, accurateResult]);
  expect(progress.activities.a1).toMatchObject({ bestScore: 95, pointsAwarded: 99 });
});

test('the order of arrival does not change the progress', async () => {
  const pairs = fc.array(fc.tuple(fc.constantFrom('a1', 'a2'), fc.nat(100)));
  await fc.assert(
    fc.property(pairs, fc.nat(), (scores, seed) => {
      const results = createResults(...scores);
      expect(summarizeProgress(createRandom(seed).shuffleItems(results))).toEqual(
        summarizeProgress(results),
      );
    }),
    { seed: 1 },
  );
});

test('only the earliest 366 active dates are kept', () => {
  const [result] = createResults(['a1', 80]);
  const results = Array.from({ length: 400 }, (_, index) => ({
    ...result,
    localDate: `${2400 - index}-01-01`,
  }));
  const { activeDates } = summarizeProgress(results);
  expect([activeDates[0], activeDates.at(-1)]).toEqual(['2001-01-01', '2366-01-01']);
});
