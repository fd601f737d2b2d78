import { describe, expect, test } from 'vitest';
import { settleMonth } from './accounts.ts';
import { getEventEffect } from './events.ts';
import { findNewlySettledGoal } from './goals.ts';
import { futureMeRules as rules } from './index.ts';
import { futureMeLevelSchema, type FutureMeEvent, type FutureMeLevel } from './level.ts';
import { projectGoals } from './projection.ts';
import { assessRule } from './rule-assessment.ts';
import type { FutureMeState } from './state.ts';

const PERIOD_PAY_CENTS = [10_000, 10_000, 10_000, 10_000];
const GOAL_TEXTS = { metText: 'Met.', missedText: 'Missed.' };
const LEVEL = futureMeLevelSchema.parse({
  number: 2,
  scoreRange: 40,
  payCentsByPeriod: [PERIOD_PAY_CENTS, PERIOD_PAY_CENTS, PERIOD_PAY_CENTS],
  goalOptions: [
    [
      {
        ...GOAL_TEXTS,
        title: 'Gig',
        icon: 'ticket',
        costCents: 8000,
        dueMonthIndex: 3,
        smileCount: 20,
      },
    ],
    [
      {
        ...GOAL_TEXTS,
        title: 'Camp',
        icon: 'tent',
        costCents: 8000,
        dueMonthIndex: 7,
        smileCount: 20,
      },
    ],
    [
      {
        ...GOAL_TEXTS,
        title: 'Bike',
        icon: 'bike',
        costCents: 32_000,
        dueMonthIndex: 11,
        smileCount: 40,
      },
    ],
  ],
  easyAprBasisPoints: 300,
  lockedAprBasisPoints: 600,
  leakThresholdCents: 10_000,
  eventMonthIndexes: [],
  events: [],
});
const REPAIR: FutureMeEvent = {
  id: 'wheel',
  kind: 'repair',
  title: 'Wheel',
  speaker: 'lin',
  text: 'Bent.',
  amountCents: 4000,
  smileCount: 8,
};

function playPeriod(
  state: FutureMeState,
  easyPercent: number,
  lockedPercent: number,
): FutureMeState {
  return rules.applyMove(state, { type: 'setRule', rule: { easyPercent, lockedPercent } });
}

function createState(overrides: Partial<FutureMeLevel> = {}): FutureMeState {
  return rules.createInitialState({ ...LEVEL, ...overrides }, 1);
}

function playYear(easyPercent: number, lockedPercent: number): FutureMeState {
  let state = createState();
  while (!rules.isFinished(state)) state = playPeriod(state, easyPercent, lockedPercent);
  return state;
}

describe('month end', () => {
  test('each savings account earns a twelfth of its annual rate', () => {
    const { balancesCents } = settleMonth(
      LEVEL,
      0,
      { pocket: 500, easy: 4000, locked: 20_000 },
      undefined,
    );
    expect(balancesCents).toEqual({ pocket: 0, easy: 4010, locked: 20_100 });
  });

  test('half of the easy balance above the threshold leaks', () => {
    const { leakedCents } = settleMonth(
      LEVEL,
      0,
      { pocket: 0, easy: 16_000, locked: 0 },
      undefined,
    );
    expect(leakedCents).toBe(3020);
  });

  test('the locked balance pays only for the goal in the last month', () => {
    expect(playYear(0, 40).goals.map((goal) => goal.status)).toEqual(['missed', 'missed', 'met']);
  });
});

describe('periods', () => {
  test('a rule runs for four months before it can be amended', () => {
    expect(playPeriod(createState(), 20, 20)).toMatchObject({
      phase: 'rule',
      monthIndex: 4,
      newSnapshotCount: 8,
    });
  });

  test('a pay change affects only the remaining months', () => {
    const planChanges = [
      { speaker: 'rosa' as const, text: 'Cut.', payChangeCents: -1000, costChangeCents: 0 },
    ];
    const { payCentsByMonth } = playPeriod(createState({ planChanges }), 20, 20);
    expect(payCentsByMonth.slice(3, 5)).toEqual([10_000, 9000]);
  });

  test('the projection equals the result of a year without events', () => {
    const projections = projectGoals(createState(), { easyPercent: 30, lockedPercent: 20 });
    expect(projections.at(-1)!.surplusCents).toBe(playYear(30, 20).balancesCents.easy);
  });
});

