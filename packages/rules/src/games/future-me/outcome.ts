import { sumBy } from '../../math/index.ts';
import { getSavingsCents } from './accounts.ts';
import { MONTH_COUNT } from './level.ts';
import type { FutureMeObservation, Goal } from './state.ts';

export const LEFTOVER_CENTS_PER_SMILE = 4000;
const LOW_PRESENT_SMILE_COUNT = 4 * MONTH_COUNT;

export function listMetGoals(goals: readonly Goal[]): Goal[] {
  return goals.filter((goal) => goal.status === 'met');
}

export function countGoalSmiles(goals: readonly Goal[]): number {
  return sumBy(listMetGoals(goals), (goal) => goal.smileCount);
}

export function countFutureSmiles({ goals, balancesCents }: FutureMeObservation): number {
  return (
    countGoalSmiles(goals) + Math.floor(getSavingsCents(balancesCents) / LEFTOVER_CENTS_PER_SMILE)
  );
}

export function getOutcome(ending: FutureMeObservation): number {
  return ending.presentSmileCount + countFutureSmiles(ending);
}

/** True when the easy and locked balances together covered `goal` on its due date. */
function wasCoveredBySavings({ snapshots }: FutureMeObservation, goal: Goal): boolean {
  return snapshots.some(
    ({ monthIndex, stage, balancesCents }) =>
      monthIndex === goal.dueMonthIndex &&
      stage === 'monthEnd' &&
      getSavingsCents(balancesCents) >= goal.costCents,
  );
}

export function listMisconceptionIds(ending: FutureMeObservation): string[] {
  const missedGoals = ending.goals.filter((goal) => goal.status === 'missed');
  if (missedGoals.some((goal) => wasCoveredBySavings(ending, goal)))
    return ['highest-rate-is-best'];
  if (missedGoals.length > 0) return ['save-what-is-left'];
  return ending.presentSmileCount < LOW_PRESENT_SMILE_COUNT ? ['budget-means-no-fun'] : [];
}

export function listAchievementIds({ goals }: FutureMeObservation): string[] {
  return goals.every((goal) => goal.status === 'met') ? ['future-me-all-goals'] : [];
}
