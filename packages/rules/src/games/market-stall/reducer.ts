import { getItemAt, getItemById } from '../../collections/index.ts';
import { canReschedule, listDueBills, rescheduleBill, settleBills, sumBills } from './bills.ts';
import { createBills, dealDays } from './deal.ts';
import type { MarketStallLevel } from './level.ts';
import {
  CHASE_LOST_BUYER_COUNT,
  listOverdueReceivables,
  scaleOrder,
  sumPayments,
} from './orders.ts';
import {
  ORDER_SHARE_PERCENTS,
  type DealtDay,
  type ErrandMove,
  type Market,
  type MarketStallMove,
  type MarketStallObservation,
  type MarketStallState,
  type Order,
  type OrderSharePercent,
  type TradePlan,
} from './state.ts';
import { calculateSales, CRATE_SIZE, getProfitCents, listTradePlans } from './trading.ts';

function createMarket({ weather, cratePriceCents }: DealtDay, ripeCount: number): Market {
  return { weather, cratePriceCents, ripeCount, lostBuyerCount: 0 };
}

export function createInitialState(level: MarketStallLevel, seed: number): MarketStallState {
  const dealtDays = dealDays(level, seed);
  const firstDay = getItemAt(dealtDays, 0);
  return {
    level,
    dealtDays,
    isFinished: false,
    dayIndex: 0,
    isStartOfDay: true,
    weatherByDay: dealtDays.map((day) => day.weather),
    market: createMarket(firstDay, 0),
    cashCents: level.initialCashCents,
    hasFreeStock: false,
    pendingOrder: firstDay.order,
    hasRunErrand: false,
    unpaidBills: createBills(level, dealtDays),
    receivables: [],
    collectedReceivables: [],
    acceptedOrderCount: 0,
    reports: [],
  };
}

function collectReceivables(state: MarketStallState, orders: Order[]): MarketStallState {
  return {
    ...state,
    cashCents: state.cashCents + sumPayments(orders),
    receivables: state.receivables.filter((order) => !orders.includes(order)),
    collectedReceivables: [...state.collectedReceivables, ...orders],
  };
}

function startNextDay(state: MarketStallState, leftoverCount: number): MarketStallState {
  const dayIndex = state.dayIndex + 1;
  const day = state.dealtDays[dayIndex];
  if (!day) return { ...state, isFinished: true };
  const dueOrders = state.receivables.filter(
    (order) => order.reliability === 'punctual' && order.dueDayIndex === dayIndex,
  );
  // Without free stock, a player with no cash could never trade again.
  const hasFreeStock =
    state.cashCents + sumPayments(dueOrders) < day.cratePriceCents && leftoverCount < CRATE_SIZE;
  return collectReceivables(
    {
      ...state,
      dayIndex,
      isStartOfDay: true,
      market: createMarket(day, hasFreeStock ? CRATE_SIZE : leftoverCount),
      hasFreeStock,
      pendingOrder: day.order,
      hasRunErrand: false,
      collectedReceivables: [],
    },
    dueOrders,
  );
}

/** Bills are collected after the stock is bought and before the day's revenue arrives. */
function applyTrade(state: MarketStallState, plan: TradePlan): MarketStallState {
  const { dayIndex, market } = state;
  const sales = calculateSales(market, plan, getItemAt(state.dealtDays, dayIndex).buyerCountOffset);
  const settlement = settleBills(listDueBills(state), state.cashCents - sales.stockCostCents);
  const futureBills = state.unpaidBills.filter((bill) => bill.dueDayIndex > dayIndex);
  const cashCents = state.cashCents + getProfitCents(sales) - sumBills(settlement.paidBills);
  const report = { ...sales, ...settlement, dayIndex, market, plan, closingCashCents: cashCents };
  return startNextDay(
    {
      ...state,
      cashCents,
      unpaidBills: [...settlement.lateBills, ...futureBills],
      reports: [...state.reports, report],
    },
    sales.leftoverCount,
  );
}

function applyCredit(state: MarketStallState, sharePercent: OrderSharePercent): MarketStallState {
  if (!state.pendingOrder || sharePercent === 0) return { ...state, pendingOrder: null };
  const order = scaleOrder(state.pendingOrder, sharePercent);
  return {
    ...state,
    pendingOrder: null,
    cashCents: state.cashCents - order.costCents,
    receivables: [...state.receivables, order],
    acceptedOrderCount: state.acceptedOrderCount + 1,
  };
}

function applyChase(state: MarketStallState, receivableId: string): MarketStallState {
  const order = getItemById(state.receivables, receivableId);
  const market = { ...state.market, lostBuyerCount: CHASE_LOST_BUYER_COUNT };
  return collectReceivables(
    { ...state, market, hasRunErrand: true },
    order.reliability === 'never' ? [] : [order],
  );
}

function applyReschedule(state: MarketStallState, billId: string): MarketStallState {
  const unpaidBills = state.unpaidBills.map((bill) =>
    bill.id === billId ? rescheduleBill(bill) : bill,
  );
  return { ...state, unpaidBills, hasRunErrand: true };
}

export function applyMove(
  previousState: MarketStallState,
  move: MarketStallMove,
): MarketStallState {
  const state = { ...previousState, isStartOfDay: false };
  switch (move.type) {
    case 'trade':
      return applyTrade(state, { crateCount: move.crateCount, priceCents: move.priceCents });
    case 'credit':
      return applyCredit(state, move.sharePercent);
    case 'chase':
      return applyChase(state, move.receivableId);
    case 'reschedule':
      return applyReschedule(state, move.billId);
  }
}

export function listErrandMoves(observation: MarketStallObservation): ErrandMove[] {
  if (!observation.level.hasErrands || observation.hasRunErrand) return [];
  const overdueOrders = listOverdueReceivables(observation);
  const bills = observation.unpaidBills.filter((bill) => canReschedule(observation, bill));
  return [
    ...overdueOrders.map((order): ErrandMove => ({ type: 'chase', receivableId: order.id })),
    ...bills.map((bill): ErrandMove => ({ type: 'reschedule', billId: bill.id })),
  ];
}

/** Returns the shares of `order` that cost at most `budgetCents`, in descending order. */
export function listAffordableShares(order: Order, budgetCents: number): OrderSharePercent[] {
  return ORDER_SHARE_PERCENTS.filter(
    (sharePercent) => scaleOrder(order, sharePercent).costCents <= Math.max(0, budgetCents),
  );
}

export function listLegalMoves(observation: MarketStallObservation): MarketStallMove[] {
  const { isFinished, pendingOrder, market, cashCents } = observation;
  if (isFinished) return [];
  if (pendingOrder) {
    const shares = listAffordableShares(pendingOrder, cashCents);
    return shares.map((sharePercent) => ({ type: 'credit', sharePercent }));
  }
  return [
    ...listTradePlans(market, cashCents).map((plan): MarketStallMove => ({
      type: 'trade',
      ...plan,
    })),
    ...listErrandMoves(observation),
  ];
}
