import { expect, test } from 'vitest';
import { listCategories } from './index.ts';

test('used categories come first, once each', () => {
  const categories = listCategories('expense', [
    { type: 'expense', name: 'Games', bucket: 'want' },
    { type: 'income', name: 'Gigs', bucket: null },
    { type: 'expense', name: 'Cat food', bucket: 'need' },
    { type: 'expense', name: 'Games', bucket: 'want' },
  ]);
  expect(categories.slice(0, 3).map(({ name }) => name)).toEqual(['Games', 'Cat food', 'Snacks']);
});

test('a built-in category keeps its suggested bucket', () => {
  const [category] = listCategories('expense', [
    { type: 'expense', name: 'Snacks', bucket: 'need' },
  ]);
  expect(category!.bucket).toBe('want');
});

test('a custom category suggests its most recent bucket', () => {
  const [category] = listCategories('expense', [
    { type: 'expense', name: 'Cat food', bucket: 'need' },
    { type: 'expense', name: 'Cat food', bucket: 'want' },
  ]);
  expect(category!.bucket).toBe('need');
});
