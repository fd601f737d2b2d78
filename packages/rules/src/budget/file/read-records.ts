import { processInBatches, type ReportProgress } from '../batches.ts';
import type { EntryType } from '../model.ts';
import { FORMAT_ID_PREFIX, FORMAT_VERSION, normalizeKeyword } from './file-format.ts';
import type { BudgetFile, FileProblem, InvalidResult, ReadResult } from './read-result.ts';
import { findCurrency, rejectCell, type RowReader } from './read-row.ts';
import type { TableRow } from './read-table.ts';

const ID_PATTERN = /^[\w-]{0,64}$/;

interface Context {
  reader: RowReader;
  createId: () => string;
  file: BudgetFile;
  usedIds: Set<string>;
  goalIdsByKey: Map<string, string>;
}

function getRowType(row: TableRow): string {
  return normalizeKeyword(row.getCell('Type'));
}

function getGoalKey(currency: string, idOrName: string): string {
  return `${currency} ${idOrName.normalize().toLowerCase()}`;
}

function assignId(row: TableRow, { createId, file, usedIds }: Context): string {
  const cellId = row.getCell('ID');
  if (cellId !== '' && !usedIds.has(cellId)) {
    usedIds.add(cellId);
    return cellId;
  }
  const generatedId = createId();
  file.generatedIds.add(generatedId);
  return generatedId;
}

function addSettings(row: TableRow, { file }: Context): InvalidResult | null {
  const version = Number.parseInt(row.getCell('ID').replace(FORMAT_ID_PREFIX, ''), 10);
  if (version > FORMAT_VERSION) return rejectCell(row, 'ID', 'version_unsupported');
  file.settings.currency = findCurrency(row);
  const isValid = file.settings.currency !== null || row.getCell('Currency') === '';
  return isValid ? null : rejectCell(row, 'Currency', 'currency_unknown');
}

function addBadge(row: TableRow, { reader, file }: Context): InvalidResult | null {
  const result = reader.readDate(row);
  if (result.status === 'invalid') return result;
  file.settings.saverBadgeEarnedOn = result.value;
  return null;
}

function addGoal(row: TableRow, context: Context): InvalidResult | null {
  const result = context.reader.readGoal(row);
  if (result.status === 'invalid') return result;
  const goal = { id: assignId(row, context), ...result.value };
  context.file.goals.push(goal);
  context.goalIdsByKey.set(getGoalKey(goal.currency, goal.id), goal.id);
  context.goalIdsByKey.set(getGoalKey(goal.currency, goal.name), goal.id);
  return null;
}

function addEntry(row: TableRow, type: EntryType, context: Context): InvalidResult | null {
  const result = context.reader.readEntry(row, type);
  if (result.status === 'invalid') return result;
  const entry = { id: assignId(row, context), ...result.value };
  if (entry.bucket === 'savings' && row.getCell('Goal') !== '') {
    const goalId =
      context.goalIdsByKey.get(getGoalKey(entry.currency, row.getCell('Goal ID'))) ??
      context.goalIdsByKey.get(getGoalKey(entry.currency, row.getCell('Goal')));
    if (goalId === undefined) return rejectCell(row, 'Goal', 'goal_unknown');
    entry.goalId = goalId;
  }
  context.file.entries.push(entry);
  return null;
}

function addRow(row: TableRow, context: Context): InvalidResult | null {
  if (!ID_PATTERN.test(row.getCell('ID'))) return rejectCell(row, 'ID', 'id_invalid');
  const type = getRowType(row);
  if (type === 'income' || type === 'expense') return addEntry(row, type, context);
  if (type === 'goal') return addGoal(row, context);
  if (type === 'settings') return addSettings(row, context);
  if (type === 'badge') return addBadge(row, context);
  return rejectCell(row, 'Type', 'type_unknown');
}

export async function readRecords(
  rows: TableRow[],
  reader: RowReader,
  { createId, reportProgress }: { createId: () => string; reportProgress: ReportProgress },
): Promise<ReadResult<BudgetFile>> {
  const settings = { currency: null, saverBadgeEarnedOn: null };
  const file: BudgetFile = { settings, goals: [], entries: [], generatedIds: new Set() };
  const context: Context = { reader, createId, file, usedIds: new Set(), goalIdsByKey: new Map() };
  const problems: FileProblem[] = [];

  // A sorted spreadsheet can list an entry before the goal that it refers to.
  const goalRows = rows.filter((row) => getRowType(row) === 'goal');
  const otherRows = rows.filter((row) => getRowType(row) !== 'goal');
  await processInBatches([...goalRows, ...otherRows], reportProgress, (batch) => {
    problems.push(...batch.flatMap((row) => addRow(row, context)?.problems ?? []));
  });

  if (problems.length === 0) return { status: 'valid', value: file };
  problems.sort((first, second) => (first.rowNumber ?? 0) - (second.rowNumber ?? 0));
  return { status: 'invalid', problems };
}
