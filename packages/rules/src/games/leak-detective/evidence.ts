import { createRange } from '../../collections/index.ts';
import { DAY_COUNT, type ClueDefinition } from './level.ts';
import type { Evidence, Suspect, Transaction } from './state.ts';

export const ALL_DAY_INDEXES = createRange(DAY_COUNT);

export function isSameTransaction(left: Transaction, right: Transaction): boolean {
  return left.dayIndex === right.dayIndex && left.amountCents === right.amountCents;
}

export function fitsEvidence(
  transaction: Transaction,
  { dayIndexes, amountCents }: Evidence,
): boolean {
  return (
    dayIndexes.includes(transaction.dayIndex) &&
    (amountCents === null || amountCents === transaction.amountCents)
  );
}

/** Excludes days for which the clue would name a day outside the statement's week. */
export function listPossibleDays(clue: ClueDefinition): number[] {
  if (clue.type === 'days') return clue.dayIndexes;
  if (clue.type === 'amount') return ALL_DAY_INDEXES;
  return ALL_DAY_INDEXES.filter((dayIndex) => ALL_DAY_INDEXES.includes(dayIndex + clue.dayOffset));
}

export function getEvidence(
  clue: ClueDefinition,
  { dayIndex, amountCents }: Transaction,
): Evidence {
  if (clue.type === 'amount') return { dayIndexes: ALL_DAY_INDEXES, amountCents };
  return { dayIndexes: clue.type === 'day' ? [dayIndex] : clue.dayIndexes, amountCents: null };
}

export function getVisibleClue(
  clue: ClueDefinition,
  { dayIndex, amountCents }: Transaction,
): Suspect['clue'] {
  const { text } = clue;
  if (clue.type === 'days') return { text };
  if (clue.type === 'day') return { text, dayIndex: dayIndex + clue.dayOffset };
  return {
    text,
    amountCents: Math.round((amountCents * clue.multiplier) / clue.divisor) + clue.offsetCents,
  };
}
