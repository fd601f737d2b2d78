import { findMaxBy } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import { calculateMonthlyInterest } from '../../money/index.ts';
import type { RefinanceTerms } from './level.ts';
import type { Debt, HydraObservation } from './state.ts';

export const PAYMENT_INCREMENT_CENTS = 2000;
/** The board warns of a deadline in its last two months. */
const DEADLINE_WARNING_MONTHS = 2;
/** A refinance is worthwhile when it recovers its fee within this many months. */
export const BREAK_EVEN_MONTHS = 3;

export function listOutstandingDebts({ debts }: HydraObservation): Debt[] {
  return debts.filter((debt) => debt.balanceCents > 0);
}

export function getTotalBalanceCents({ debts }: HydraObservation): number {
  return sumBy(debts, (debt) => debt.balanceCents);
}

export function getTotalDueCents({ debts }: HydraObservation): number {
  return sumBy(debts, (debt) => debt.dueCents);
}

export function getInterestCents(debt: Debt): number {
  return calculateMonthlyInterest(debt.balanceCents, debt.aprBasisPoints);
}

export function getMinimumPaymentCents(debt: Debt): number {
  return Math.min(debt.minimumCents, debt.balanceCents);
}

/** With one debt left and no bill ahead there is nothing to divide, so a payment has no cap. */
export function isPaymentUncapped(observation: HydraObservation): boolean {
  return !observation.nextBill && listOutstandingDebts(observation).length === 1;
}

/** The amount of one `pay` move. It is 0 when the move is illegal. */
export function getPaymentCents(observation: HydraObservation, debt: Debt): number {
  const payableCents = Math.min(observation.cashCents, debt.balanceCents);
  return isPaymentUncapped(observation)
    ? payableCents
    : Math.min(PAYMENT_INCREMENT_CENTS, payableCents);
}

/** The first level has no `payMinimums` move, so that the player learns each minimum by paying it. */
export function hasMinimumsShortcut({ level }: HydraObservation): boolean {
  return level.number > 1;
}

export function canPayMinimums(observation: HydraObservation): boolean {
  const dueCents = getTotalDueCents(observation);
  return hasMinimumsShortcut(observation) && dueCents > 0 && dueCents <= observation.cashCents;
}

export function canDeferDebt({ remainingDeferralCount }: HydraObservation, debt: Debt): boolean {
  return remainingDeferralCount > 0 && debt.dueCents > 0 && debt.id !== 'quick-loan';
}

export function isDeadlineNear({ monthNumber }: HydraObservation, { deadline }: Debt): boolean {
  return deadline !== null && deadline.monthNumber - monthNumber < DEADLINE_WARNING_MONTHS;
}

/** The best target for money beyond the minimums: a near deadline, otherwise the highest rate. */
export function getPriorityDebt(observation: HydraObservation): Debt {
  const debts = listOutstandingDebts(observation);
  return (
    debts.find((debt) => isDeadlineNear(observation, debt)) ??
    findMaxBy(debts, (debt) => debt.aprBasisPoints)
  );
}

/** Next month's minimum payments if nothing more is paid this month. */
export function getNextMinimumsCents({ debts }: HydraObservation): number {
  return sumBy(debts, (debt) =>
    Math.min(debt.minimumCents, debt.balanceCents + getInterestCents(debt)),
  );
}

/** The cash to keep so that next month's regular income covers its bill and its minimums. */
export function getRequiredReserveCents(observation: HydraObservation): number {
  const { nextBill, level } = observation;
  if (!nextBill) return 0;
  return Math.max(
    0,
    nextBill.costCents + getNextMinimumsCents(observation) - level.monthlyIncomeCents,
  );
}

export function getRefinanceTarget({ debts }: HydraObservation): Debt {
  return findMaxBy(debts, (debt) => debt.balanceCents);
}

export function refinanceDebt(debt: Debt, terms: RefinanceTerms): Debt {
  const { aprBasisPoints, minimumCents, feeCents } = terms;
  const nextDebt = {
    ...debt,
    aprBasisPoints,
    minimumCents,
    balanceCents: debt.balanceCents + feeCents,
    deadline: null,
  };
  return { ...nextDebt, dueCents: getMinimumPaymentCents(nextDebt) };
}

export function isRefinanceWorthwhile(observation: HydraObservation): boolean {
  const terms = observation.event.refinance;
  if (!terms) return false;
  const debt = getRefinanceTarget(observation);
  const monthlySavingCents = getInterestCents(debt) - getInterestCents(refinanceDebt(debt, terms));
  return monthlySavingCents * BREAK_EVEN_MONTHS > terms.feeCents;
}
