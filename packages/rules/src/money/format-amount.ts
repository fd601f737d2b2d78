import { getOrCreate } from '../collections/index.ts';
import { getCurrency, type CurrencyCode } from './currencies.ts';
import { MINUS_SIGN } from './dollars.ts';
import { getSeparators } from './numerals.ts';

export interface AmountFormat {
  locale: string;
  currency: CurrencyCode;
}

interface NumberFormats {
  whole: Intl.NumberFormat;
  fraction: Intl.NumberFormat;
}

// Constructing an Intl.NumberFormat is slow, and lists format an amount for every row.
const numberFormatCache = new Map<string, NumberFormats>();

function getNumberFormats({ locale, currency }: AmountFormat): NumberFormats {
  const { decimalPlaces } = getCurrency(currency);
  return getOrCreate(numberFormatCache, `${locale} ${currency}`, () => ({
    whole: new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalPlaces,
      maximumFractionDigits: decimalPlaces,
    }),
    fraction: new Intl.NumberFormat(locale, { minimumIntegerDigits: Math.max(1, decimalPlaces) }),
  }));
}

function splitAmount(cents: number, currency: CurrencyCode): { whole: string; fraction: string } {
  const { decimalPlaces } = getCurrency(currency);
  const digits = String(Math.abs(cents)).padStart(decimalPlaces + 1, '0');
  const fractionIndex = digits.length - decimalPlaces;
  return { whole: digits.slice(0, fractionIndex), fraction: digits.slice(fractionIndex) };
}

/** Formats minor units for display, such as `$1,400.00` or `−0,35 €`. */
export function formatAmount(cents: number, format: AmountFormat): string {
  const numberFormats = getNumberFormats(format);
  const { whole, fraction } = splitAmount(cents, format.currency);
  const wholeText = (cents < 0 ? MINUS_SIGN : '') + numberFormats.whole.format(Number(whole));
  if (fraction === '') return wholeText;

  // Intl receives only integers. The real fraction replaces the zeros after the decimal mark.
  const zeros = numberFormats.fraction.format(0);
  const fractionIndex = wholeText.lastIndexOf(zeros);
  return (
    wholeText.slice(0, fractionIndex) +
    numberFormats.fraction.format(Number(fraction)) +
    wholeText.slice(fractionIndex + zeros.length)
  );
}

/** Formats a positive amount without symbol or grouping, for an input field or a CSV cell. */
export function formatPlainAmount(cents: number, { locale, currency }: AmountFormat): string {
  const { whole, fraction } = splitAmount(cents, currency);
  return fraction === '' ? whole : whole + getSeparators(locale).decimal + fraction;
}
