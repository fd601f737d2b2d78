import type { ReportProgress } from '../batches.ts';
import { detectDateOrder } from './detect-date-order.ts';
import { detectDecimalMark } from './detect-decimal-mark.ts';
import { readRecords } from './read-records.ts';
import type { BudgetFileResult, FileAnswers } from './read-result.ts';
import { createRowReader } from './read-row.ts';
import { readTable } from './read-table.ts';

interface ReadBudgetFileOptions extends FileAnswers {
  /** Used only to recognize month names. */
  locale: string;
  today: string;
  createId: () => string;
  reportProgress: ReportProgress;
}

/** Returns the whole budget, every problem, or a question to answer before reading again. */
export async function readBudgetFile(
  text: string,
  options: ReadBudgetFileOptions,
): Promise<BudgetFileResult> {
  const table = readTable(text);
  if (table.status === 'invalid') return table;
  const rows = table.value;

  const dateOrder = options.dateOrder ?? detectDateOrder(rows, options.locale);
  if (typeof dateOrder !== 'string') return { status: 'ambiguous', question: dateOrder };

  const decimalMark = options.decimalMark ?? detectDecimalMark(rows);
  if (typeof decimalMark !== 'string') return { status: 'ambiguous', question: decimalMark };

  return readRecords(rows, createRowReader({ ...options, dateOrder, decimalMark }), options);
}
