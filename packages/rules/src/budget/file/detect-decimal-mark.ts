import { getCurrency, normalizeNumerals, type DecimalMark } from '../../money/index.ts';
import type { DecimalMarkQuestion } from './read-result.ts';
import { findCurrency } from './read-row.ts';
import type { TableRow } from './read-table.ts';

/** A final separator that is not followed by exactly three digits cannot group thousands. */
const DECIMAL_MARK_PATTERN = /\d([.,])(\d{1,2}|\d{4,})\D*$/;
const AMBIGUOUS_AMOUNT_PATTERN = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

function getAmountText(row: TableRow): string {
  return normalizeNumerals(row.getCell('Amount'));
}

function hasAmbiguousAmount(row: TableRow): boolean {
  if (!AMBIGUOUS_AMOUNT_PATTERN.test(getAmountText(row))) return false;
  const currency = findCurrency(row);
  return currency !== null && getCurrency(currency).decimalPlaces > 0;
}

/** Returns the mark that the whole Amount column implies, or a question if `1.250` has two readings. */
export function detectDecimalMark(rows: TableRow[]): DecimalMark | DecimalMarkQuestion {
  const ambiguousRow = rows.find(hasAmbiguousAmount);
  // Every other amount has the same value under either mark.
  if (ambiguousRow === undefined) return '.';

  const marks = new Set(rows.map((row) => DECIMAL_MARK_PATTERN.exec(getAmountText(row))?.[1]));
  if (marks.has('.') !== marks.has(',')) return marks.has('.') ? '.' : ',';

  return {
    kind: 'decimal-mark',
    rowNumber: ambiguousRow.rowNumber,
    value: ambiguousRow.getCell('Amount'),
    separator: /\d,\d/.test(getAmountText(ambiguousRow)) ? ',' : '.',
  };
}
