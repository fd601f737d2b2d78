import { getItemAt } from '../../collections/index.ts';
import { roundUpToMultiple, sumBy } from '../../math/index.ts';
import { createRandom, type Random } from '../../random/index.ts';
import type { MarketStallLevel } from './level.ts';
import type { Bill, DealtDay, Sales } from './state.ts';
import {
  calculateSales,
  chooseTradePlan,
  getProfitCents,
  MAX_BUYER_COUNT_OFFSET,
} from './trading.ts';

const BILL_INCREMENT_CENTS = 500;
const MIN_BILL_CENTS = 1500;

function shuffleInnerItems<Item>(items: readonly Item[], random: Random): Item[] {
  return [getItemAt(items, 0), ...random.shuffleItems(items.slice(1, -1)), getItemAt(items, -1)];
}

export function dealDays(level: MarketStallLevel, seed: number): DealtDay[] {
  const random = createRandom(seed);
  const lastDayIndex = level.weatherByDay.length - 1;
  const cratePricesCents = shuffleInnerItems(level.cratePricesCents, random);
  const orders = [...level.orders.slice(0, 1), ...random.shuffleItems(level.orders.slice(1))].map(
    (order, dayIndex) => ({
      ...order,
      dueDayIndex: Math.min(dayIndex + order.termDays, lastDayIndex),
    }),
  );
  return shuffleInnerItems(level.weatherByDay, random).map((weather, dayIndex) => ({
    weather,
    cratePriceCents: getItemAt(cratePricesCents, dayIndex),
    buyerCountOffset: random.nextInteger(-MAX_BUYER_COUNT_OFFSET, MAX_BUYER_COUNT_OFFSET),
    order: orders[dayIndex] ?? null,
  }));
}

/** Returns each day's sales under sensible trading with unlimited cash. */
function listReferenceSales(days: readonly DealtDay[]): Sales[] {
  const salesByDay: Sales[] = [];
  for (const { weather, cratePriceCents, buyerCountOffset } of days) {
    const ripeCount = salesByDay.at(-1)?.leftoverCount ?? 0;
    const market = { weather, cratePriceCents, ripeCount, lostBuyerCount: 0 };
    salesByDay.push(calculateSales(market, chooseTradePlan(market), buyerCountOffset));
  }
  return salesByDay;
}

export function createBills(level: MarketStallLevel, days: readonly DealtDay[]): Bill[] {
  const salesByDay = listReferenceSales(days);
  return level.bills.map(({ offsetCents, ...bill }, index) => {
    const startDayIndex = level.bills[index - 1]?.dueDayIndex ?? 0;
    const profitCents = sumBy(salesByDay.slice(startDayIndex, bill.dueDayIndex), getProfitCents);
    const amountCents = roundUpToMultiple(profitCents + offsetCents, BILL_INCREMENT_CENTS);
    return { ...bill, amountCents: Math.max(MIN_BILL_CENTS, amountCents), isRescheduled: false };
  });
}
