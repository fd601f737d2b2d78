import { getOrCreate } from '../collections/index.ts';

export type DecimalMark = '.' | ',';

interface Separators {
  decimal: DecimalMark;
  group: string;
}

const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes the digits of each script as a contiguous run from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Converts digits and separators to ASCII. Separators that can only group become spaces. */
export function normalizeNumerals(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/(?![0-9])\p{Nd}/gu, (digit) => String(getDigitValue(digit)))
    .replace(/[٫．。]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[\s'’٬]+/g, ' ')
    .trim();
}

const separatorsByLocale = new Map<string, Separators>();

/** Reads the separators from a formatted sample, because Hermes on iOS has no `formatToParts`. */
export function getSeparators(locale: string): Separators {
  return getOrCreate(separatorsByLocale, locale, () => {
    const sample = normalizeNumerals(new Intl.NumberFormat(locale).format(1_234_567.5));
    const separators = sample.replace(/\d/g, '');
    return { decimal: separators.endsWith(',') ? ',' : '.', group: separators.charAt(0) };
  });
}
