import { sumBy } from '../math/index.ts';
import { BUCKETS, type Bucket, type BudgetEntry } from './model.ts';

export const TARGET_PERCENTS: Record<Bucket, number> = { need: 50, want: 30, savings: 20 };

/** One entry, or the sum of several with the same type, category and bucket. */
export type Subtotal = Pick<BudgetEntry, 'type' | 'category' | 'bucket' | 'amountCents'>;

export interface BucketPlan {
  bucket: Bucket;
  targetPercent: number;
  targetCents: number;
  actualPercent: number;
  actualCents: number;
}

interface CategoryTotal {
  category: string;
  amountCents: number;
  /** The share of everything spent and saved in the month. */
  percent: number;
}

export interface MonthSummary {
  incomeCents: number;
  /** Needs and wants. Savings are in `savedCents`. */
  spentCents: number;
  savedCents: number;
  balanceCents: number;
  /** Null when the month has no income. */
  plan: BucketPlan[] | null;
  /** Largest first. */
  categoryTotals: CategoryTotal[];
}

function sumAmounts(subtotals: readonly Subtotal[]): number {
  return sumBy(subtotals, (subtotal) => subtotal.amountCents);
}

function sumBucket(subtotals: readonly Subtotal[], bucket: Bucket): number {
  return sumAmounts(subtotals.filter((subtotal) => subtotal.bucket === bucket));
}

function calculatePercent(partCents: number, wholeCents: number): number {
  return Math.round((100 * partCents) / wholeCents);
}

export function getSignedCents({ type, amountCents }: Subtotal): number {
  return type === 'income' ? amountCents : -amountCents;
}

function createPlan(expenses: readonly Subtotal[], incomeCents: number): BucketPlan[] {
  const need = Math.round((incomeCents * TARGET_PERCENTS.need) / 100);
  const want = Math.round((incomeCents * TARGET_PERCENTS.want) / 100);
  // Savings absorb the rounding, so that the targets add up to the income.
  const targetCents = { need, want, savings: incomeCents - need - want };
  return BUCKETS.map((bucket) => {
    const actualCents = sumBucket(expenses, bucket);
    return {
      bucket,
      targetPercent: TARGET_PERCENTS[bucket],
      targetCents: targetCents[bucket],
      actualPercent: calculatePercent(actualCents, incomeCents),
      actualCents,
    };
  });
}

function listCategoryTotals(expenses: readonly Subtotal[]): CategoryTotal[] {
  const totalCents = sumAmounts(expenses);
  const centsByCategory = new Map<string, number>();
  for (const { category, amountCents } of expenses) {
    centsByCategory.set(category, (centsByCategory.get(category) ?? 0) + amountCents);
  }
  return [...centsByCategory]
    .map(([category, amountCents]) => ({
      category,
      amountCents,
      percent: calculatePercent(amountCents, totalCents),
    }))
    .sort((first, second) => second.amountCents - first.amountCents);
}

/** `subtotals` must all have the same month and currency. */
export function summarizeMonth(subtotals: readonly Subtotal[]): MonthSummary {
  const incomeCents = sumAmounts(subtotals.filter(({ type }) => type === 'income'));
  const expenses = subtotals.filter(({ type }) => type === 'expense');
  return {
    incomeCents,
    spentCents: sumBucket(expenses, 'need') + sumBucket(expenses, 'want'),
    savedCents: sumBucket(expenses, 'savings'),
    balanceCents: sumBy(subtotals, getSignedCents),
    plan: incomeCents > 0 ? createPlan(expenses, incomeCents) : null,
    categoryTotals: listCategoryTotals(expenses),
  };
}
