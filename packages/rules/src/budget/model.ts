import type { CurrencyCode } from '../money/index.ts';

export type EntryType = 'expense' | 'income';

export const BUCKETS = ['need', 'want', 'savings'] as const;
export type Bucket = (typeof BUCKETS)[number];

export interface BudgetEntry {
  id: string;
  type: EntryType;
  /** In the minor units of `currency`. Always positive. */
  amountCents: number;
  currency: CurrencyCode;
  category: string;
  /** Null for income. */
  bucket: Bucket | null;
  /** A calendar date in the device's time zone, as YYYY-MM-DD. */
  date: string;
  note: string | null;
  /** Set only on a savings entry in the goal's currency. */
  goalId: string | null;
}

export interface SavingsGoal {
  id: string;
  name: string;
  targetCents: number;
  currency: CurrencyCode;
  targetDate: string;
}

export interface BudgetSettings {
  /** The currency of new entries and goals. Null until the learner chooses or uses one. */
  currency: CurrencyCode | null;
  saverBadgeEarnedOn: string | null;
}

export interface Budget {
  settings: BudgetSettings;
  goals: SavingsGoal[];
  entries: BudgetEntry[];
}
