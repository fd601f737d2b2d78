import { getCurrency } from './currencies.ts';
import { formatAmount, type AmountFormat } from './format-amount.ts';
import { getSeparators, normalizeNumerals } from './numerals.ts';

export const MAX_AMOUNT_CENTS = 100_000_000;

export type AmountErrorCode =
  | 'amount_required'
  | 'amount_invalid'
  | 'amount_not_positive'
  | 'amount_too_precise'
  | 'amount_too_large';

type ParsedAmount = { ok: true; cents: number } | { ok: false; reason: AmountErrorCode };

const MAX_TEXT_LENGTH = 64;
const NEGATIVE_PATTERN = /^[^\d]*[-−–(]|\d\s?[-−–]$/;
/** Marks a whole amount in several countries: `500/-`, `500/=`, `5.-`, `5,-`. */
const WHOLE_AMOUNT_SUFFIX_PATTERN = /[/.,][-–=]$/;
/** Prefix, number, suffix. A dot after a letter ends an abbreviation, as in `Rs.50`. */
const AMOUNT_PATTERN = /^((?:\D*[\p{L}\p{M}]\.)?[^\d.,]*)([.,]?\d(?:[\d., ]*\d)?)[.,]?(\D*)$/u;
/** Groups of two cover the Indian `12,34,567`. */
const WHOLE_PART_PATTERN = /^(\d*|[1-9]\d{0,2}([., ])(\d{2,3}\2)*\d{3})$/;
/** The only separator could group thousands or start the fraction, as in `7,250`. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function normalizeSymbol(text: string): string {
  return normalizeNumerals(text)
    .replace(/[\d., ]/g, '')
    .toLowerCase();
}

/** Other text is rejected, because it may change the value: `5k`, `5k€`, `50¢`. */
function isCurrencySymbol(text: string, format: AmountFormat): boolean {
  const symbol = normalizeSymbol(text).replace(format.currency.toLowerCase(), '');
  if (symbol === '' || /^(?![km]\P{L})[a-z]{0,3}(?!¢)\p{Sc}$/u.test(symbol)) return true;
  const knownSymbols = [...getCurrency(format.currency).symbols, formatAmount(0, format)];
  return knownSymbols.some((knownSymbol) => normalizeSymbol(knownSymbol) === symbol);
}

/** Returns the index of the decimal mark in `numberText`, or its length if it has none. */
function findDecimalIndex(numberText: string, { locale, currency }: AmountFormat): number {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const mark = numberText.charAt(index);
  if (index < 0 || numberText.indexOf(mark) !== index) return numberText.length;
  if (!AMBIGUOUS_NUMBER_PATTERN.test(numberText)) return index;

  const { decimalPlaces } = getCurrency(currency);
  if (decimalPlaces === 0) return numberText.length;
  const { decimal, group } = getSeparators(locale);
  const isDecimalMark = decimalPlaces === 3 ? mark !== group : mark === decimal;
  return isDecimalMark ? index : numberText.length;
}

function convertToCents(numberText: string, format: AmountFormat): ParsedAmount {
  const { decimalPlaces } = getCurrency(format.currency);
  const decimalIndex = findDecimalIndex(numberText, format);
  const whole = numberText.slice(0, decimalIndex);
  const fraction = numberText.slice(decimalIndex + 1);
  if (!WHOLE_PART_PATTERN.test(whole) || /\D/.test(fraction)) {
    return { ok: false, reason: 'amount_invalid' };
  }

  // Excess zeros are harmless, except where the mark may have been meant to group: `7.250`.
  const mayBeGrouped = decimalPlaces < 3 && fraction.length >= 3;
  if (mayBeGrouped || /[1-9]/.test(fraction.slice(decimalPlaces))) {
    return { ok: false, reason: 'amount_too_precise' };
  }

  const fractionDigits = fraction.slice(0, decimalPlaces).padEnd(decimalPlaces, '0');
  const cents = Number(whole.replace(/\D/g, '') + fractionDigits);
  if (cents === 0) return { ok: false, reason: 'amount_not_positive' };
  if (cents > MAX_AMOUNT_CENTS) return { ok: false, reason: 'amount_too_large' };
  return { ok: true, cents };
}

/**
 * Parses a typed or pasted amount into the currency's minor units. `locale` only decides between
 * the two readings of a number such as `7,250`.
 */
export function parseAmount(text: string, format: AmountFormat): ParsedAmount {
  const normalizedText = normalizeNumerals(text).replace(WHOLE_AMOUNT_SUFFIX_PATTERN, '');
  if (normalizedText === '') return { ok: false, reason: 'amount_required' };
  if (normalizedText.length > MAX_TEXT_LENGTH) return { ok: false, reason: 'amount_invalid' };
  if (NEGATIVE_PATTERN.test(normalizedText)) return { ok: false, reason: 'amount_not_positive' };

  const [, prefix = '', numberText, suffix = ''] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  const hasValidAffixes = isCurrencySymbol(prefix, format) && isCurrencySymbol(suffix, format);
  if (numberText === undefined || !hasValidAffixes) return { ok: false, reason: 'amount_invalid' };
  return convertToCents(numberText, format);
}
