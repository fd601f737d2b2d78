import { describe, expect, test } from 'vitest';
import { getItemById } from '../../collections/index.ts';
import { leakDetectiveRules as rules } from './index.ts';

function createSuspect(id: string, kind: string, amountCents: number) {
  return {
    id,
    kind,
    name: id,
    picture: { icon: 'food' },
    amountsCents: [amountCents, amountCents, amountCents],
    clue: { type: 'amount', text: 'Two at {amount} each', divisor: 2 },
    receiptTitle: 'Secret receipt',
    matchText: 'Secret finding',
    cancelText: kind === 'oneOff' ? undefined : 'Secret reply',
  };
}

/** One case with a $4 snack, an unused $10 trial and a $6 bus card that is in use. */
function createState(caseFields = {}) {
  const level = rules.levelSchema.parse({
    number: 1,
    scoreRange: 5000,
    cases: [
      {
        suspectCounts: { oneOff: 1, unused: 1, used: 1 },
        ambiguousClueCount: 0,
        spareBattery: 5,
        ...caseFields,
      },
    ],
    suspects: [
      createSuspect('snack', 'oneOff', 400),
      createSuspect('trial', 'unused', 1000),
      createSuspect('bus', 'used', 600),
    ],
    cashPurchases: [{ title: 'Ice', amountCents: 300 }],
  });
  return rules.createInitialState(level, 1);
}

function findChargeIndex(state, amountCents: number) {
  return state.charges.findIndex((charge) => charge.amountCents === amountCents);
}

function matchCharge(state, suspectId: string, amountCents: number) {
  return rules.applyMove(state, {
    type: 'match',
    suspectId,
    chargeIndex: findChargeIndex(state, amountCents),
  });
}

function waitUntil(state, isDone) {
  return isDone(state) ? state : waitUntil(rules.applyMove(state, { type: 'wait' }), isDone);
}

test('the observation holds no unrevealed receipt or finding', () => {
  expect(JSON.stringify(rules.getObservation(createState()))).not.toContain('Secret');
});

test('a clue shows the value from which the charge can be calculated', () => {
  expect(getItemById(createState().suspects, 'trial').clue.amountCents).toBe(500);
});

test('each battery unit loses a tenth of the leaking charges', () => {
  expect(rules.applyMove(createState(), { type: 'wait' })).toMatchObject({
    battery: 9,
    lostCents: 160,
  });
});

test('an empty battery ends the case', () => {
  const state = waitUntil(createState(), ({ battery }) => battery === 0);
  expect(state.phase).toBe('finished');
});

test('an empty battery reveals the receipts', () => {
  const state = waitUntil(createState(), ({ battery }) => battery === 0);
  expect(getItemById(state.suspects, 'snack').receipt.amountCents).toBe(400);
});

describe('matching', () => {
  test('a correct match explains the charge and earns a star', () => {
    expect(matchCharge(createState(), 'snack', 400)).toMatchObject({
      explainedCents: 400,
      starCount: 1,
      battery: 9,
    });
  });

  test('a wrong match costs two battery units', () => {
    expect(matchCharge(createState(), 'snack', 600)).toMatchObject({
      explainedCents: 0,
      battery: 8,
    });
  });

  test('a wrong match cannot be repeated', () => {
    const state = matchCharge(createState(), 'snack', 600);
    expect(rules.listLegalMoves(state)).not.toContainEqual({
      type: 'match',
      suspectId: 'snack',
      chargeIndex: findChargeIndex(state, 600),
    });
  });

  test('a match after a paid inspection earns no star', () => {
    const state = rules.applyMove(createState(), { type: 'inspect', suspectId: 'snack' });
    expect(matchCharge(state, 'snack', 400).starCount).toBe(0);
  });
});

test.each([
  ['cancel', 'trial', 1000, { isLeaking: false, stoppedCents: 1000, lostCents: 220 }],
  ['keep', 'trial', 1000, { isLeaking: true, stoppedCents: 0, lostCents: 320 }],
  ['keep', 'bus', 600, { isLeaking: false, stoppedCents: 0, lostCents: 260 }],
  ['cancel', 'bus', 600, { isLeaking: false, stoppedCents: 0, lostCents: 2060 }],
])(
  'the verdict %s on the %s charge of %i cents gives %o',
  (type, suspectId, amountCents, expected) => {
    const state = rules.applyMove(matchCharge(createState(), suspectId, amountCents), {
      type,
      suspectId,
    });
    const { isLeaking } = state.charges[findChargeIndex(state, amountCents)];
    expect({ ...state, isLeaking }).toMatchObject(expected);
  },
);

describe('cash purchases', () => {
  const pendingState = waitUntil(
    createState({ cashPurchaseCount: 1 }),
    (state) => state.pendingPurchase,
  );

  test('a note explains the purchase', () => {
    expect(rules.applyMove(pendingState, { type: 'note' }).explainedCents).toBe(300);
  });

  test('the inspection after a note costs neither battery nor the star', () => {
    const notedState = rules.applyMove(pendingState, { type: 'note' });
    const state = rules.applyMove(notedState, { type: 'inspect', suspectId: 'snack' });
    expect(state.battery).toBe(notedState.battery);
    expect(matchCharge(state, 'snack', 400).starCount).toBe(1);
  });

  test('a purchase expires after two battery units', () => {
    const state = waitUntil(pendingState, ({ pendingPurchase }) => !pendingPurchase);
    expect(state).toMatchObject({ battery: pendingState.battery - 2, forgottenPurchaseCount: 1 });
  });

  test('an expired purchase reports its misconception', () => {
    expect(rules.listMisconceptionIds(waitUntil(pendingState, rules.isFinished))).toEqual([
      'memory-is-enough',
    ]);
  });
});

describe('disputes', () => {
  const state = createState({ hasDuplicateCharge: true });
  const [firstDispute, secondDispute] = state.charges
    .filter((charge) => charge.amountCents === 400)
    .map(({ index }) => ({ type: 'dispute', chargeIndex: index }));

  test.each([firstDispute, secondDispute])('duplicate charge $chargeIndex is refunded', (move) => {
    expect(rules.applyMove(state, move).charges[move.chargeIndex].status).toBe('refunded');
  });

  test('the remaining line of a duplicate is genuine', () => {
    expect(rules.applyMove(rules.applyMove(state, firstDispute), secondDispute)).toMatchObject({
      explainedCents: 400,
      wrongGuessCount: 1,
    });
  });

  test('exactly one charge of a case with fraud is refunded and stopped', () => {
    const fraudState = createState({ hasFraudulentCharge: true });
    const results = fraudState.charges.map(({ index }) =>
      rules.applyMove(fraudState, { type: 'dispute', chargeIndex: index }),
    );
    expect(results.filter((result) => result.stoppedCents > 0)).toHaveLength(1);
  });
});
