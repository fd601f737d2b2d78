import { calculateMonthlyInterest } from '../../money/index.ts';
import { MONTH_COUNT, type FutureMeLevel } from './level.ts';
import { ACCOUNT_IDS, type AccountId, type Balances, type Goal, type SavingRule } from './state.ts';

/** Each threshold that a month's pocket money reaches gives one smile, so returns diminish. */
export const SMILE_THRESHOLDS_CENTS = [500, 1000, 1500, 2000, 3000, 4500, 6500];

export function countPocketSmiles(pocketCents: number): number {
  return SMILE_THRESHOLDS_CENTS.filter((thresholdCents) => pocketCents >= thresholdCents).length;
}

export function listAccountIds(level: FutureMeLevel): AccountId[] {
  return ACCOUNT_IDS.filter((id) => id !== 'locked' || level.lockedAprBasisPoints !== null);
}

export function getSavingsCents({ easy, locked }: Balances): number {
  return easy + locked;
}

export function getSharePercents({
  easyPercent,
  lockedPercent,
}: SavingRule): Record<AccountId, number> {
  return { pocket: 100 - easyPercent - lockedPercent, easy: easyPercent, locked: lockedPercent };
}

export function depositPay(balancesCents: Balances, payCents: number, rule: SavingRule): Balances {
  const percents = getSharePercents(rule);
  return {
    pocket: balancesCents.pocket + (payCents * percents.pocket) / 100,
    easy: balancesCents.easy + (payCents * percents.easy) / 100,
    locked: balancesCents.locked + (payCents * percents.locked) / 100,
  };
}

function calculateLeakCents({ leakThresholdCents }: FutureMeLevel, easyCents: number): number {
  if (leakThresholdCents === null) return 0;
  return Math.floor(Math.max(0, easyCents - leakThresholdCents) / 2);
}

interface MonthSettlement {
  balancesCents: Balances;
  interestCents: number;
  leakedCents: number;
  /** The available balance minus the cost of `dueGoal`. The goal is missed when it is negative. */
  surplusCents: number;
}

/** Adds interest, unlocks the locked balance in the last month, buys `dueGoal` and empties `pocket`. */
export function settleMonth(
  level: FutureMeLevel,
  monthIndex: number,
  { easy, locked }: Balances,
  dueGoal: Goal | undefined,
): MonthSettlement {
  const isLastMonth = monthIndex === MONTH_COUNT - 1;
  const easyInterestCents = calculateMonthlyInterest(easy, level.easyAprBasisPoints);
  const lockedInterestCents = calculateMonthlyInterest(locked, level.lockedAprBasisPoints ?? 0);
  const lockedCents = locked + lockedInterestCents;
  const availableCents = easy + easyInterestCents + (isLastMonth ? lockedCents : 0);
  const surplusCents = availableCents - (dueGoal?.costCents ?? 0);
  const easyCents = surplusCents >= 0 ? surplusCents : availableCents;
  const leakedCents = isLastMonth ? 0 : calculateLeakCents(level, easyCents);
  return {
    balancesCents: {
      pocket: 0,
      easy: easyCents - leakedCents,
      locked: isLastMonth ? 0 : lockedCents,
    },
    interestCents: easyInterestCents + lockedInterestCents,
    leakedCents,
    surplusCents,
  };
}
