import {
  BATCH_SIZE,
  processInBatches,
  type Budget,
  type BudgetEntry,
  type ReportProgress,
} from '@money-quests/rules/budget';
import type { SqlExecutor } from '@/storage/database';
import { insertEntries, listAllEntries, type EntryCursor } from './entries';
import { listGoals, upsertGoal } from './goals';
import { loadBudgetSettings, updateBudgetSettings } from './settings';
import { countEntries } from './totals';

export async function loadBudget(
  executor: SqlExecutor,
  accountId: string,
  reportProgress: ReportProgress,
): Promise<Budget> {
  const entryCount = await countEntries(executor, accountId);
  const entries: BudgetEntry[] = [];
  let cursor: EntryCursor | null = null;
  do {
    if (cursor !== null) await reportProgress(entries.length / entryCount);
    const page = await listAllEntries(executor, accountId, { cursor, pageSize: BATCH_SIZE });
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor !== null);

  const goals = (await listGoals(executor, accountId)).map(({ savedCents, ...goal }) => goal);
  return { settings: await loadBudgetSettings(executor, accountId), goals, entries };
}

export async function insertBudget(
  transaction: SqlExecutor,
  accountId: string,
  { settings, goals, entries }: Budget,
  reportProgress: ReportProgress,
): Promise<void> {
  await updateBudgetSettings(transaction, accountId, settings);
  for (const goal of goals) await upsertGoal(transaction, accountId, goal);
  await processInBatches(entries, reportProgress, (batch) =>
    insertEntries(transaction, accountId, batch),
  );
}
