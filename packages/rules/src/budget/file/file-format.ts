export const MAX_BUDGET_FILE_MEGABYTES = 20;
export const MAX_BUDGET_FILE_BYTES = MAX_BUDGET_FILE_MEGABYTES * 1_000_000;

/** The ID cell of the Settings row is the prefix followed by the version. */
export const FORMAT_ID_PREFIX = 'money-quests-budget-v';
export const FORMAT_VERSION = 1;

export const COLUMN_NAMES = [
  'Type',
  'Date',
  'Amount',
  'Currency',
  'Category',
  'Bucket',
  'Goal',
  'Note',
  'ID',
  'Goal ID',
] as const;
export type ColumnName = (typeof COLUMN_NAMES)[number];

export const REQUIRED_COLUMN_NAMES: readonly ColumnName[] = [
  'Type',
  'Date',
  'Amount',
  'Currency',
  'Category',
];

/** Reduces a column name or a keyword to its lower-case letters and digits. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}
