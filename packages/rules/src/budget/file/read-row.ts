import type { z } from 'zod';
import { getOrCreate } from '../../collections/index.ts';
import { isCurrencyCode, type CurrencyCode, type DecimalMark } from '../../money/index.ts';
import { shiftDate } from '../calendar.ts';
import {
  createEntrySchema,
  createGoalSchema,
  dateSchema,
  MIN_BUDGET_DATE,
  type BudgetInputErrorCode,
  type EntryFields,
  type GoalFields,
} from '../input-schemas.ts';
import { BUCKETS, type EntryType } from '../model.ts';
import { normalizeKeyword, type ColumnName } from './file-format.ts';
import { parseDate } from './parse-date.ts';
import type { DateOrder, FileErrorCode, InvalidResult, ReadResult } from './read-result.ts';
import type { TableRow } from './read-table.ts';

const LOCALES_BY_DECIMAL_MARK: Record<DecimalMark, string> = { '.': 'en-US', ',': 'de-DE' };

const COLUMN_NAMES_BY_FIELD: Record<string, ColumnName> = {
  amount: 'Amount',
  bucket: 'Bucket',
  category: 'Category',
  date: 'Date',
  name: 'Goal',
  note: 'Note',
};

interface RowReaderOptions {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  locale: string;
  today: string;
}

export interface RowReader {
  readDate: (row: TableRow) => ReadResult<string>;
  readGoal: (row: TableRow) => ReadResult<GoalFields>;
  readEntry: (row: TableRow, type: EntryType) => ReadResult<EntryFields>;
}

export function rejectCell(
  row: TableRow,
  columnName: ColumnName,
  code: FileErrorCode,
): InvalidResult {
  const problem = { code, rowNumber: row.rowNumber, columnName, value: row.getCell(columnName) };
  return { status: 'invalid', problems: [problem] };
}

export function findCurrency(row: TableRow): CurrencyCode | null {
  const code = normalizeKeyword(row.getCell('Currency')).toUpperCase();
  return isCurrencyCode(code) ? code : null;
}

function convertParseResult<Value>(
  row: TableRow,
  result: z.ZodSafeParseResult<Value>,
): ReadResult<Value> {
  if (result.success) return { status: 'valid', value: result.data };
  const problems = result.error.issues.map((issue) => {
    const columnName = COLUMN_NAMES_BY_FIELD[String(issue.path[0])];
    return {
      code: issue.message as BudgetInputErrorCode,
      rowNumber: row.rowNumber,
      columnName,
      value: columnName && row.getCell(columnName),
    };
  });
  return { status: 'invalid', problems };
}

/** Validates rows with the schemas of the entry and goal forms. */
export function createRowReader({
  dateOrder,
  decimalMark,
  locale,
  today,
}: RowReaderOptions): RowReader {
  const amountLocale = LOCALES_BY_DECIMAL_MARK[decimalMark];
  // The file may come from a time zone where it is already tomorrow.
  const maxEntryDate = shiftDate(today, 1);
  const entrySchemas = new Map<CurrencyCode, z.ZodType<EntryFields>>();

  function parseDateCell(row: TableRow): string {
    return parseDate(row.getCell('Date'), dateOrder, locale) ?? '';
  }

  return {
    readDate(row) {
      const { data: date } = dateSchema.safeParse(parseDateCell(row));
      return date ? { status: 'valid', value: date } : rejectCell(row, 'Date', 'date_invalid');
    },

    readGoal(row) {
      const currency = findCurrency(row);
      if (currency === null) return rejectCell(row, 'Currency', 'currency_unknown');
      const schema = createGoalSchema({ locale: amountLocale, currency }, MIN_BUDGET_DATE);
      const result = schema.safeParse({
        name: row.getCell('Goal'),
        amount: row.getCell('Amount'),
        date: parseDateCell(row),
      });
      return convertParseResult(row, result);
    },

    readEntry(row, type) {
      const currency = findCurrency(row);
      if (currency === null) return rejectCell(row, 'Currency', 'currency_unknown');
      const schema = getOrCreate(entrySchemas, currency, () =>
        createEntrySchema({ locale: amountLocale, currency }, maxEntryDate),
      );
      const bucketKeyword = normalizeKeyword(row.getCell('Bucket'));
      const result = schema.safeParse({
        type,
        amount: row.getCell('Amount'),
        category: row.getCell('Category'),
        bucket: BUCKETS.find((bucket) => [bucket, `${bucket}s`].includes(bucketKeyword)) ?? null,
        date: parseDateCell(row),
        note: row.getCell('Note'),
        goalId: null,
      });
      return convertParseResult(row, result);
    },
  };
}
