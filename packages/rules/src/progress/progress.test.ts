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
