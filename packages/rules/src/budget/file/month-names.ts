import { createRange, getOrCreate } from '../../collections/index.ts';

/** Tried after the device's locale, because the spreadsheet may have run on another device. */
const COMMON_LANGUAGES = 'en es fr pt de it nl sv da nb fi pl cs ro hu tr ru uk el id ms sw ar hi';

const monthNumbersByLocale = new Map<string, Map<string, number>>();

function listWords(text: string): string[] {
  return (
    text
      .normalize()
      .toLowerCase()
      .match(/[\p{L}\p{M}]{3,}/gu) ?? []
  );
}

function indexMonthNames(locale: string): Map<string, number> {
  const monthNumbers = new Map<string, number>();
  for (const language of [locale, ...COMMON_LANGUAGES.split(' ')]) {
    for (const month of ['long', 'short'] as const) {
      // With a day, Intl uses the grammatical case that month names have inside dates.
      const format = new Intl.DateTimeFormat(language, {
        day: 'numeric',
        month,
        calendar: 'gregory',
      });
      for (const monthIndex of createRange(12)) {
        for (const word of listWords(format.format(new Date(2000, monthIndex, 15)))) {
          getOrCreate(monthNumbers, word, () => monthIndex + 1);
        }
      }
    }
  }
  // German Excel's abbreviation of March is not in CLDR.
  return monthNumbers.set('mrz', 3);
}

/** Returns 1 to 12. The last match wins, because a leading weekday such as `mar.` also matches. */
export function findMonthNumber(text: string, locale: string): number | undefined {
  const words = listWords(text);
  if (words.length === 0) return undefined;
  const monthNumbers = getOrCreate(monthNumbersByLocale, locale, () => indexMonthNames(locale));
  return words.map((word) => monthNumbers.get(word)).findLast((number) => number !== undefined);
}
