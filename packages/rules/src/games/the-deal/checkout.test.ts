import { describe, expect, test } from 'vitest';
import {
  applyMoves,
  createFee,
  createLevel,
  createPurchase,
  createState,
} from '../../../test/the-deal-fixtures.ts';
import { createRange } from '../../collections/index.ts';
import { playSensibly } from '../game-scoring.ts';
import { theDealRules as rules, type DealMove, type LenderId } from './index.ts';

const ACCEPT: DealMove = { type: 'accept', sellerId: 'vic' };
const INSPECT: DealMove = { type: 'inspect', sellerId: 'vic' };
const CANCEL: DealMove = { type: 'cancelCheckout' };
const PAY: DealMove = { type: 'payCash' };

/** Finances $300 at 12% under a limit of $30 a month. */
function signPlan(months: number, lenderId: LenderId = 'seller') {
  const purchase = createPurchase({
    monthlyLimitCents: 3000,
    fallback: { title: 'Fallback', costCents: 50_000 },
  });
  const state = createState(
    { priceCents: 30_000, aprBasisPoints: 1200 },
    { purchases: [purchase, purchase], creditUnionAprBasisPoints: 600 },
  );
  return applyMoves(state, ACCEPT, { type: 'sign', lenderId, months });
}

describe('cash checkout', () => {
  test('charges a fee that was never inspected', () => {
    const state = applyMoves(createState({ hiddenFee: createFee(true) }), ACCEPT, PAY);
    expect(state.receipts[0]!.totalCents).toBe(33_000);
  });

  test('charges one turn for cancelling', () => {
    expect(applyMoves(createState(), ACCEPT, CANCEL).remainingTurnCount).toBe(6);
  });

  test('allows one cancellation per offer', () => {
    expect(rules.listLegalMoves(applyMoves(createState(), ACCEPT, CANCEL, ACCEPT))).toEqual([PAY]);
  });
});

describe('financing', () => {
  test('totals the level payments', () => {
    expect(signPlan(12).receipts[0]!.plan).toMatchObject({
      paymentCents: 2665,
      interestCents: 1980,
      totalCents: 31_980,
    });
  });

  test('adds a late fee to each payment above the limit', () => {
    expect(signPlan(6).receipts[0]!.plan!.lateFeesCents).toBe(6000);
  });

  test('applies the credit union rate', () => {
    expect(signPlan(12, 'credit-union').receipts[0]!.plan!.paymentCents).toBe(2582);
  });

  test('offers the credit union loan once', () => {
    const state = applyMoves(signPlan(12, 'credit-union'), { type: 'nextPurchase' }, ACCEPT);
    expect(rules.listLegalMoves(state)).not.toContainEqual(
      expect.objectContaining({ lenderId: 'credit-union' }),
    );
  });
});

describe('misconceptions', () => {
  test.each([
    { months: 6, expectedIds: ['approved-means-affordable'] },
    { months: 12, expectedIds: [] },
    { months: 36, expectedIds: ['low-payment-is-cheap'] },
  ])('reports $expectedIds for a term of $months months', ({ months, expectedIds }) => {
    expect(rules.listMisconceptionIds(signPlan(months))).toEqual(expectedIds);
  });

  test('reports paying the opening price to a seller with a large margin', () => {
    expect(rules.listMisconceptionIds(applyMoves(createState(), ACCEPT, PAY))).toEqual([
      'price-is-final',
    ]);
  });
});

describe('achievements', () => {
  test('rewards a waived fee', () => {
    const state = applyMoves(
      createState({ hiddenFee: createFee(true) }),
      INSPECT,
      { type: 'disputeFee', sellerId: 'vic' },
      ACCEPT,
      PAY,
    );
    expect(rules.listAchievementIds(state)).toEqual(['the-deal-fee-dropped']);
  });

  test('does not reward declining an offer that beats the fallback', () => {
    expect(
      rules.listAchievementIds(applyMoves(createState(), INSPECT, { type: 'declineAll' })),
    ).toEqual([]);
  });

  test('rewards sensible play of an overpriced purchase on each of 100 seeds', () => {
    const level = createLevel({ purchases: [createPurchase({ canBeOverpriced: true })] });
    for (const seed of createRange(100)) {
      const finalState = playSensibly(rules, rules.createInitialState(level, seed)).at(-1)!;
      expect(rules.listAchievementIds(finalState)).toContain('the-deal-walked-away');
    }
  });
});

describe('sensible strategy', () => {
  test('is never refused, so its result does not depend on a guess', () => {
    for (const seed of createRange(100)) {
      const finalState = playSensibly(rules, rules.createInitialState(createLevel(), seed)).at(-1)!;
      expect(finalState.offers.map((offer) => offer.refusalCount)).toEqual([0, 0]);
    }
  });
});
