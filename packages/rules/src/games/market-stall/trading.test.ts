import { expect, test } from 'vitest';
import type { Market } from './state.ts';
import { calculateSales, chooseTradePlan, getMaxCrateCount } from './trading.ts';

const SUNNY_MARKET: Market = {
  weather: 'sun',
  cratePriceCents: 1000,
  ripeCount: 0,
  lostBuyerCount: 0,
};

test('sales are limited by the stock', () => {
  const sales = calculateSales(SUNNY_MARKET, { crateCount: 2, priceCents: 400 });
  expect(sales).toMatchObject({ soldCount: 10, unservedCount: 6, revenueCents: 4000 });
});

test('ripe stock sells before fresh stock', () => {
  const sales = calculateSales(
    { ...SUNNY_MARKET, ripeCount: 6 },
    { crateCount: 2, priceCents: 500 },
  );
  expect(sales).toMatchObject({ soldCount: 9, spoiledCount: 0, leftoverCount: 7 });
});

test('unsold ripe stock spoils', () => {
  const sales = calculateSales(
    { ...SUNNY_MARKET, ripeCount: 12 },
    { crateCount: 0, priceCents: 500 },
  );
  expect(sales).toMatchObject({ spoiledCount: 3, leftoverCount: 0 });
});

test('the buyer count is never negative', () => {
  const sales = calculateSales(
    { ...SUNNY_MARKET, weather: 'rain' },
    { crateCount: 1, priceCents: 500 },
    -3,
  );
  expect(sales.soldCount).toBe(0);
});

test('the crate count is limited by the budget', () => {
  expect(getMaxCrateCount(SUNNY_MARKET, 2900)).toBe(2);
});

test('the crate count is limited by the stock capacity', () => {
  expect(getMaxCrateCount({ ...SUNNY_MARKET, ripeCount: 12 }, 100_000)).toBe(3);
});

test.each([
  ['rain', 300],
  ['sun', 400],
  ['festival', 500],
] as const)('the most profitable price in %s is %i cents', (weather, priceCents) => {
  expect(chooseTradePlan({ ...SUNNY_MARKET, weather }).priceCents).toBe(priceCents);
});

test('a small budget makes a higher price more profitable', () => {
  expect(chooseTradePlan(SUNNY_MARKET, 1000)).toEqual({ crateCount: 1, priceCents: 500 });
});
