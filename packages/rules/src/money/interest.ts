import {
  assertIntegerAtLeast,
  BASIS_POINTS_PER_UNIT,
  divideRounded,
  raiseToPower,
} from './integer-math.ts';

export const MONTHS_PER_YEAR = 12;
const DAYS_PER_YEAR = 365n;

/**
 * Returns one period's interest, to the nearest cent. `rateBasisPoints` is spread over
 * `periodsPerRate` periods: pass 52 for a week at an annual rate, or omit it for a per-period rate.
 */
export function calculatePeriodInterest(
  balanceCents: number,
  rateBasisPoints: number,
  periodsPerRate = 1,
): number {
  assertIntegerAtLeast('periodsPerRate', periodsPerRate, 1);
  return divideRounded(
    BigInt(balanceCents) * BigInt(rateBasisPoints),
    BASIS_POINTS_PER_UNIT * BigInt(periodsPerRate),
  );
}

export function calculateMonthlyInterest(balanceCents: number, aprBasisPoints: number): number {
  return calculatePeriodInterest(balanceCents, aprBasisPoints, MONTHS_PER_YEAR);
}

interface SavingsPlan {
  initialCents?: number;
  /** Deposited at the end of each period. */
  depositCents?: number;
  aprBasisPoints: number;
  periodCount: number;
  periodsPerYear?: number;
}

/** Compounds once a period and rounds only the final value. */
export function calculateFutureValue({
  initialCents = 0,
  depositCents = 0,
  aprBasisPoints,
  periodCount,
  periodsPerYear = 1,
}: SavingsPlan): number {
  assertIntegerAtLeast('periodCount', periodCount, 0);
  assertIntegerAtLeast('periodsPerYear', periodsPerYear, 1);
  const scale = BASIS_POINTS_PER_UNIT * BigInt(periodsPerYear);
  const growth = scale + BigInt(aprBasisPoints);
  let scaledBalance = BigInt(initialCents);
  let scaledDeposit = BigInt(depositCents);
  for (let period = 0; period < periodCount; period += 1) {
    scaledDeposit *= scale;
    scaledBalance = scaledBalance * growth + scaledDeposit;
  }
  return divideRounded(scaledBalance, raiseToPower(scale, periodCount));
}

interface FeeLoan {
  feeCents: number;
  principalCents: number;
  days: number;
}

/** Returns the simple annual rate of a flat fee in basis points: 39107 is 391.07%. */
export function calculateFeeApr({ feeCents, principalCents, days }: FeeLoan): number {
  assertIntegerAtLeast('principalCents', principalCents, 1);
  assertIntegerAtLeast('days', days, 1);
  return divideRounded(
    BigInt(feeCents) * DAYS_PER_YEAR * BASIS_POINTS_PER_UNIT,
    BigInt(principalCents) * BigInt(days),
  );
}
