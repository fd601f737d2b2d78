import { getOrCreate } from '../collections/index.ts';
import type { Bucket, EntryType } from './model.ts';

export interface Category {
  type: EntryType;
  name: string;
  /** The bucket that the entry form suggests. */
  bucket: Bucket | null;
}

/** The names are stored in entries and written to files. The app translates them for display. */
export const BUILT_IN_CATEGORIES = [
  { type: 'expense', name: 'Snacks', bucket: 'want' },
  { type: 'expense', name: 'Transport', bucket: 'need' },
  { type: 'expense', name: 'Data', bucket: 'need' },
  { type: 'expense', name: 'Games', bucket: 'want' },
  { type: 'expense', name: 'Meals', bucket: 'need' },
  { type: 'expense', name: 'Family support', bucket: 'need' },
  { type: 'expense', name: 'Savings', bucket: 'savings' },
  { type: 'expense', name: 'Going out', bucket: 'want' },
  { type: 'expense', name: 'Clothes', bucket: 'want' },
  { type: 'expense', name: 'School', bucket: 'need' },
  { type: 'expense', name: 'Streaming', bucket: 'want' },
  { type: 'expense', name: 'Health', bucket: 'need' },
  { type: 'expense', name: 'Gifts', bucket: 'want' },
  { type: 'expense', name: 'Other', bucket: null },
  { type: 'income', name: 'Allowance', bucket: null },
  { type: 'income', name: 'Gigs', bucket: null },
  { type: 'income', name: 'Gifts', bucket: null },
  { type: 'income', name: 'Job', bucket: null },
  { type: 'income', name: 'Selling', bucket: null },
  { type: 'income', name: 'Paid back', bucket: null },
  { type: 'income', name: 'Other', bucket: null },
] as const satisfies readonly Category[];
export type BuiltInCategoryName = (typeof BUILT_IN_CATEGORIES)[number]['name'];

export function getCategoryKey({ type, name }: Pick<Category, 'type' | 'name'>): string {
  return `${type} ${name.normalize().toLowerCase()}`;
}

/**
 * Lists each category of `type` once, in the order of `usedCategories` and then the unused
 * built-in ones. A learner's own category suggests the bucket of its first item in `usedCategories`.
 */
export function listCategories(type: EntryType, usedCategories: readonly Category[]): Category[] {
  const categories = new Map<string, Category>();
  for (const category of usedCategories) {
    getOrCreate(categories, getCategoryKey(category), () => category);
  }
  for (const category of BUILT_IN_CATEGORIES) categories.set(getCategoryKey(category), category);
  return [...categories.values()].filter((category) => category.type === type);
}
