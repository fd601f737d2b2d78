import { sumBy } from '../../math/index.ts';
import { sumBills } from './bills.ts';
import type { MarketStallObservation } from './state.ts';

const LATE_PAYMENT_PENALTY_CENTS = 1500;
const HIGH_SPOILED_COUNT = 10;

/** Receivables that are still unpaid at the end are worth nothing. */
export function getFinalWorthCents(ending: MarketStallObservation): number {
  return ending.cashCents - sumBills(ending.unpaidBills);
}

export function countLateBills({ reports }: MarketStallObservation): number {
  return new Set(reports.flatMap((report) => report.lateBills.map((bill) => bill.id))).size;
}

export function countSpoiledStock({ reports }: MarketStallObservation): number {
  return sumBy(reports, (report) => report.spoiledCount);
}

/** The penalty is quadratic, so that one late bill is forgiven and a habit of them is not. */
export function getOutcome(ending: MarketStallObservation): number {
  const lateBillCount = countLateBills(ending);
  return getFinalWorthCents(ending) - lateBillCount * lateBillCount * LATE_PAYMENT_PENALTY_CENTS;
}

export function listMisconceptionIds(ending: MarketStallObservation): string[] {
  const misconceptionIds: string[] = [];
  if (countLateBills(ending) > 0) {
    misconceptionIds.push(
      ending.acceptedOrderCount > 0 ? 'profit-is-cash' : 'balance-is-spendable',
    );
  }
  if (countSpoiledStock(ending) >= HIGH_SPOILED_COUNT) misconceptionIds.push('best-week-is-normal');
  return misconceptionIds;
}

export function listAchievementIds(ending: MarketStallObservation): string[] {
  const isEarned = ending.acceptedOrderCount > 0 && countLateBills(ending) === 0;
  return isEarned ? ['market-stall-bills-on-time'] : [];
}
