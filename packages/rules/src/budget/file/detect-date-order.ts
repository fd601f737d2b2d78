import { getItemAt, getOrCreate, removeDuplicates } from '../../collections/index.ts';
import { parseDate } from './parse-date.ts';
import type { DateOrder, DateOrderQuestion } from './read-result.ts';
import type { TableRow } from './read-table.ts';

const DATE_ORDERS: readonly DateOrder[] = ['day-first', 'month-first', 'year-first'];

/** Returns the orders under which the most values are valid dates. */
function listBestOrders(values: string[], locale: string): DateOrder[] {
  const validCounts = DATE_ORDERS.map(
    (order) => values.filter((value) => parseDate(value, order, locale) !== null).length,
  );
  return DATE_ORDERS.filter((_, index) => validCounts[index] === Math.max(...validCounts));
}

/** Returns the order that the whole Date column implies, or a question if several fit. */
export function detectDateOrder(rows: TableRow[], locale: string): DateOrder | DateOrderQuestion {
  const rowNumbersByValue = new Map<string, number>();
  for (const row of rows) getOrCreate(rowNumbersByValue, row.getCell('Date'), () => row.rowNumber);
  const orders = listBestOrders([...rowNumbersByValue.keys()], locale);

  let question: DateOrderQuestion | undefined;
  let maxReadingCount = 1;
  for (const [value, rowNumber] of rowNumbersByValue) {
    const options = orders.flatMap((dateOrder) => {
      const date = parseDate(value, dateOrder, locale);
      return date === null ? [] : [{ dateOrder, date }];
    });
    // The question is about the value that distinguishes the most orders.
    const readingCount = removeDuplicates(options.map(({ date }) => date)).length;
    if (readingCount > maxReadingCount) {
      question = { kind: 'date-order', rowNumber, value, options };
      maxReadingCount = readingCount;
    }
  }
  return question ?? getItemAt(orders, 0);
}
