import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRange } from '../collections/index.ts';
import { createRandom } from './index.ts';

test('nextInteger stays within its inclusive bounds', async () => {
  await fc.assert(
    fc.property(fc.nat(), fc.integer({ min: -50, max: 50 }), fc.nat(50), (seed, minimum, span) => {
      const value = createRandom(seed).nextInteger(minimum, minimum + span);
      return Number.isInteger(value) && value >= minimum && value <= minimum + span;
    }),
    { seed: 1 },
  );
});

test('consecutive seeds produce each permutation about equally often', () => {
  const permutations = createRange(6000).map((seed) =>
    createRandom(seed).shuffleItems([1, 2, 3]).join(),
  );
  const counts = Object.values(Object.groupBy(permutations, (key) => key)).map(
    (group) => group!.length,
  );
  expect(counts).toHaveLength(6);
  expect(Math.min(...counts)).toBeGreaterThan(900);
});
