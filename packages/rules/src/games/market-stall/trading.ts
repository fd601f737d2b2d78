import { createRange, findMaxBy } from '../../collections/index.ts';
import type { WeatherId } from './level.ts';
import { PRICES_CENTS, type Market, type PriceCents, type Sales, type TradePlan } from './state.ts';

export const CRATE_SIZE = 5;
const MAX_STOCK_COUNT = 30;
export const USUAL_CRATE_PRICE_CENTS = 1000;
/** The largest difference between the actual and the expected buyer count. */
export const MAX_BUYER_COUNT_OFFSET = 3;

const EXPECTED_BUYER_COUNTS: Record<WeatherId, Record<PriceCents, number>> = {
  rain: { 300: 10, 400: 4, 500: 1 },
  cloud: { 300: 18, 400: 11, 500: 5 },
  sun: { 300: 25, 400: 16, 500: 9 },
  festival: { 300: 30, 400: 26, 500: 20 },
};

export function getExpectedBuyerCount(market: Market, priceCents: PriceCents): number {
  return Math.max(0, EXPECTED_BUYER_COUNTS[market.weather][priceCents] - market.lostBuyerCount);
}

export function getStockCount(market: Market, plan: TradePlan): number {
  return market.ripeCount + plan.crateCount * CRATE_SIZE;
}

/** Without `buyerCountOffset`, returns the expected sales. */
export function calculateSales(market: Market, plan: TradePlan, buyerCountOffset = 0): Sales {
  const buyerCount = Math.max(0, getExpectedBuyerCount(market, plan.priceCents) + buyerCountOffset);
  const stockCount = getStockCount(market, plan);
  const soldCount = Math.min(buyerCount, stockCount);
  const spoiledCount = Math.max(0, market.ripeCount - soldCount);
  return {
    soldCount,
    unservedCount: buyerCount - soldCount,
    spoiledCount,
    leftoverCount: stockCount - soldCount - spoiledCount,
    revenueCents: soldCount * plan.priceCents,
    stockCostCents: plan.crateCount * market.cratePriceCents,
  };
}

export function getProfitCents({ revenueCents, stockCostCents }: Sales): number {
  return revenueCents - stockCostCents;
}

export function getMaxCrateCount(market: Market, budgetCents: number): number {
  return Math.min(
    Math.floor((MAX_STOCK_COUNT - market.ripeCount) / CRATE_SIZE),
    Math.floor(budgetCents / market.cratePriceCents),
  );
}

export function listTradePlans(market: Market, budgetCents: number): TradePlan[] {
  return createRange(getMaxCrateCount(market, budgetCents) + 1).flatMap((crateCount) =>
    PRICES_CENTS.map((priceCents) => ({ crateCount, priceCents })),
  );
}

/** Returns the plan with the highest expected profit for the day, which the board displays. */
export function chooseTradePlan(market: Market, budgetCents = Infinity): TradePlan {
  return findMaxBy(listTradePlans(market, budgetCents), (plan) =>
    getProfitCents(calculateSales(market, plan)),
  );
}
