import { getOrCreate } from '../../collections/index.ts';
import { BUILT_IN_CATEGORIES, getCategoryKey } from '../categories.ts';
import type { Budget, BudgetEntry, SavingsGoal } from '../model.ts';
import type { BudgetFile } from './read-result.ts';

/** Holds only what the import adds. A null setting leaves the stored one unchanged. */
export interface ImportPlan extends Budget {
  /** Entries and goals in the file that are already stored. */
  duplicateCount: number;
  /** Those duplicates whose stored content differs. The stored version is kept. */
  conflictCount: number;
}

interface Comparison<Item> {
  newItems: Item[];
  storedIdsByFileId: Map<string, string>;
  conflictCount: number;
}

function getGoalContent(goal: SavingsGoal): string {
  return JSON.stringify([goal.name, goal.targetCents, goal.currency, goal.targetDate]);
}

function getEntryContent(entry: BudgetEntry): string {
  const { type, amountCents, currency, category, bucket, date, note } = entry;
  return JSON.stringify([type, amountCents, currency, category, bucket, date, note]);
}

/**
 * Matches by id, or by content where the file gave no id. Each stored item matches at most one
 * item of the file, so two identical rows remain two.
 */
function compareItems<Item extends { id: string }>(
  fileItems: Item[],
  storedItems: Item[],
  generatedIds: Set<string>,
  getContent: (item: Item) => string,
): Comparison<Item> {
  const storedItemsById = new Map(storedItems.map((item) => [item.id, item]));
  const fileIds = new Set(fileItems.map((item) => item.id));
  const unmatchedItemsByContent = new Map<string, Item[]>();
  for (const item of storedItems.filter(({ id }) => !fileIds.has(id))) {
    getOrCreate(unmatchedItemsByContent, getContent(item), () => []).push(item);
  }

  const comparison: Comparison<Item> = {
    newItems: [],
    storedIdsByFileId: new Map(),
    conflictCount: 0,
  };
  for (const item of fileItems) {
    const storedItem = generatedIds.has(item.id)
      ? unmatchedItemsByContent.get(getContent(item))?.pop()
      : storedItemsById.get(item.id);
    if (storedItem === undefined) {
      comparison.newItems.push(item);
    } else {
      comparison.storedIdsByFileId.set(item.id, storedItem.id);
      if (getContent(item) !== getContent(storedItem)) comparison.conflictCount += 1;
    }
  }
  return comparison;
}

/** Gives `snacks` the spelling of an existing `Snacks`, so that both count as one category. */
function unifyCategoryNames(
  fileEntries: BudgetEntry[],
  storedEntries: BudgetEntry[],
): BudgetEntry[] {
  const namesByKey = new Map<string, string>(
    BUILT_IN_CATEGORIES.map((category) => [getCategoryKey(category), category.name]),
  );
  function registerName({ type, category: name }: BudgetEntry): string {
    return getOrCreate(namesByKey, getCategoryKey({ type, name }), () => name);
  }
  storedEntries.forEach(registerName);
  return fileEntries.map((entry) => ({ ...entry, category: registerName(entry) }));
}

export function planImport(file: BudgetFile, stored: Budget): ImportPlan {
  const goals = compareItems(file.goals, stored.goals, file.generatedIds, getGoalContent);
  const fileEntries = unifyCategoryNames(file.entries, stored.entries).map((entry) => ({
    ...entry,
    goalId: entry.goalId && (goals.storedIdsByFileId.get(entry.goalId) ?? entry.goalId),
  }));
  const entries = compareItems(fileEntries, stored.entries, file.generatedIds, getEntryContent);

  // Repeating an import must not undo a currency change made since.
  const hasNewItems = goals.newItems.length + entries.newItems.length > 0;
  const changesCurrency =
    file.settings.currency !== stored.settings.currency &&
    (hasNewItems || stored.settings.currency === null);
  const hasSaverBadge = stored.settings.saverBadgeEarnedOn !== null;

  return {
    settings: {
      currency: changesCurrency ? file.settings.currency : null,
      saverBadgeEarnedOn: hasSaverBadge ? null : file.settings.saverBadgeEarnedOn,
    },
    goals: goals.newItems,
    entries: entries.newItems,
    duplicateCount: goals.storedIdsByFileId.size + entries.storedIdsByFileId.size,
    conflictCount: goals.conflictCount + entries.conflictCount,
  };
}

export function isBudgetEmpty({ settings, goals, entries }: Budget): boolean {
  const hasSettings = settings.currency !== null || settings.saverBadgeEarnedOn !== null;
  return !hasSettings && goals.length === 0 && entries.length === 0;
}
