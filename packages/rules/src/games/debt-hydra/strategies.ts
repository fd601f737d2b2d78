import { findMaxBy } from '../../collections/index.ts';
import {
  canDeferDebt,
  canPayMinimums,
  getPaymentCents,
  getPriorityDebt,
  getRequiredReserveCents,
  getTotalDueCents,
  isRefinanceWorthwhile,
} from './debts.ts';
import type { HydraMove, HydraObservation } from './state.ts';

/** Pays the smallest minimum first, which avoids the most late fees when cash is short. */
function chooseMinimumPayment(observation: HydraObservation): HydraMove | undefined {
  if (canPayMinimums(observation)) return { type: 'payMinimums' };
  const { debts, cashCents } = observation;
  const dueDebts = debts.filter((debt) => debt.dueCents > 0);
  if (dueDebts.length === 0 || cashCents === 0) return undefined;
  return { type: 'pay', debtId: findMaxBy(dueDebts, (debt) => -debt.dueCents).id };
}

function chooseDeferral(observation: HydraObservation): HydraMove | undefined {
  if (observation.cashCents >= getTotalDueCents(observation)) return undefined;
  const deferrableDebts = observation.debts.filter((debt) => canDeferDebt(observation, debt));
  if (deferrableDebts.length === 0) return undefined;
  return { type: 'defer', debtId: findMaxBy(deferrableDebts, (debt) => debt.dueCents).id };
}

function chooseExtraPayment(observation: HydraObservation): HydraMove | undefined {
  const debt = getPriorityDebt(observation);
  const paymentCents = getPaymentCents(observation, debt);
  const surplusCents = observation.cashCents - getRequiredReserveCents(observation);
  return paymentCents > 0 && paymentCents <= surplusCents
    ? { type: 'pay', debtId: debt.id }
    : undefined;
}

export function chooseSensibleMove(observation: HydraObservation): HydraMove {
  if (observation.phase === 'refinance') {
    return { type: isRefinanceWorthwhile(observation) ? 'acceptRefinance' : 'declineRefinance' };
  }
  return (
    chooseDeferral(observation) ??
    chooseMinimumPayment(observation) ??
    chooseExtraPayment(observation) ?? { type: 'endMonth' }
  );
}

export function chooseIdleMove({ phase }: HydraObservation): HydraMove {
  return { type: phase === 'refinance' ? 'declineRefinance' : 'endMonth' };
}

/** Pays only the minimums and accepts every new loan. */
export function chooseBadHabitMove(observation: HydraObservation): HydraMove {
  if (observation.phase === 'refinance') return { type: 'acceptRefinance' };
  return chooseMinimumPayment(observation) ?? { type: 'endMonth' };
}
