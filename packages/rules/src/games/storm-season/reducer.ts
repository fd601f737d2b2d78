import { createRange, getItemAt, getItemById } from '../../collections/index.ts';
import { createRandom } from '../../random/index.ts';
import { SCENARIO_COUNT, WEATHER_IDS, type AssetId, type StormSeasonLevel } from './level.ts';
import { listShiftDistributions } from './moves.ts';
import {
  applyReinforcement,
  getLoanFeeCents,
  getProtectionCents,
  getShortfallCents,
  listScenarios,
} from './scenarios.ts';
import type { DealtWeek, Protection, StormSeasonMove, StormSeasonState } from './state.ts';

/** Stratified sampling: each draw is uniform, and every season has both calm and stormy weeks. */
function dealWeeks({ weeks }: StormSeasonLevel, seed: number): DealtWeek[] {
  const random = createRandom(seed);
  const strata = random.shuffleItems(createRange(weeks.length));
  return weeks.map((week, weekIndex) => {
    const counts = random.pickItem(week.forecasts);
    const sample =
      getItemAt(strata, weekIndex) * SCENARIO_COUNT + random.nextInteger(0, SCENARIO_COUNT - 1);
    return {
      forecast: WEATHER_IDS.flatMap((id) => createRange(counts[id] ?? 0).map(() => id)),
      drawnIndex: Math.floor(sample / weeks.length),
    };
  });
}

function startWorkPhase(state: StormSeasonState): StormSeasonState {
  const distributions = listShiftDistributions(state);
  if (distributions.length > 1) return { ...state, phase: 'work' };
  return { ...state, phase: 'protect', shiftCounts: getItemAt(distributions, 0) };
}

function startWeek(state: StormSeasonState, weekIndex: number): StormSeasonState {
  const newAssets = state.level.assets
    .filter((asset) => asset.firstWeekIndex === weekIndex)
    .map((asset) => ({ ...asset, isReinforced: false, isBroken: asset.rebuildCents > 0 }));
  const nextState: StormSeasonState = {
    ...state,
    phase: 'recovery',
    weekIndex,
    assets: [...state.assets, ...newAssets],
    shiftCounts: state.level.jobs.map(() => 0),
    forecast: getItemAt(state.dealtWeeks, weekIndex).forecast,
  };
  const isRecovering =
    nextState.assets.some((asset) => asset.isBroken) ||
    nextState.offers.some((offer) => !offer.isLoan);
  return isRecovering ? nextState : startWorkPhase(nextState);
}

function rebuildAsset(state: StormSeasonState, assetId: AssetId): StormSeasonState {
  return {
    ...state,
    fundCents: state.fundCents - getItemById(state.assets, assetId).rebuildCents,
    assets: state.assets.map((asset) =>
      asset.id === assetId ? { ...asset, isBroken: false } : asset,
    ),
  };
}

function acceptOffer(state: StormSeasonState, offerId: string): StormSeasonState {
  const offer = getItemById(state.offers, offerId);
  const borrowedCents = offer.isLoan ? offer.amountCents : 0;
  return {
    ...state,
    fundCents: state.fundCents + offer.amountCents,
    debtCents: state.debtCents + borrowedCents + getLoanFeeCents(borrowedCents),
    offers: state.offers.filter(({ id }) => id !== offerId),
    acceptedOffers: [...state.acceptedOffers, offer],
  };
}

function resolveWeek(state: StormSeasonState, protection: Protection): StormSeasonState {
  const { drawnIndex } = getItemAt(state.dealtWeeks, state.weekIndex);
  const scenarios = listScenarios(state, protection);
  const scenario = getItemAt(scenarios, drawnIndex);
  const borrowedCents = getShortfallCents(scenario);
  const assets = applyReinforcement(state.assets, protection);
  const report = {
    protection,
    protectionCents: getProtectionCents(state, protection),
    assets,
    openingFundCents: state.fundCents,
    scenarios,
    drawnIndex,
  };
  const nextState: StormSeasonState = {
    ...state,
    hasNewReport: true,
    fundCents: scenario.balanceCents + borrowedCents,
    debtCents: state.debtCents + borrowedCents + getLoanFeeCents(borrowedCents),
    assets,
    offers: state.offers
      .map((offer) => ({ ...offer, amountCents: offer.amountCents - offer.weeklyDecreaseCents }))
      .filter((offer) => offer.amountCents > 0),
    reports: [...state.reports, report],
  };
  const isLastWeek = state.weekIndex === state.dealtWeeks.length - 1;
  return isLastWeek
    ? { ...nextState, phase: 'finished' }
    : startWeek(nextState, state.weekIndex + 1);
}

export function createInitialState(level: StormSeasonLevel, seed: number): StormSeasonState {
  const emptyState: StormSeasonState = {
    level,
    dealtWeeks: dealWeeks(level, seed),
    phase: 'recovery',
    weekIndex: 0,
    hasNewReport: false,
    fundCents: level.initialFundCents,
    debtCents: 0,
    assets: [],
    offers: level.offers,
    acceptedOffers: [],
    shiftCounts: [],
    forecast: [],
    reports: [],
  };
  return startWeek(emptyState, 0);
}

export function applyMove(
  previousState: StormSeasonState,
  move: StormSeasonMove,
): StormSeasonState {
  const state = { ...previousState, hasNewReport: false };
  switch (move.type) {
    case 'skipRecovery':
      return startWorkPhase(state);
    case 'rebuild':
      return startWorkPhase(rebuildAsset(state, move.assetId));
    case 'acceptOffer':
      return startWorkPhase(acceptOffer(state, move.offerId));
    case 'work':
      return { ...state, phase: 'protect', shiftCounts: move.shiftCounts };
    case 'protect':
      return resolveWeek(state, move);
  }
}
