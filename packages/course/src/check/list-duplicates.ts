import { removeDuplicates } from '@money-quests/rules/collections';

/** Returns, once each, the items that occur more than once. */
export function listDuplicates<Item>(items: readonly Item[]): Item[] {
  return removeDuplicates(items.filter((item, index) => items.indexOf(item) !== index));
}
