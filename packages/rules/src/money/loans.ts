import {
  assertIntegerAtLeast,
  BASIS_POINTS_PER_UNIT,
  divideRounded,
  raiseToPower,
} from './integer-math.ts';
import { MONTHS_PER_YEAR } from './interest.ts';

interface Loan {
  principalCents: number;
  aprBasisPoints: number;
  months: number;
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
