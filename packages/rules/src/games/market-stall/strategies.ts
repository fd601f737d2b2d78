import { getItemAt } from '../../collections/index.ts';
import { canReschedule, listDueBills, settleBills, sumBills } from './bills.ts';
import { getMinSpareCents } from './forecast.ts';
import { listOverdueReceivables } from './orders.ts';
import { listAffordableShares, listErrandMoves } from './reducer.ts';
import type { ErrandMove, MarketStallMove, MarketStallObservation, Order } from './state.ts';
import { chooseTradePlan, getMaxCrateCount } from './trading.ts';

function chooseLargestShare(order: Order, budgetCents: number): MarketStallMove {
  return { type: 'credit', sharePercent: getItemAt(listAffordableShares(order, budgetCents), 0) };
}

/** Chases a customer who will pay, or else reschedules tomorrow's bill if the forecast is negative. */
function chooseErrand(observation: MarketStallObservation): ErrandMove | null {
  if (listErrandMoves(observation).length === 0) return null;
  const order = listOverdueReceivables(observation).find(
    ({ reliability }) => reliability === 'late',
  );
  if (order) return { type: 'chase', receivableId: order.id };

  const nextDayIndex = observation.dayIndex + 1;
  const bill = observation.unpaidBills.find(({ dueDayIndex }) => dueDayIndex === nextDayIndex);
  if (!bill || !canReschedule(observation, bill)) return null;
  const hasShortfall = getMinSpareCents(observation, nextDayIndex + 1) < 0;
  return hasShortfall ? { type: 'reschedule', billId: bill.id } : null;
}

/** Reserves the cash for due bills, and lends only what the forecast shows as spare until repayment. */
export function chooseSensibleMove(observation: MarketStallObservation): MarketStallMove {
  const { pendingOrder, market, cashCents } = observation;
  if (pendingOrder) {
    if (pendingOrder.reliability === 'never') return { type: 'credit', sharePercent: 0 };
    return chooseLargestShare(
      pendingOrder,
      getMinSpareCents(observation, pendingOrder.dueDayIndex),
    );
  }
  const errand = chooseErrand(observation);
  if (errand) return errand;
  const { paidBills } = settleBills(listDueBills(observation), cashCents);
  return { type: 'trade', ...chooseTradePlan(market, cashCents - sumBills(paidBills)) };
}

/** Assumes the best case: accepts every order, spends all cash on stock and charges the top price. */
export function chooseBadHabitMove(observation: MarketStallObservation): MarketStallMove {
  const { pendingOrder, market, cashCents } = observation;
  if (pendingOrder) return chooseLargestShare(pendingOrder, cashCents);
  return { type: 'trade', crateCount: getMaxCrateCount(market, cashCents), priceCents: 500 };
}

export function chooseIdleMove({ pendingOrder }: MarketStallObservation): MarketStallMove {
  if (pendingOrder) return { type: 'credit', sharePercent: 0 };
  return { type: 'trade', crateCount: 0, priceCents: 400 };
}
