import { describe, expect, test } from 'vitest';
import {
  applyMoves,
  createDebt,
  createState,
  scheduleEvent,
} from '../../../test/debt-hydra-fixtures.ts';
import { createRange, getItemById } from '../../collections/index.ts';
import { createRandom } from '../../random/index.ts';
import {
  debtHydraRules as rules,
  getTotalBalanceCents,
  sumCharges,
  type HydraMove,
  type HydraState,
} from './index.ts';

const PAY_CARD: HydraMove = { type: 'pay', debtId: 'card' };
const PAY_MINIMUMS: HydraMove = { type: 'payMinimums' };
const DEFER_CARD: HydraMove = { type: 'defer', debtId: 'card' };
const END_MONTH: HydraMove = { type: 'endMonth' };
const BILL = { bill: { title: 'Bill', costCents: 20_000 } };

function getCard(state: HydraState) {
  return getItemById(state.debts, 'card');
}

describe('payments', () => {
  test('pays one increment', () => {
    expect(getCard(applyMoves(createState(), PAY_CARD))).toMatchObject({
      balanceCents: 40_000,
      dueCents: 0,
    });
  });

  test('never pays more than the balance', () => {
    const state = createState({
      debts: [createDebt('card', 750, 0), createDebt('phone', 5000, 0)],
    });
    expect(applyMoves(state, PAY_CARD).cashCents).toBe(9250);
  });

  test('pays all cash to the last debt', () => {
    const state = createState({ debts: [createDebt('card', 42_000, 0)] });
    expect(applyMoves(state, PAY_CARD).cashCents).toBe(0);
  });

  test('pays one increment to the last debt when a bill is announced', () => {
    const state = createState({
      debts: [createDebt('card', 42_000, 0)],
      ...scheduleEvent(2, BILL),
    });
    expect(applyMoves(state, PAY_CARD).cashCents).toBe(8000);
  });

  test('rejects payMinimums when cash cannot cover them', () => {
    expect(rules.listLegalMoves(createState({ monthlyIncomeCents: 3999 }))).not.toContainEqual(
      PAY_MINIMUMS,
    );
  });

  test('finishes the game at a zero balance', () => {
    const state = createState({ debts: [createDebt('card', 2000, 0)] });
    expect(rules.isFinished(applyMoves(state, PAY_MINIMUMS))).toBe(true);
  });
});

describe('month end', () => {
  test('charges interest on the balance after payments', () => {
    expect(getCard(applyMoves(createState(), PAY_MINIMUMS, END_MONTH)).balanceCents).toBe(41_200);
  });

  test('adds a late fee for a missed minimum', () => {
    expect(getCard(applyMoves(createState(), END_MONTH)).balanceCents).toBe(42_000 + 1260 + 500);
  });

  test('charges a deadline fee once', () => {
    const deadline = { monthNumber: 1, feeCents: 2500 };
    const initialState = createState({ debts: [createDebt('card', 10_000, 0, { deadline })] });
    const state = applyMoves(initialState, PAY_MINIMUMS, END_MONTH, PAY_MINIMUMS, END_MONTH);
    expect(sumCharges(state.charges).feeCents).toBe(2500);
  });

  test('opens a quick loan for the uncovered part of a bill, plus its fee', () => {
    const state = applyMoves(createState(scheduleEvent(2, BILL)), PAY_MINIMUMS, END_MONTH);
    expect(getItemById(state.debts, 'quick-loan').balanceCents).toBe(4000 + 1500);
  });

  test('applies a rate change', () => {
    const state = createState(
      scheduleEvent(2, { rateChange: { debtId: 'card', aprBasisPoints: 4800 } }),
    );
    expect(getCard(applyMoves(state, END_MONTH)).aprBasisPoints).toBe(4800);
  });
});

describe('deferrals', () => {
  test('charges interest but no late fee', () => {
    const state = applyMoves(createState({ deferralCount: 1 }), DEFER_CARD, END_MONTH);
    expect(getCard(state).balanceCents).toBe(42_000 + 1260);
  });

  test('stops at deferralCount', () => {
    const state = applyMoves(createState({ deferralCount: 1 }), DEFER_CARD, END_MONTH);
    expect(rules.listLegalMoves(state)).not.toContainEqual(DEFER_CARD);
  });

  test('excludes the quick loan', () => {
    const state = createState({
      deferralCount: 1,
      debts: [createDebt('quick-loan', 5000, 24_000)],
    });
    expect(rules.listLegalMoves(state)).not.toContainEqual({ type: 'defer', debtId: 'quick-loan' });
  });
});

describe('refinancing', () => {
  test('moves the largest balance to the new terms and adds the fee', () => {
    const state = createState(
      scheduleEvent(1, { refinance: { aprBasisPoints: 1200, feeCents: 1000, minimumCents: 4000 } }),
    );
    expect(getCard(applyMoves(state, { type: 'acceptRefinance' }))).toMatchObject({
      balanceCents: 43_000,
      aprBasisPoints: 1200,
      dueCents: 4000,
    });
  });
});

describe('accounting', () => {
  test('balances cash, debts and charges after random play on 100 seeds', () => {
    for (const seed of createRange(100)) {
      const random = createRandom(seed);
      let state = createState({ deferralCount: 2, ...scheduleEvent(3, BILL) });
      while (!rules.isFinished(state))
        state = rules.applyMove(state, random.pickItem(rules.listLegalMoves(state)));
      const expectedCents =
        4 * 10_000 - 64_000 - BILL.bill.costCents - sumCharges(state.charges).totalCents;
      expect(state.cashCents - getTotalBalanceCents(state)).toBe(expectedCents);
    }
  });
});
