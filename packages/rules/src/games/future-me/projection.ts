import { getItemAt } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import { countPocketSmiles, depositPay, getSharePercents, settleMonth } from './accounts.ts';
import { MONTH_COUNT, MONTHS_PER_PERIOD } from './level.ts';
import type { Balances, FutureMeObservation, Goal, SavingRule } from './state.ts';

interface GoalProjection {
  goal: Goal;
  /** Negative when the goal would be missed. */
  surplusCents: number;
}

/** Projects each pending goal, assuming that `rule` stays in force and no further event occurs. */
export function projectGoals(
  observation: FutureMeObservation,
  rule: SavingRule = observation.rule,
  initialBalancesCents: Balances = observation.balancesCents,
): GoalProjection[] {
  const { level, phase, goals, payCentsByMonth } = observation;
  if (phase === 'finished') return [];
  const projections: GoalProjection[] = [];
  let balancesCents = initialBalancesCents;
  for (let monthIndex = observation.monthIndex; monthIndex < MONTH_COUNT; monthIndex += 1) {
    if (phase === 'rule' || monthIndex > observation.monthIndex) {
      balancesCents = depositPay(balancesCents, getItemAt(payCentsByMonth, monthIndex), rule);
    }
    const goal = goals.find(({ dueMonthIndex }) => dueMonthIndex === monthIndex);
    const settlement = settleMonth(level, monthIndex, balancesCents, goal);
    if (goal) projections.push({ goal, surplusCents: settlement.surplusCents });
    balancesCents = settlement.balancesCents;
  }
  return projections;
}

export function countFundedGoals(projections: readonly GoalProjection[]): number {
  return projections.filter(({ surplusCents }) => surplusCents >= 0).length;
}

/** Returns the pocket smiles of the period that starts at the current month, without events. */
export function projectPeriodSmiles(
  { monthIndex, payCentsByMonth }: FutureMeObservation,
  rule: SavingRule,
): number {
  return sumBy(payCentsByMonth.slice(monthIndex, monthIndex + MONTHS_PER_PERIOD), (payCents) =>
    countPocketSmiles((payCents * getSharePercents(rule).pocket) / 100),
  );
}
