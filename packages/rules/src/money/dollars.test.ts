import { expect, test } from 'vitest';
import { formatDollars } from './index.ts';

test.each([
  [125_000, '$1,250'],
  [450, '$4.50'],
  [-300, '−$3'],
  [5, '$0.05'],
  [0, '$0'],
  [-0, '$0'],
  [123_456_789, '$1,234,567.89'],
])('formats %i cents as %s', (cents, expected) => {
  expect(formatDollars(cents)).toBe(expected);
});
