import { expect, test } from 'vitest';
import { parseDate } from './parse-date.ts';

test.each([
  '2027-03-05',
  '2027/3/5',
  '2027. 03. 05.',
  '2027年3月5日',
  '20270305',
  '2027-03-05T00:00:00Z',
  '05/03/2027',
  '05.03.27',
  '5-3-2027 00:00',
  '٠٥/٠٣/٢٠٢٧',
  '5/3/2570',
  '46451',
  '5 Mar 2027',
  '05-Mar-27',
  'Friday, March 5th, 2027',
  '5. März 2027',
  '05. Mrz 27',
  '5 de marzo de 2027',
  '5 марта 2027 г.',
])('parses %s as 5 March 2027', (cell) => {
  expect(parseDate(cell, 'day-first', 'en-US')).toBe('2027-03-05');
});

test.each(['', 'soon', '31/02/2027', '03/2027', 'March 2027', '12'])('rejects %j', (cell) => {
  expect(parseDate(cell, 'day-first', 'en-US')).toBeNull();
});
