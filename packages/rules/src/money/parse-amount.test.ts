import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CURRENCY_CODES,
  formatAmount,
  formatPlainAmount,
  MAX_AMOUNT_CENTS,
  parseAmount,
} from './index.ts';

test.each([
  ['7,250', 'en-US', 'USD', 725_000],
  ['7.250', 'de-DE', 'EUR', 725_000],
  ['7 250', 'fr-FR', 'EUR', 725_000],
  ['7\u202f250,5\u00a0€', 'fr-FR', 'EUR', 725_050],
  ['٣٤٥٫٥٠', 'ar-EG', 'EGP', 34_550],
  ['٣٤٥٫٥٠', 'en-US', 'USD', 34_550],
  ['१,२३,४५६.७८', 'hi-IN', 'INR', 12_345_678],
  ['１，２００円', 'ja-JP', 'JPY', 1200],
  ['2500000', 'id-ID', 'IDR', 2_500_000],
  ['Rp 25.000', 'en-US', 'IDR', 25_000],
  ['2500000.00', 'en-US', 'IDR', 2_500_000],
  ['18.20', 'en-US', 'USD', 1820],
  ['18.', 'en-US', 'USD', 1800],
  ['$.50', 'en-US', 'USD', 50],
  ['$5 USD', 'en-US', 'USD', 500],
  ['Rs.50', 'en-IN', 'INR', 5000],
  ['KSh 500/=', 'en-US', 'KES', 50_000],
  ["CHF 1'250.-", 'de-CH', 'CHF', 125_000],
  ['42,70', 'en-US', 'USD', 4270],
  ['42.70', 'de-DE', 'EUR', 4270],
  ['1.234,56', 'en-US', 'USD', 123_456],
  ['1.250', 'ar-KW', 'KWD', 1250],
  ['1,250', 'en-US', 'KWD', 1_250_000],
  ['1,000,000.00', 'en-US', 'USD', MAX_AMOUNT_CENTS],
] as const)('parses %s under %s in %s as %i', (text, locale, currency, cents) => {
  expect(parseAmount(text, { locale, currency })).toEqual({ ok: true, cents });
});

test.each([
  [' ', 'amount_required'],
  ['0', 'amount_not_positive'],
  ['0.00', 'amount_not_positive'],
  ['-5', 'amount_not_positive'],
  ['($5)', 'amount_not_positive'],
  ['1000000.01', 'amount_too_large'],
  ['9'.repeat(40), 'amount_too_large'],
  ['1.005', 'amount_too_precise'],
  ['7.250', 'amount_too_precise'],
  ['abc', 'amount_invalid'],
  ['5k', 'amount_invalid'],
  ['5k€', 'amount_invalid'],
  ['50¢', 'amount_invalid'],
  ['1e3', 'amount_invalid'],
  ['1,2,3', 'amount_invalid'],
  ['1.2.3', 'amount_invalid'],
  ['7,2500', 'amount_too_precise'],
  ['12 50', 'amount_invalid'],
  ['2+3', 'amount_invalid'],
  ['5 EUR', 'amount_invalid'],
])('rejects %j as %s', (text, reason) => {
  expect(parseAmount(text, { locale: 'en-US', currency: 'USD' })).toEqual({ ok: false, reason });
});

test('rejects a fraction in a currency without decimal places', () => {
  const result = parseAmount('12.5', { locale: 'ja-JP', currency: 'JPY' });
  expect(result).toEqual({ ok: false, reason: 'amount_too_precise' });
});

const LOCALES = `en-US en-IN en-ZA de-DE de-AT de-CH fr-FR fr-CA fr-CH es-CO es-PE pt-BR pl-PL ru-RU
  sv-SE tr-TR id-ID ja-JP ko-KR zh-CN ar-EG ar-MA fa-IR he-IL bn-BD mr-IN my-MM sw-KE`.split(/\s+/);

test.each([formatAmount, formatPlainAmount])('parsing reverses $name', async (formatCents) => {
  const formats = fc.record({
    locale: fc.constantFrom(...LOCALES),
    currency: fc.constantFrom(...CURRENCY_CODES),
  });
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: 999_999 }),
    fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
  );
  await fc.assert(
    fc.asyncProperty(amounts, formats, async (cents, format) => {
      expect(parseAmount(formatCents(cents, format), format)).toEqual({ ok: true, cents });
    }),
    { seed: 1, numRuns: 1500 },
  );
});
