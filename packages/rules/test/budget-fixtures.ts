import {
  readBudgetFile,
  writeBudgetFile,
  type Budget,
  type BudgetEntry,
  type FileAnswers,
  type SavingsGoal,
} from '../src/budget/index.ts';

export const TODAY = '2027-03-15';
export const HEADER = 'Type,Date,Amount,Currency,Category,Bucket,Goal,Note,ID,Goal ID';

let idCount = 0;

function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

async function ignoreProgress() {}

export function createEntry(overrides: Partial<BudgetEntry> = {}): BudgetEntry {
  return {
    id: createId(),
    type: 'expense',
    amountCents: 250,
    currency: 'USD',
    category: 'Transport',
    bucket: 'need',
    date: TODAY,
    note: null,
    goalId: null,
    ...overrides,
  };
}

export function createIncome(amountCents: number): BudgetEntry {
  return createEntry({ type: 'income', category: 'Allowance', bucket: null, amountCents });
}

export function createGoal(overrides: Partial<SavingsGoal> = {}): SavingsGoal {
  return {
    id: createId(),
    name: 'Bike',
    targetCents: 10_000,
    currency: 'USD',
    targetDate: '2027-04-12',
    ...overrides,
  };
}

export function createBudget(overrides: Partial<Budget> = {}): Budget {
  return {
    settings: { currency: null, saverBadgeEarnedOn: null },
    goals: [],
    entries: [],
    ...overrides,
  };
}

export function exportBudget(budget: Budget, locale = 'en-US') {
  return writeBudgetFile(budget, locale, ignoreProgress);
}

export function readFile(text: string, options: FileAnswers & { locale?: string } = {}) {
  return readBudgetFile(text, {
    locale: 'en-US',
    today: TODAY,
    createId,
    reportProgress: ignoreProgress,
    ...options,
  });
}

export async function readValidFile(...parameters: Parameters<typeof readFile>) {
  const result = await readFile(...parameters);
  if (result.status !== 'valid')
    throw new Error(`expected a valid file: ${JSON.stringify(result)}`);
  return result.value;
}
