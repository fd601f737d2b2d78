import type { DecimalMark } from '../../money/index.ts';
import type { BudgetInputErrorCode } from '../input-schemas.ts';
import type { Budget } from '../model.ts';
import type { ColumnName } from './file-format.ts';

export type DateOrder = 'day-first' | 'month-first' | 'year-first';

/** The learner's answers to the questions that earlier reads of the same file returned. */
export interface FileAnswers {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

export interface DateOrderQuestion {
  kind: 'date-order';
  rowNumber: number;
  value: string;
  options: { dateOrder: DateOrder; date: string }[];
}

export interface DecimalMarkQuestion {
  kind: 'decimal-mark';
  rowNumber: number;
  value: string;
  /** The only separator in `value`. */
  separator: DecimalMark;
}

export type FileQuestion = DateOrderQuestion | DecimalMarkQuestion;

export type FileErrorCode =
  | BudgetInputErrorCode
  | 'file_too_large'
  | 'encoding_invalid'
  | 'header_missing'
  | 'column_missing'
  | 'quotes_invalid'
  | 'too_many_cells'
  | 'version_unsupported'
  | 'type_unknown'
  | 'currency_unknown'
  | 'goal_unknown'
  | 'id_invalid';

export interface FileProblem {
  code: FileErrorCode;
  /** As a spreadsheet shows it: from 1, counting title and empty rows. */
  rowNumber?: number;
  columnName?: ColumnName;
  value?: string;
}

export interface InvalidResult {
  status: 'invalid';
  problems: FileProblem[];
}

export type ReadResult<Value> = { status: 'valid'; value: Value } | InvalidResult;

export interface BudgetFile extends Budget {
  /** The ids given to rows whose ID cell was empty or repeated an earlier row's. */
  generatedIds: Set<string>;
}

export type BudgetFileResult =
  ReadResult<BudgetFile> | { status: 'ambiguous'; question: FileQuestion };
