import { getItemAt } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import type { JarAmounts, PaydayObservation } from './state.ts';

/**
 * The value, in cents, of ending a week at each mood from 0 to MAX_MOOD. The curve is concave, so
 * that both spending nothing on wants and spending everything on them lower the outcome.
 */
const MOOD_VALUES_CENTS = [-9000, -6000, -3800, -2200, -1000, 0, 800, 1400, 1800, 2000, 2100];

export const SKIPPED_NEED_PENALTY_CENTS = 1000;
const DOUBLED_SAVINGS_CENTS = 5000;
const LOW_MOOD = 3;
const HIGH_MOOD = 7;
const LOW_SAVINGS_CENTS = 2500;

export function getMoodValueCents(mood: number): number {
  return getItemAt(MOOD_VALUES_CENTS, mood);
}

/** The first savings count twice, and unspent money in the other jars counts half. */
function getMoneyValueCents({ needs, wants, savings }: JarAmounts): number {
  return savings + Math.min(savings, DOUBLED_SAVINGS_CENTS) + Math.floor((needs + wants) / 2);
}

export function getOutcome(ending: PaydayObservation): number {
  return (
    getMoneyValueCents(ending.jarsCents) +
    sumBy(ending.weekSummaries, (week) => getMoodValueCents(week.mood)) -
    sumBy(ending.overdueEvents, (event) => event.costCents) -
    ending.skippedNeedCount * SKIPPED_NEED_PENALTY_CENTS
  );
}

export function listMisconceptionIds(ending: PaydayObservation): string[] {
  const misconceptionIds: string[] = [];
  const lowMoodWeekCount = ending.weekSummaries.filter((week) => week.mood <= LOW_MOOD).length;
  if (ending.skippedNeedCount > 0) misconceptionIds.push('bills-can-wait');
  if (ending.jarsCents.savings < LOW_SAVINGS_CENTS) misconceptionIds.push('save-what-is-left');
  else if (lowMoodWeekCount >= 2) misconceptionIds.push('budget-means-no-fun');
  return misconceptionIds;
}

export function listAchievementIds(ending: PaydayObservation): string[] {
  const isBalanced =
    ending.skippedNeedCount === 0 &&
    ending.transferCount === 0 &&
    ending.jarsCents.savings >= LOW_SAVINGS_CENTS &&
    ending.mood >= HIGH_MOOD;
  return isBalanced ? ['payday-balanced-month'] : [];
}
