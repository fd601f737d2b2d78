import type { DebtDefinition, DebtId, HydraLevel, MonthEvent } from './level.ts';

export interface Debt extends Pick<DebtDefinition, 'id' | 'minimumCents' | 'deadline'> {
  balanceCents: number;
  aprBasisPoints: number;
  /** The unpaid part of this month's minimum payment. */
  dueCents: number;
  isDeferred: boolean;
}

export type ChargeType = 'interest' | 'lateFee' | 'deadlineFee' | 'quickLoanFee' | 'refinanceFee';

/** A cost of borrowing that was added to a debt. */
export interface Charge {
  type: ChargeType;
  debtId: DebtId;
  amountCents: number;
}

export type HydraMove =
  | { type: 'pay' | 'defer'; debtId: DebtId }
  | { type: 'payMinimums' | 'acceptRefinance' | 'declineRefinance' | 'endMonth' };

export interface HydraObservation {
  level: HydraLevel;
  phase: 'refinance' | 'payment' | 'finished';
  /** Starts at 1. */
  monthNumber: number;
  event: MonthEvent;
  nextBill: MonthEvent['bill'];
  cashCents: number;
  debts: Debt[];
  charges: Charge[];
  remainingDeferralCount: number;
  /** Payments and deferrals made this month. */
  monthMoveCount: number;
}

export interface HydraState extends HydraObservation {
  /** One event per month. */
  events: MonthEvent[];
  /** One entry for each move that was evidence of a misconception. */
  misconceptionEvidence: string[];
}
