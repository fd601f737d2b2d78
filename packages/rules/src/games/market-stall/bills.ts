import { sumBy } from '../../math/index.ts';
import { FORECAST_DAY_COUNT } from './level.ts';
import type { Bill, MarketStallObservation } from './state.ts';

export const LATE_FEE_CENTS = 1000;
export const RESCHEDULE_FEE_CENTS = 500;
export const RESCHEDULE_DAY_COUNT = 2;

export function sumBills(bills: readonly Bill[]): number {
  return sumBy(bills, (bill) => bill.amountCents);
}

/** Includes overdue bills. */
export function listDueBills({ unpaidBills, dayIndex }: MarketStallObservation): Bill[] {
  return unpaidBills.filter((bill) => bill.dueDayIndex <= dayIndex);
}

/** Pays each bill in full while `cashCents` covers it, and adds the late fee to the others. */
export function settleBills(
  dueBills: readonly Bill[],
  cashCents: number,
): { paidBills: Bill[]; lateBills: Bill[] } {
  const paidBills: Bill[] = [];
  const lateBills: Bill[] = [];
  for (const bill of dueBills) {
    if (sumBills(paidBills) + bill.amountCents <= cashCents) paidBills.push(bill);
    else lateBills.push({ ...bill, amountCents: bill.amountCents + LATE_FEE_CENTS });
  }
  return { paidBills, lateBills };
}

/** A bill in the forecast can be rescheduled once, before its due day, to a day within the game. */
export function canReschedule(
  { dayIndex, weatherByDay }: MarketStallObservation,
  bill: Bill,
): boolean {
  return (
    !bill.isRescheduled &&
    bill.dueDayIndex > dayIndex &&
    bill.dueDayIndex < dayIndex + FORECAST_DAY_COUNT &&
    bill.dueDayIndex + RESCHEDULE_DAY_COUNT < weatherByDay.length
  );
}

export function rescheduleBill(bill: Bill): Bill {
  return {
    ...bill,
    amountCents: bill.amountCents + RESCHEDULE_FEE_CENTS,
    dueDayIndex: bill.dueDayIndex + RESCHEDULE_DAY_COUNT,
    isRescheduled: true,
  };
}
