import { describe, expect, test } from 'vitest';
import {
  applyMoves,
  createDebt,
  createState,
  scheduleEvent,
} from '../../../test/debt-hydra-fixtures.ts';
import { playSensibly } from '../game-scoring.ts';
import { debtHydraRules as rules, type HydraMove } from './index.ts';

const PAY_MINIMUMS: HydraMove = { type: 'payMinimums' };
const PAY_PHONE: HydraMove = { type: 'pay', debtId: 'phone' };
const END_MONTH: HydraMove = { type: 'endMonth' };

describe('sensible strategy', () => {
  test('pays the minimums first', () => {
    expect(rules.chooseSensibleMove(createState())).toEqual(PAY_MINIMUMS);
  });

  test('pays extra on the highest rate', () => {
    expect(rules.chooseSensibleMove(applyMoves(createState(), PAY_MINIMUMS))).toEqual({
      type: 'pay',
      debtId: 'card',
    });
  });

  test('prefers a near deadline to the highest rate', () => {
    const deadline = { monthNumber: 2, feeCents: 2500 };
    const state = createState({
      debts: [createDebt('card', 42_000, 3600), createDebt('phone', 8000, 0, { deadline })],
    });
    expect(rules.chooseSensibleMove(applyMoves(state, PAY_MINIMUMS))).toEqual(PAY_PHONE);
  });

  test('reserves exactly enough for an announced bill and the minimums', () => {
    const state = createState(scheduleEvent(2, { bill: { title: 'Bill', costCents: 10_000 } }));
    expect(playSensibly(rules, state).find(({ monthNumber }) => monthNumber === 2)!.cashCents).toBe(
      4000,
    );
  });

  test('defers a minimum when cash is short', () => {
    expect(
      rules.chooseSensibleMove(createState({ monthlyIncomeCents: 2000, deferralCount: 1 })).type,
    ).toBe('defer');
  });

  test.each([
    { feeCents: 1000, expectedType: 'acceptRefinance' },
    { feeCents: 6000, expectedType: 'declineRefinance' },
  ])(
    'plays $expectedType for a lower rate with a fee of $feeCents cents',
    ({ feeCents, expectedType }) => {
      const state = createState(
        scheduleEvent(1, { refinance: { aprBasisPoints: 1200, feeCents, minimumCents: 2000 } }),
      );
      expect(rules.chooseSensibleMove(state).type).toBe(expectedType);
    },
  );
});

describe('misconceptions', () => {
  test.each([
    { monthMoves: [END_MONTH], expectedId: 'ignoring-debt-helps' },
    { monthMoves: [PAY_MINIMUMS, END_MONTH], expectedId: 'minimum-is-enough' },
    {
      monthMoves: [PAY_MINIMUMS, PAY_PHONE, PAY_PHONE, PAY_PHONE, END_MONTH],
      expectedId: 'all-debts-are-equal',
    },
  ])('reports $expectedId after two months of it', ({ monthMoves, expectedId }) => {
    expect(
      rules.listMisconceptionIds(applyMoves(createState(), ...monthMoves, ...monthMoves)),
    ).toEqual([expectedId]);
  });

  test('reports nothing for a single missed month', () => {
    expect(rules.listMisconceptionIds(applyMoves(createState(), END_MONTH))).toEqual([]);
  });
});

describe('achievement', () => {
  const initialState = createState({ debts: [createDebt('phone', 4000, 0)] });

  test('rewards a zero balance', () => {
    expect(rules.listAchievementIds(applyMoves(initialState, PAY_PHONE))).toEqual([
      'debt-hydra-debt-free',
    ]);
  });

  test('is withheld after a late fee', () => {
    expect(rules.listAchievementIds(applyMoves(initialState, END_MONTH, PAY_PHONE))).toEqual([]);
  });
});
