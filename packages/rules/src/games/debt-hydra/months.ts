import { getItemAt } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import { getInterestCents, getMinimumPaymentCents, listOutstandingDebts } from './debts.ts';
import type { MonthEvent } from './level.ts';
import type { Charge, Debt, HydraObservation, HydraState } from './state.ts';

const QUICK_LOAN_FEE_CENTS = 1500;

const EMPTY_QUICK_LOAN: Debt = {
  id: 'quick-loan',
  balanceCents: 0,
  aprBasisPoints: 24_000,
  minimumCents: 2000,
  deadline: null,
  dueCents: 0,
  isDeferred: false,
};

function applyEventToDebt(debt: Debt, { rateChange, newCharge }: MonthEvent): Debt {
  return {
    ...debt,
    aprBasisPoints:
      rateChange?.debtId === debt.id ? rateChange.aprBasisPoints : debt.aprBasisPoints,
    balanceCents: debt.balanceCents + (newCharge?.debtId === debt.id ? newCharge.amountCents : 0),
  };
}

/** Covers negative cash with the quick loan, which is opened if the level did not start with it. */
function borrowShortfall(state: HydraState): HydraState {
  if (state.cashCents >= 0) return state;
  const borrowedCents = QUICK_LOAN_FEE_CENTS - state.cashCents;
  const hasQuickLoan = state.debts.some((debt) => debt.id === 'quick-loan');
  const debts = hasQuickLoan ? state.debts : [...state.debts, EMPTY_QUICK_LOAN];
  return {
    ...state,
    cashCents: 0,
    debts: debts.map((debt) =>
      debt.id === 'quick-loan'
        ? { ...debt, balanceCents: debt.balanceCents + borrowedCents }
        : debt,
    ),
    charges: [
      ...state.charges,
      { type: 'quickLoanFee', debtId: 'quick-loan', amountCents: QUICK_LOAN_FEE_CENTS },
    ],
  };
}

export function startMonth(state: HydraState, monthNumber: number): HydraState {
  const event = getItemAt(state.events, monthNumber - 1);
  const incomeCents = state.level.monthlyIncomeCents + event.incomeChangeCents;
  const nextState = borrowShortfall({
    ...state,
    phase: event.refinance ? 'refinance' : 'payment',
    monthNumber,
    event,
    nextBill: state.events[monthNumber]?.bill,
    cashCents: state.cashCents + incomeCents - (event.bill?.costCents ?? 0),
    debts: state.debts.map((debt) => applyEventToDebt(debt, event)),
    monthMoveCount: 0,
  });
  const debts = nextState.debts.map((debt) => ({
    ...debt,
    dueCents: getMinimumPaymentCents(debt),
    isDeferred: false,
  }));
  return { ...nextState, debts };
}

/** The charges that ending the month now would add. Interest applies to the balance before fees. */
export function listMonthEndCharges(observation: HydraObservation): Charge[] {
  const charges: Charge[] = [];
  for (const debt of listOutstandingDebts(observation)) {
    const debtId = debt.id;
    charges.push({ type: 'interest', debtId, amountCents: getInterestCents(debt) });
    if (debt.dueCents > 0)
      charges.push({ type: 'lateFee', debtId, amountCents: observation.level.lateFeeCents });
    if (debt.deadline?.monthNumber === observation.monthNumber) {
      charges.push({ type: 'deadlineFee', debtId, amountCents: debt.deadline.feeCents });
    }
  }
  return charges;
}

export function sumCharges(charges: readonly Charge[]): {
  interestCents: number;
  feeCents: number;
  totalCents: number;
} {
  const totalCents = sumBy(charges, (charge) => charge.amountCents);
  const interestCents = sumBy(charges, (charge) =>
    charge.type === 'interest' ? charge.amountCents : 0,
  );
  return { interestCents, feeCents: totalCents - interestCents, totalCents };
}

export function endMonth(state: HydraState): HydraState {
  const charges = listMonthEndCharges(state);
  const debts = state.debts.map((debt) => ({
    ...debt,
    balanceCents:
      debt.balanceCents + sumCharges(charges.filter(({ debtId }) => debtId === debt.id)).totalCents,
    deadline: debt.deadline?.monthNumber === state.monthNumber ? null : debt.deadline,
  }));
  const nextState = { ...state, debts, charges: [...state.charges, ...charges] };
  if (state.monthNumber === state.level.monthCount) return { ...nextState, phase: 'finished' };
  return startMonth(nextState, state.monthNumber + 1);
}
