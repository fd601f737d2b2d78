import { describe, expect, test } from 'vitest';
import { createRange } from '../../collections/index.ts';
import {
  countLoanFreeSeasons,
  getPremiumCents,
  stormSeasonRules as rules,
  type StormSeasonMove,
  type StormSeasonState,
} from './index.ts';

const UNPROTECTED: StormSeasonMove = {
  type: 'protect',
  insuredAssetIds: [],
  reinforcedAssetId: null,
};
const INSURED: StormSeasonMove = { ...UNPROTECTED, insuredAssetIds: ['bike'] };
const REINFORCED: StormSeasonMove = { ...UNPROTECTED, reinforcedAssetId: 'bike' };
const SUN_INDEX = 0;
const FLOOD_INDEX = 19;
const BIKE = { id: 'bike', title: 'Bike', zone: 'quay', valueCents: 20_000 };
const STEADY_JOB = {
  title: 'Steady',
  speaker: 'lin',
  payCents: { sun: 2500, rain: 2500, storm: 2500 },
};
const SUNNY_JOB = { title: 'Sunny', speaker: 'nia', payCents: { sun: 3000, rain: 0, storm: 0 } };
const WEEK = { speaker: 'lin', text: 'Text', forecasts: [{ sun: 18, flood: 2 }] };

/** One week with $50 of pay, an empty fund and a 2 in 20 chance of losing a $200 bike. */
function createLevel(fields = {}) {
  return rules.levelSchema.parse({
    number: 1,
    scoreRange: 10_000,
    initialFundCents: 0,
    reinforcementCents: 1500,
    shiftCount: 2,
    assets: [BIKE],
    jobs: [STEADY_JOB],
    weeks: [WEEK],
    ...fields,
  });
}

function createState(drawnIndex: number, levelFields = {}) {
  const state = rules.createInitialState(createLevel(levelFields), 1);
  return { ...state, dealtWeeks: state.dealtWeeks.map((week) => ({ ...week, drawnIndex })) };
}

function playMoves(initialState: StormSeasonState, moves: StormSeasonMove[]) {
  return moves.reduce((state, move) => {
    expect(rules.listLegalMoves(state)).toContainEqual(move);
    return rules.applyMove(state, move);
  }, initialState);
}

function getOutcomeAfter(state: StormSeasonState, moves: StormSeasonMove[]) {
  return rules.getOutcome(playMoves(state, moves));
}

describe('a flood', () => {
  test('causes a loan with a 50% fee for the damage that the fund cannot pay', () => {
    expect(playMoves(createState(FLOOD_INDEX), [UNPROTECTED])).toMatchObject({
      fundCents: 0,
      debtCents: 22_500,
    });
  });

  test('costs an insured player only the $28 premium', () => {
    expect(playMoves(createState(FLOOD_INDEX), [INSURED])).toMatchObject({
      fundCents: 2200,
      debtCents: 0,
    });
  });

  test('does half the damage to a reinforced asset', () => {
    const { reports } = playMoves(createState(FLOOD_INDEX), [REINFORCED]);
    expect(reports[0]!.scenarios[FLOOD_INDEX]!.repairCents).toBe(10_000);
  });

  test('is drawn as often as the forecast says', () => {
    const level = createLevel({ weeks: [WEEK, WEEK, WEEK] });
    const floodSeeds = createRange(2000).filter(
      (seed) => rules.applyMove(rules.createInitialState(level, seed), UNPROTECTED).debtCents > 0,
    );
    expect(Math.abs(floodSeeds.length - 200)).toBeLessThan(40);
  });

  test('denies the achievement only to a player who had to borrow', () => {
    const state = createState(FLOOD_INDEX);
    expect(rules.listAchievementIds(playMoves(state, [UNPROTECTED]))).toEqual([]);
    expect(rules.listAchievementIds(playMoves(state, [INSURED]))).toEqual(['storm-season-no-loan']);
  });
});

test('lowers the premium of a reinforced asset', () => {
  const { assets, forecast } = playMoves(createState(SUN_INDEX), [REINFORCED]);
  expect(getPremiumCents(assets[0]!, forecast)).toBe(1600);
});

test('needs a loan in some simulated seasons after a lucky unprotected week', () => {
  const state = createState(SUN_INDEX);
  expect(countLoanFreeSeasons(playMoves(state, [UNPROTECTED]))).toBeLessThan(100);
  expect(countLoanFreeSeasons(playMoves(state, [INSURED]))).toBe(100);
});

describe('the outcome', () => {
  test("does not depend on the week's drawn weather", () => {
    expect(getOutcomeAfter(createState(SUN_INDEX), [UNPROTECTED])).toBe(
      getOutcomeAfter(createState(FLOOD_INDEX), [UNPROTECTED]),
    );
  });

  test('rises when an unaffordable loss is insured', () => {
    const state = createState(SUN_INDEX);
    expect(getOutcomeAfter(state, [INSURED])).toBeGreaterThan(
      getOutcomeAfter(state, [UNPROTECTED]),
    );
  });

  test('falls when an affordable loss is insured', () => {
    const state = createState(SUN_INDEX, { initialFundCents: 20_000 });
    expect(getOutcomeAfter(state, [INSURED])).toBeLessThan(getOutcomeAfter(state, [UNPROTECTED]));
  });

  test('is higher for shifts that always pay the bills than for the highest mean pay', () => {
    const state = createState(SUN_INDEX, {
      initialFundCents: 30_000,
      jobs: [SUNNY_JOB, STEADY_JOB],
      weeks: [{ ...WEEK, billsCents: 2000 }],
    });
    expect(
      getOutcomeAfter(state, [{ type: 'work', shiftCounts: [1, 1] }, UNPROTECTED]),
    ).toBeGreaterThan(getOutcomeAfter(state, [{ type: 'work', shiftCounts: [2, 0] }, UNPROTECTED]));
  });
});

describe('recovery', () => {
  const offer = { speaker: 'samira', title: 'Offer', amountCents: 8000 };
  const initialState = createState(SUN_INDEX, {
    initialFundCents: 3000,
    assets: [{ ...BIKE, rebuildCents: 3000 }],
    jobs: [{ ...SUNNY_JOB, requiredAssetId: 'bike' }, STEADY_JOB],
    offers: [
      { ...offer, id: 'grant', weeklyDecreaseCents: 2000 },
      { ...offer, id: 'loan', isLoan: true },
    ],
    weeks: [WEEK, WEEK],
  });

  test('assigns no shift to a job whose asset is broken', () => {
    expect(playMoves(initialState, [{ type: 'skipRecovery' }]).shiftCounts).toEqual([0, 2]);
  });

  test('opens a job when its asset is rebuilt', () => {
    const state = playMoves(initialState, [{ type: 'rebuild', assetId: 'bike' }]);
    expect(rules.listLegalMoves(state)).toContainEqual({ type: 'work', shiftCounts: [2, 0] });
  });

  test('decreases an unclaimed grant each week', () => {
    const { offers } = playMoves(initialState, [{ type: 'skipRecovery' }, UNPROTECTED]);
    expect(offers[0]).toMatchObject({ id: 'grant', amountCents: 6000 });
  });

  test('adds an accepted loan and its fee to the debt', () => {
    expect(playMoves(initialState, [{ type: 'acceptOffer', offerId: 'loan' }]).debtCents).toBe(
      12_000,
    );
  });
});

test('rejects a forecast whose counts do not add up to 20', () => {
  expect(() => createLevel({ weeks: [{ ...WEEK, forecasts: [{ sun: 19 }] }] })).toThrow(
    'must add up to 20',
  );
});
