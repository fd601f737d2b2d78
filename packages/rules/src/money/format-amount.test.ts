import { expect, test } from 'vitest';
import { formatAmount, formatPlainAmount } from './index.ts';

test.each([
  [140_000, 'en-US', 'USD', '$1,400.00'],
  [0, 'en-US', 'USD', '$0.00'],
  [-0, 'en-US', 'USD', '$0.00'],
  [-35, 'en-US', 'USD', '−$0.35'],
  [10_005, 'de-DE', 'EUR', '100,05\u00a0€'],
  [2_500_000, 'id-ID', 'IDR', 'Rp\u00a02.500.000'],
  [1200, 'en-US', 'JPY', '¥1,200'],
  [1005, 'en-US', 'KWD', 'KWD\u00a01.005'],
] as const)('formats %i under %s in %s as %s', (cents, locale, currency, expected) => {
  expect(formatAmount(cents, { locale, currency })).toBe(expected);
});

test('a plain amount has the decimal mark of the locale and no grouping', () => {
  expect(formatPlainAmount(725_000, { locale: 'de-DE', currency: 'EUR' })).toBe('7250,00');
});
