import { createRange } from '@money-quests/rules/collections';
import { expect, test } from 'vitest';
import { createBatcher, MAX_BATCH_SIZE } from './batcher.ts';

/** The query doubles each positive input, and returns the rows in reverse order. */
function createDoublingBatcher() {
  const batches: number[][] = [];
  const queryRow = createBatcher(async (inputs: number[]) => {
    batches.push([...inputs]);
    const rows = inputs.map((input, index) => ({ position: index + 1, value: 2 * input }));
    return { rows: rows.filter(({ value }) => value > 0).reverse() };
  });
  return { batches, queryRow };
}

test('the inputs of one event loop turn share a query', async () => {
  const { batches, queryRow } = createDoublingBatcher();
  await Promise.all([1, 2].map(queryRow));
  await queryRow(3);
  expect(batches).toEqual([[1, 2], [3]]);
});

test('each caller gets the row of its own input', async () => {
  const rows = await Promise.all([1, 0, 3].map(createDoublingBatcher().queryRow));
  expect(rows.map((row) => row?.value)).toEqual([2, undefined, 6]);
});

test('a batch has at most MAX_BATCH_SIZE inputs', async () => {
  const { batches, queryRow } = createDoublingBatcher();
  await Promise.all(createRange(MAX_BATCH_SIZE + 1).map(queryRow));
  expect(batches.map((batch) => batch.length)).toEqual([MAX_BATCH_SIZE, 1]);
});

test('a failed query rejects every caller of its batch', async () => {
  const queryRow = createBatcher(() => Promise.reject(new Error('query failed')));
  const outcomes = await Promise.allSettled([1, 2].map(queryRow));
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