describe('findNewlySettledGoal', () => {
  test('returns the goal that fell due during the last move', () => {
    const state = playPeriod(playPeriod(createState(), 20, 20), 20, 20);
    expect(findNewlySettledGoal(state)).toMatchObject({ title: 'Camp', status: 'met' });
  });

  test('reports the shortfall of a missed goal', () => {
    const state = playPeriod(createState({ easyAprBasisPoints: 0 }), 10, 0);
    expect(findNewlySettledGoal(state)).toMatchObject({ status: 'missed', shortfallCents: 4000 });
  });

  test('ignores a goal that fell due during an earlier move', () => {
    const state = playPeriod(createState({ events: [REPAIR], eventMonthIndexes: [5] }), 20, 20);
    expect(findNewlySettledGoal(playPeriod(state, 20, 20))).toBeUndefined();
  });
});

describe('assessRule', () => {
  test.each([
    [10, 'underfunded'],
    [20, 'sufficient'],
    [30, 'excessive'],
  ])('rates a lockedPercent of %i as %s', (lockedPercent, expectedStatus) => {
    expect(assessRule(createState(), { easyPercent: 20, lockedPercent }).status).toBe(
      expectedStatus,
    );
  });

  test('rates a surplus below bufferCents as unbuffered', () => {
    const state = createState({ bufferCents: 5000 });
    expect(assessRule(state, { easyPercent: 20, lockedPercent: 20 }).status).toBe('unbuffered');
  });

  test('rates a goal that no rule funds as unreachable', () => {
    const state = { ...createState(), payCentsByMonth: Array(12).fill(0) };
    expect(assessRule(state, { easyPercent: 80, lockedPercent: 0 }).status).toBe('unreachable');
  });
});

describe('events', () => {
  const balancesCents = { pocket: 0, easy: 0, locked: 6000 };

  test('the observation hides future events', () => {
    expect(rules.getObservation(createState())).not.toHaveProperty('eventsByMonth');
  });

  test('a payment from the locked account incurs a fee', () => {
    const effect = getEventEffect(balancesCents, REPAIR, { type: 'transact', accountId: 'locked' });
    expect(effect.balancesCents.locked).toBe(1000);
  });

  test('sensible play skips a treat that only replaces a pocket smile', () => {
    const treat: FutureMeEvent = { ...REPAIR, kind: 'treat', smileCount: 1 };
    const state = playPeriod(createState({ events: [treat], eventMonthIndexes: [0] }), 0, 0);
    expect(rules.chooseSensibleMove(state)).toEqual({ type: 'skip' });
  });

  test('skipping a repair costs its smiles', () => {
    expect(getEventEffect(balancesCents, REPAIR, { type: 'skip' }).smileChange).toBe(-8);
  });

  test('only an account that covers the expense and its fee can pay', () => {
    const state = playPeriod(createState({ events: [REPAIR], eventMonthIndexes: [0] }), 40, 40);
    expect(rules.listLegalMoves(state)).toEqual([
      { type: 'transact', accountId: 'easy' },
      { type: 'skip' },
    ]);
  });
});

describe('outcome', () => {
  test('the sensible rule is the smallest one that funds every goal', () => {
    expect(rules.chooseSensibleMove(createState())).toEqual({
      type: 'setRule',
      rule: { easyPercent: 20, lockedPercent: 20 },
    });
  });

  test.each([
    ['nothing', 0, 0],
    ['the maximum', 20, 60],
  ])('saving %s does worse than saving enough', (_, easyPercent, lockedPercent) => {
    expect(rules.getOutcome(playYear(easyPercent, lockedPercent))).toBeLessThan(
      rules.getOutcome(playYear(20, 20)),
    );
  });

  test('meeting every goal earns the achievement', () => {
    expect(rules.listAchievementIds(playYear(20, 20))).toEqual(['future-me-all-goals']);
  });

  test('missing a goal because its money was locked reports the rate misconception', () => {
    expect(rules.listMisconceptionIds(playYear(0, 40))).toEqual(['highest-rate-is-best']);
  });
});
