import { formatCsv, formatCsvRows, type CsvCell, type CsvRow } from '../../csv/index.ts';
import { formatPlainAmount, getCurrency, type AmountFormat } from '../../money/index.ts';
import { processInBatches, type ReportProgress } from '../batches.ts';
import type { Budget, BudgetEntry, BudgetSettings, SavingsGoal } from '../model.ts';
import { COLUMN_NAMES, FORMAT_ID_PREFIX, FORMAT_VERSION, type ColumnName } from './file-format.ts';

function createRow(cells: Partial<Record<ColumnName, CsvCell>>): CsvRow {
  return COLUMN_NAMES.map((columnName) => cells[columnName] ?? null);
}

function createAmountCell(cents: number, format: AmountFormat): CsvCell {
  // A spreadsheet in another locale would read 1.250 as 1250. It cannot misread 1.2500.
  const padding = getCurrency(format.currency).decimalPlaces === 3 ? '0' : '';
  return { literal: formatPlainAmount(cents, format) + padding };
}

function createSettingsRows({ currency, saverBadgeEarnedOn }: BudgetSettings): CsvRow[] {
  const formatId = `${FORMAT_ID_PREFIX}${FORMAT_VERSION}`;
  const rows = [createRow({ Type: 'settings', Currency: currency, ID: formatId })];
  if (saverBadgeEarnedOn !== null) {
    rows.push(createRow({ Type: 'badge', Date: { literal: saverBadgeEarnedOn }, Note: 'Saver' }));
  }
  return rows;
}

function createGoalRow(goal: SavingsGoal, locale: string): CsvRow {
  return createRow({
    Type: 'goal',
    Date: { literal: goal.targetDate },
    Amount: createAmountCell(goal.targetCents, { locale, currency: goal.currency }),
    Currency: goal.currency,
    Goal: goal.name,
    ID: goal.id,
  });
}

function createEntryRow(entry: BudgetEntry, goalName: string | undefined, locale: string): CsvRow {
  return createRow({
    Type: entry.type,
    Date: { literal: entry.date },
    Amount: createAmountCell(entry.amountCents, { locale, currency: entry.currency }),
    Currency: entry.currency,
    Category: entry.category,
    Bucket: entry.bucket,
    Goal: goalName,
    Note: entry.note,
    ID: entry.id,
    'Goal ID': entry.goalId,
  });
}

export async function writeBudgetFile(
  { settings, goals, entries }: Budget,
  locale: string,
  reportProgress: ReportProgress,
): Promise<string> {
  const goalNames = new Map<string | null, string>(goals.map((goal) => [goal.id, goal.name]));
  const goalRows = goals.map((goal) => createGoalRow(goal, locale));
  const chunks = [formatCsv([COLUMN_NAMES, ...createSettingsRows(settings), ...goalRows], locale)];
  await processInBatches(entries, reportProgress, (batch) => {
    const rows = batch.map((entry) => createEntryRow(entry, goalNames.get(entry.goalId), locale));
    chunks.push(formatCsvRows(rows, locale));
  });
  return chunks.join('');
}
