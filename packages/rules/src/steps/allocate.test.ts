import { expect, test } from 'vitest';
import { createMistake, createStep } from '../../test/fixtures.ts';
import { getConsequence, InvalidMovesError, scoreStep } from './index.ts';

function createBucket(id: string, minCents: number, maxCents: number) {
  const consequences = [
    { fromCents: 0, text: 'Short' },
    { fromCents: minCents, text: 'Covered' },
  ];
  return { id, text: id, answer: { minCents, maxCents }, consequences, mistake: createMistake(id) };
}

const step = createStep({
  kind: 'allocate',
  totalCents: 10_000,
  incrementCents: 500,
  buckets: [
    createBucket('needs', 5000, 5000),
    createBucket('wants', 2000, 3000),
    createBucket('savings', 2000, 3000),
  ],
});

test.each([
  { amountsCents: [5000, 3000, 2000], expectedScore: 100 },
  { amountsCents: [5000, 2000, 3000], expectedScore: 100 },
  { amountsCents: [5000, 3500, 1500], expectedScore: 80 },
  { amountsCents: [0, 10_000, 0], expectedScore: 0 },
  { amountsCents: [0, 0, 0], expectedScore: 0 },
])('$amountsCents scores $expectedScore', ({ amountsCents, expectedScore }) => {
  expect(scoreStep(step, 1, [{ amountsCents }]).score).toBe(expectedScore);
});

test('an incomplete allocation reports no misconception', () => {
  expect(scoreStep(step, 1, [{ amountsCents: [5000, 0, 0] }]).misconceptionIds).toEqual([]);
});

test.each([[[10_000, 500, 0]], [[5001, 0, 0]], [[-500, 0, 0]], [[5000, 5000]]])(
  '%j is rejected',
  (amountsCents) => {
    expect(() => scoreStep(step, 1, [{ amountsCents }])).toThrow(InvalidMovesError);
  },
);

test('the consequence changes at its threshold', () => {
  expect([4500, 5000].map((cents) => getConsequence(step.buckets[0], cents))).toEqual([
    'Short',
    'Covered',
  ]);
});
