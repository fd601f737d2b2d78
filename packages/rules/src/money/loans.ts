import {
  assertIntegerAtLeast,
  BASIS_POINTS_PER_UNIT,
  divideRounded,
  raiseToPower,
} from './integer-math.ts';
import { calculateMonthlyInterest, MONTHS_PER_YEAR } from './interest.ts';

export interface Loan {
  principalCents: number;
  aprBasisPoints: number;
  months: number;
}

export interface AmortizationRow {
  /** Starts at 1. */
  month: number;
  paymentCents: number;
  interestCents: number;
  principalCents: number;
  /** The balance after this payment. */
  balanceCents: number;
}

/** Returns the level monthly payment, to the nearest cent. */
export function loanPayment({ principalCents, aprBasisPoints, months }: Loan): number {
  assertIntegerAtLeast('principalCents', principalCents, 0);
  assertIntegerAtLeast('aprBasisPoints', aprBasisPoints, 0);
  assertIntegerAtLeast('months', months, 1);
  const principal = BigInt(principalCents);
  if (aprBasisPoints === 0) return divideRounded(principal, BigInt(months));

  // P·r·(1 + r)^n / ((1 + r)^n − 1), where r = rate / scale.
  const rate = BigInt(aprBasisPoints);
  const scale = BASIS_POINTS_PER_UNIT * BigInt(MONTHS_PER_YEAR);
  const growth = raiseToPower(scale + rate, months);
  return divideRounded(principal * rate * growth, scale * (growth - raiseToPower(scale, months)));
}

/** Lists every payment. The last one absorbs the rounding, so the final balance is 0. */
export function createAmortizationSchedule(loan: Loan): AmortizationRow[] {
  const levelPaymentCents = loanPayment(loan);
  const rows: AmortizationRow[] = [];
  let balanceCents = loan.principalCents;
  for (let month = 1; month <= loan.months; month += 1) {
    const interestCents = calculateMonthlyInterest(balanceCents, loan.aprBasisPoints);
    const owedCents = balanceCents + interestCents;
    const paymentCents = month === loan.months ? owedCents : Math.min(levelPaymentCents, owedCents);
    const principalCents = paymentCents - interestCents;
    balanceCents -= principalCents;
    rows.push({ month, paymentCents, interestCents, principalCents, balanceCents });
  }
  return rows;
}
