import { expect, test } from 'vitest';
import { formatCsv, formatCsvRows, unescapeTextCell } from './index.ts';

test('a file starts with a byte order mark and ends each row with CRLF', () => {
  expect(formatCsv([['Name'], ['Zoë']], 'en-US')).toBe('\ufeffName\r\nZoë\r\n');
});

test('a locale with a decimal comma gets semicolons between columns', () => {
  expect(formatCsvRows([['Bus', 1.5, null]], 'de-DE')).toBe('Bus;1,5;\r\n');
});

test('a literal is written without escaping', () => {
  expect(formatCsvRows([[{ literal: '2027-01-05' }]], 'en-US')).toBe('2027-01-05\r\n');
});

const CONVERTIBLE_TEXTS = [
  '3 May',
  'May2011',
  '5 pm',
  '=1+1',
  '+1',
  '-x',
  '@SUM(A1)',
  "'quoted",
  '007',
  '1/2',
  '1e5',
  'TRUE',
];

test.each(CONVERTIBLE_TEXTS)('%s is escaped so that it stays text', (text) => {
  expect(formatCsvRows([[text]], 'en-US')).toBe(`'${text}\r\n`);
});

test.each(CONVERTIBLE_TEXTS)('unescaping restores %s', (text) => {
  expect(unescapeTextCell(`'${text}`)).toBe(text);
});

test('an apostrophe that escapes nothing is kept', () => {
  expect(unescapeTextCell("'til Friday")).toBe("'til Friday");
});
