import Papa from 'papaparse';
import { getSeparators, type DecimalMark } from '../money/index.ts';
import { escapeTextCell } from './text-cells.ts';

/** A string always stays text. A `literal`, such as an ISO date, is written without escaping. */
export type CsvCell = string | number | null | { literal: string };
export type CsvRow = readonly CsvCell[];

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

function formatCell(cell: CsvCell, decimalMark: DecimalMark): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell).replace('.', decimalMark);
  return typeof cell === 'string' ? escapeTextCell(cell) : cell.literal;
}

/** Formats rows to append to the result of `formatCsv`. */
export function formatCsvRows(rows: readonly CsvRow[], locale: string): string {
  const decimalMark = getSeparators(locale).decimal;
  // Where the decimal mark is a comma, Excel splits columns only at semicolons.
  const delimiter = decimalMark === ',' ? ';' : ',';
  const cells = rows.map((row) => row.map((cell) => formatCell(cell, decimalMark)));
  return Papa.unparse(cells, { delimiter, newline: LINE_END }) + LINE_END;
}

/** Formats a file that a spreadsheet set to `locale` opens in columns. */
export function formatCsv(rows: readonly CsvRow[], locale: string): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows, locale);
}
