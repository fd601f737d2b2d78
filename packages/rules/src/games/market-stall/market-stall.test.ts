import { describe, expect, test } from 'vitest';
import { createForecast } from './forecast.ts';
import { marketStallRules as rules } from './index.ts';
import { marketStallLevelSchema } from './level.ts';
import type { Bill, MarketStallMove, MarketStallState, Order } from './state.ts';

const LEVEL = marketStallLevelSchema.parse({
  number: 3,
  scoreRange: 40_000,
  initialCashCents: 5000,
  weatherByDay: ['sun', 'sun', 'sun', 'sun', 'sun'],
  cratePricesCents: [1000, 1000, 1000, 1000, 1000],
  bills: [{ id: 'rent', title: 'Rent', payee: 'vic', dueDayIndex: 2, offsetCents: 2000 }],
  hasErrands: true,
});
const NO_STOCK: MarketStallMove = { type: 'trade', crateCount: 0, priceCents: 400 };
const TWO_CRATES: MarketStallMove = { type: 'trade', crateCount: 2, priceCents: 400 };
const CHASE: MarketStallMove = { type: 'chase', receivableId: 'tarts' };
const RESCHEDULE: MarketStallMove = { type: 'reschedule', billId: 'rent' };

function createState(overrides: Partial<MarketStallState>): MarketStallState {
  return { ...rules.createInitialState(LEVEL, 1), unpaidBills: [], ...overrides };
}

function createBill(amountCents: number, dueDayIndex: number): Bill {
  return {
    id: 'rent',
    title: 'Rent',
    payee: 'vic',
    amountCents,
    dueDayIndex,
    isRescheduled: false,
  };
}

function createOrder(reliability: Order['reliability'], dueDayIndex: number): Order {
  const terms = { costCents: 2000, paymentCents: 3200, termDays: 2, reliability, dueDayIndex };
  return { id: 'tarts', customer: 'rosa', text: 'Tarts', ...terms };
}

describe('dealing', () => {
  test('the observation hides the buyer offsets and future orders', () => {
    expect(rules.getObservation(createState({}))).not.toHaveProperty('dealtDays');
  });

  test.each([1, 2, 3])('a bill leaves sensible play the same cash on seed %i', (seed) => {
    let state = rules.createInitialState({ ...LEVEL, hasErrands: false }, seed);
    while (state.dayIndex < 2) state = rules.applyMove(state, rules.chooseSensibleMove(state));
    const remainingCents = state.cashCents - state.unpaidBills[0]!.amountCents;
    expect(remainingCents).toBeGreaterThan(2500);
    expect(remainingCents).toBeLessThanOrEqual(3000);
  });
});

describe('bills', () => {
  test('a due bill is paid from cash', () => {
    const state = rules.applyMove(createState({ unpaidBills: [createBill(4000, 0)] }), NO_STOCK);
    expect(state).toMatchObject({ cashCents: 1000, unpaidBills: [] });
  });

  test("the day's revenue arrives too late for the day's bill", () => {
    const state = rules.applyMove(createState({ unpaidBills: [createBill(4000, 0)] }), TWO_CRATES);
    expect(state).toMatchObject({ cashCents: 7000, unpaidBills: [{ amountCents: 5000 }] });
  });

  test('rescheduling adds two days and a fee', () => {
    const state = rules.applyMove(createState({ unpaidBills: [createBill(4000, 1)] }), RESCHEDULE);
    expect(state.unpaidBills).toMatchObject([{ amountCents: 4500, dueDayIndex: 3 }]);
  });

  test.each([
    ['on its due day', createBill(4000, 0)],
    ['past the last day', createBill(4000, 3)],
    ['twice', { ...createBill(4000, 1), isRescheduled: true }],
  ])('a bill cannot be rescheduled %s', (_, bill) => {
    expect(rules.listLegalMoves(createState({ unpaidBills: [bill] }))).not.toContainEqual(
      RESCHEDULE,
    );
  });

  test('a player with no cash gets one crate of free stock', () => {
    expect(rules.applyMove(createState({ cashCents: 0 }), NO_STOCK).market.ripeCount).toBe(5);
  });
});

describe('credit', () => {
  test('half an order has half the cost and half the payment', () => {
    const state = createState({ pendingOrder: createOrder('punctual', 2) });
    expect(rules.applyMove(state, { type: 'credit', sharePercent: 50 })).toMatchObject({
      cashCents: 4000,
      receivables: [{ paymentCents: 1600 }],
    });
  });

  test.each([
    ['punctual', 8200],
    ['late', 5000],
  ] as const)('the due day of a %s customer starts with %i cents', (reliability, cashCents) => {
    const state = createState({ receivables: [createOrder(reliability, 1)] });
    expect(rules.applyMove(state, NO_STOCK).cashCents).toBe(cashCents);
  });

  test.each([
    ['late', 8200],
    ['never', 5000],
  ] as const)('chasing a %s customer leaves %i cents', (reliability, cashCents) => {
    const state = createState({ receivables: [createOrder(reliability, 0)] });
    expect(rules.applyMove(state, CHASE).cashCents).toBe(cashCents);
  });

  test('only one errand is legal per day', () => {
    const state = createState({ receivables: [createOrder('never', 0)] });
    expect(rules.listLegalMoves(rules.applyMove(state, CHASE))).not.toContainEqual(CHASE);
  });

  test('the forecast subtracts stock and bills before it adds revenue', () => {
    const state = createState({
      unpaidBills: [createBill(6000, 1)],
      receivables: [createOrder('punctual', 2)],
    });
    const spareCents = createForecast(state).map((day) => day.spareCents);
    expect(spareCents).toEqual([2000, -1000, 5200, 8200, 11_200]);
  });
});

describe('sensible play', () => {
  test('reserves the cash for a due bill', () => {
    const state = createState({ unpaidBills: [createBill(4000, 0)] });
    expect(rules.chooseSensibleMove(state)).toMatchObject({ crateCount: 1 });
  });

  test.each([
    [3000, 100],
    [4000, 50],
    [5000, 0],
  ])(
    'with a bill of %i cents before repayment accepts %i%% of an order',
    (amountCents, sharePercent) => {
      const state = createState({
        pendingOrder: createOrder('punctual', 2),
        unpaidBills: [createBill(amountCents, 1)],
      });
      expect(rules.chooseSensibleMove(state)).toEqual({ type: 'credit', sharePercent });
    },
  );

  test("reschedules tomorrow's bill when the forecast is negative", () => {
    expect(rules.chooseSensibleMove(createState({ unpaidBills: [createBill(9000, 1)] }))).toEqual(
      RESCHEDULE,
    );
  });
});

describe('achievement', () => {
  test('is earned by giving credit with no late bill', () => {
    expect(rules.listAchievementIds(createState({ acceptedOrderCount: 1 }))).toEqual([
      'market-stall-bills-on-time',
    ]);
  });

  test('is not earned after a late bill', () => {
    const state = createState({ acceptedOrderCount: 1, unpaidBills: [createBill(9000, 0)] });
    expect(rules.listAchievementIds(rules.applyMove(state, NO_STOCK))).toEqual([]);
  });
});
