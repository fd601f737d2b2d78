import Papa from 'papaparse';
import { findMaxBy } from '../../collections/index.ts';
import { unescapeTextCell } from '../../csv/index.ts';
import {
  COLUMN_NAMES,
  normalizeKeyword,
  REQUIRED_COLUMN_NAMES,
  type ColumnName,
} from './file-format.ts';
import type { FileProblem, ReadResult } from './read-result.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MIN_RECOGNIZED_COLUMN_COUNT = 3;
/** A UTF-8 decoder writes this in place of invalid bytes. */
const REPLACEMENT_CHARACTER = '\ufffd';

export interface TableRow {
  rowNumber: number;
  /** Returns the trimmed, unescaped cell, or an empty string if the file lacks the column. */
  getCell: (columnName: ColumnName) => string;
}

interface Header {
  delimiter: string;
  rowNumber: number;
  cellCount: number;
  columnIndexes: Map<ColumnName, number>;
}

function indexColumns(cells: string[]): Map<ColumnName, number> {
  const keywords = cells.map(normalizeKeyword);
  const pairs = COLUMN_NAMES.map(
    (name) => [name, keywords.indexOf(normalizeKeyword(name))] as const,
  );
  return new Map(pairs.filter(([, index]) => index >= 0));
}

/** Title rows and decimal commas mislead Papa Parse's delimiter guess, so the header decides. */
function findHeader(text: string): Header | null {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    return data.map((cells, index) => ({
      delimiter,
      rowNumber: index + 1,
      cellCount: cells.length,
      columnIndexes: indexColumns(cells),
    }));
  }).filter((header) => header.columnIndexes.size >= MIN_RECOGNIZED_COLUMN_COUNT);
  if (candidates.length === 0) return null;
  return findMaxBy(candidates, (header) => header.columnIndexes.size);
}

/** A spreadsheet that expected another delimiter saves the whole line as one quoted cell. */
function splitSingleCell(cells: string[], delimiter: string): string[] {
  if (cells.length !== 1) return cells;
  return Papa.parse<string[]>(cells.join(''), { delimiter }).data[0] ?? cells;
}

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function createTableRow(cells: string[], rowNumber: number, header: Header): TableRow {
  return {
    rowNumber,
    getCell(columnName) {
      const index = header.columnIndexes.get(columnName);
      return index === undefined ? '' : unescapeTextCell((cells[index] ?? '').trim());
    },
  };
}

function readDataRows(text: string, header: Header): ReadResult<TableRow[]> {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  // One unbalanced quote shifts every later row, so only the first error is meaningful.
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    return { status: 'invalid', problems: [{ code: 'quotes_invalid', rowNumber }] };
  }

  const rows: TableRow[] = [];
  const problems: FileProblem[] = [];
  for (const [index, parsedCells] of data.entries()) {
    const rowNumber = index + 1;
    if (rowNumber <= header.rowNumber || isBlank(parsedCells)) continue;
    const cells = splitSingleCell(parsedCells, header.delimiter);
    if (cells.some((cell) => cell.includes(REPLACEMENT_CHARACTER))) {
      problems.push({ code: 'encoding_invalid', rowNumber });
    }
    if (!isBlank(cells.slice(header.cellCount)))
      problems.push({ code: 'too_many_cells', rowNumber });
    rows.push(createTableRow(cells, rowNumber, header));
  }
  return problems.length > 0 ? { status: 'invalid', problems } : { status: 'valid', value: rows };
}

/** Returns the non-empty rows below the header. */
export function readTable(fileText: string): ReadResult<TableRow[]> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (header === null) {
    const code = text.includes(REPLACEMENT_CHARACTER) ? 'encoding_invalid' : 'header_missing';
    return { status: 'invalid', problems: [{ code }] };
  }

  const { rowNumber, columnIndexes } = header;
  const problems = REQUIRED_COLUMN_NAMES.filter((columnName) => !columnIndexes.has(columnName)).map(
    (columnName): FileProblem => ({ code: 'column_missing', rowNumber, columnName }),
  );
  return problems.length > 0 ? { status: 'invalid', problems } : readDataRows(text, header);
}
