import { describe, expect, test } from 'vitest';
import {
  applyMoves,
  createFee,
  createPurchase,
  createState,
} from '../../../test/the-deal-fixtures.ts';
import { getQuoteCents, theDealRules as rules, type DealMove } from './index.ts';

const INSPECT: DealMove = { type: 'inspect', sellerId: 'vic' };
const INSPECT_RIVAL: DealMove = { type: 'inspect', sellerId: 'lin' };
const DISPUTE: DealMove = { type: 'disputeFee', sellerId: 'vic' };
const SHOW_QUOTE: DealMove = { type: 'showQuote', sellerId: 'vic' };
const COUNTER: DealMove = { type: 'counter', sellerId: 'vic', discountCents: 5000 };

describe('inspection', () => {
  test('hides the floor and the fee from the observation', () => {
    const observation = rules.getObservation(createState({ hiddenFee: createFee(true) }));
    expect(JSON.stringify(observation)).not.toMatch(/floorCents|hiddenFee|amountCents/);
  });

  test('adds the fee to the quote', () => {
    const state = applyMoves(createState({ hiddenFee: createFee(true) }), INSPECT);
    expect(getQuoteCents(state.offers[0]!)).toBe(33_000);
  });
});

describe('counter-offers', () => {
  test('accepts a price equal to the floor', () => {
    const state = applyMoves(createState({ floorCents: 23_000 }), COUNTER);
    expect(state.offers[0]).toMatchObject({ priceCents: 23_000, margin: 'none' });
  });

  test('refuses a price below the floor', () => {
    const state = applyMoves(createState({ floorCents: 24_000 }), COUNTER);
    expect(state.offers[0]).toMatchObject({ priceCents: 28_000, refusalCount: 1 });
  });

  test('removes a seller after two refusals', () => {
    const state = applyMoves(createState({ floorCents: 24_000 }), COUNTER, COUNTER);
    expect(rules.listLegalMoves(state)).not.toContainEqual(
      expect.objectContaining({ sellerId: 'vic' }),
    );
  });
});

describe('fee disputes', () => {
  test('removes a waivable fee from the quote', () => {
    const state = applyMoves(createState({ hiddenFee: createFee(true) }), INSPECT, DISPUTE);
    expect(getQuoteCents(state.offers[0]!)).toBe(28_000);
  });

  test('counts a dispute of a fixed fee as a refusal', () => {
    const state = applyMoves(createState({ hiddenFee: createFee(false) }), INSPECT, DISPUTE);
    expect(state.offers[0]).toMatchObject({ refusalCount: 1, fee: { status: 'upheld' } });
  });
});

describe('rival quotes', () => {
  test('requires the rival to be inspected', () => {
    expect(rules.listLegalMoves(applyMoves(createState(), INSPECT))).not.toContainEqual(SHOW_QUOTE);
  });

  test('undercuts the rival by one increment', () => {
    const state = applyMoves(createState(), INSPECT, INSPECT_RIVAL, SHOW_QUOTE);
    expect(state.offers[0]!.priceCents).toBe(23_000);
  });

  test('stops at the floor', () => {
    const state = applyMoves(
      createState({ floorCents: 26_000 }),
      INSPECT,
      INSPECT_RIVAL,
      SHOW_QUOTE,
    );
    expect(state.offers[0]!.priceCents).toBe(26_000);
  });
});

describe('turns', () => {
  test('allows only accepting or declining when none remain', () => {
    const moves = rules.listLegalMoves({ ...createState(), remainingTurnCount: 0 });
    expect(moves.map((move) => move.type)).toEqual(['declineAll', 'accept', 'accept']);
  });

  test.each([
    { keepsUnusedTurns: false, expectedCount: 7 },
    { keepsUnusedTurns: true, expectedCount: 13 },
  ])(
    'starts the next purchase with $expectedCount when keepsUnusedTurns is $keepsUnusedTurns',
    ({ keepsUnusedTurns, expectedCount }) => {
      const initialState = createState(
        {},
        { keepsUnusedTurns, purchases: [createPurchase(), createPurchase()] },
      );
      const state = applyMoves(
        initialState,
        INSPECT,
        { type: 'declineAll' },
        { type: 'nextPurchase' },
      );
      expect(state.remainingTurnCount).toBe(expectedCount);
    },
  );
});
