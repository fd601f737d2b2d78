import { getItemAt } from '../../collections/index.ts';
import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { stormSeasonLevelSchema, type StormSeasonLevel } from './level.ts';
import { listLegalMoves } from './moves.ts';
import { getOutcome, listAchievementIds, listMisconceptionIds } from './outcome.ts';
import { applyMove, createInitialState } from './reducer.ts';
import type { StormSeasonMove, StormSeasonObservation, StormSeasonState } from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export { SCENARIO_COUNT } from './level.ts';
export type { AssetId, Job, Offer, WeatherId, Zone } from './level.ts';
export { getRenewedProtection, isJobAvailable, toggleInsurance } from './moves.ts';
export {
  countLoanFreeSeasons,
  getMeanGainCents,
  SIMULATED_SEASON_COUNT,
  simulateSeasons,
} from './outcome.ts';
export * from './scenarios.ts';
export * from './state.ts';

/** The duration of the weather animation that follows each `protect` move. */
export const WEATHER_ANIMATION_SEC = 2;

function describeTurn(observation: StormSeasonObservation): TurnDescription {
  const { level, weekIndex, assets, offers } = observation;
  switch (observation.phase) {
    case 'recovery':
      return { texts: offers.map((offer) => offer.title), decisions: ['simple'] };
    case 'work':
      return { texts: level.jobs.map((job) => job.title), decisions: ['planning'] };
    case 'protect':
      return {
        texts: [getItemAt(level.weeks, weekIndex).text, ...assets.map((asset) => asset.title)],
        decisions: ['planning'],
        simulationSec: WEATHER_ANIMATION_SEC,
      };
    case 'finished':
      return { texts: [], decisions: [] };
  }
}

export const stormSeasonRules: GameRules<
  StormSeasonLevel,
  StormSeasonState,
  StormSeasonObservation,
  StormSeasonMove
> = {
  levelSchema: stormSeasonLevelSchema,
  createInitialState,
  listLegalMoves,
  applyMove,
  isFinished: (state) => state.phase === 'finished',
  getObservation: ({ dealtWeeks, ...observation }) => observation,
  getOutcome,
  listMisconceptionIds,
  listAchievementIds,
  chooseSensibleMove,
  chooseIdleMove,
  chooseBadHabitMove,
  describeTurn,
};
