import { normalizeNumerals } from '../../money/index.ts';
import { shiftDate } from '../calendar.ts';
import { dateSchema } from '../input-schemas.ts';
import { findMonthNumber } from './month-names.ts';
import type { DateOrder } from './read-result.ts';

/** Day 0 of spreadsheet serial numbers. */
const SERIAL_EPOCH = '1899-12-30';
/** Thai spreadsheets write years of the Buddhist Era. */
const BUDDHIST_ERA = { offset: 543, firstYear: 2513, lastYear: 2643 };
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}.*$/;

function convertYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 2) return year + (year < 70 ? 2000 : 1900);
  const isBuddhistEra = year >= BUDDHIST_ERA.firstYear && year <= BUDDHIST_ERA.lastYear;
  return isBuddhistEra ? year - BUDDHIST_ERA.offset : year;
}

function createDate(year: string, month: string, day: string): string | null {
  const date = `${convertYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data ?? null;
}

function parseSingleNumber(digits: string): string | null {
  if (digits.length === 5) return shiftDate(SERIAL_EPOCH, Number(digits));
  if (digits.length !== 8) return null;
  return createDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
}

/** Returns YYYY-MM-DD, or null. `order` applies only where `cell` does not show its own order. */
export function parseDate(cell: string, order: DateOrder, locale: string): string | null {
  const text = normalizeNumerals(cell).replace(TIME_SUFFIX_PATTERN, '');
  if (/^\d+$/.test(text)) return parseSingleNumber(text);

  const numbers = text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  if (first === undefined || second === undefined || numbers.length > 3) return null;

  if (third === undefined) {
    const month = findMonthNumber(text, locale)?.toString();
    if (month === undefined) return null;
    return first.length === 4 ? createDate(first, month, second) : createDate(second, month, first);
  }
  if (first.length === 4 || order === 'year-first') return createDate(first, second, third);
  return order === 'day-first'
    ? createDate(third, second, first)
    : createDate(third, first, second);
}
