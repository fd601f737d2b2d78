import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { marketStallLevelSchema, type MarketStallLevel } from './level.ts';
import { getOutcome, listAchievementIds, listMisconceptionIds } from './outcome.ts';
import { applyMove, createInitialState, listLegalMoves } from './reducer.ts';
import type { MarketStallMove, MarketStallObservation, MarketStallState } from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export * from './bills.ts';
export * from './forecast.ts';
export { FORECAST_DAY_COUNT, type WeatherId } from './level.ts';
export * from './orders.ts';
export { countLateBills, countSpoiledStock, getFinalWorthCents } from './outcome.ts';
export { listAffordableShares, listErrandMoves } from './reducer.ts';
export * from './state.ts';
export * from './trading.ts';

/** The duration of the board's animation of one day's sales. */
export const SALES_DURATION_MS = 3000;

function describeTurn(observation: MarketStallObservation): TurnDescription {
  const { isFinished, isStartOfDay, dayIndex, pendingOrder, hasRunErrand } = observation;
  const followsSales = isFinished || (isStartOfDay && dayIndex > 0);
  const simulationSec = followsSales ? SALES_DURATION_MS / 1000 : 0;
  if (isFinished) return { texts: [], decisions: [], simulationSec };
  if (pendingOrder) return { texts: [pendingOrder.text], decisions: ['simple'], simulationSec };
  // A day with an errand has two turns, but only one planning decision.
  return { texts: [], decisions: [hasRunErrand ? 'simple' : 'planning'], simulationSec };
}

export const marketStallRules: GameRules<
  MarketStallLevel,
  MarketStallState,
  MarketStallObservation,
  MarketStallMove
> = {
  levelSchema: marketStallLevelSchema,
  createInitialState,
  listLegalMoves,
  applyMove,
  isFinished: (state) => state.isFinished,
  getObservation: ({ dealtDays, ...observation }) => observation,
  getOutcome,
  listMisconceptionIds,
  listAchievementIds,
  chooseSensibleMove,
  chooseIdleMove,
  chooseBadHabitMove,
  describeTurn,
};
