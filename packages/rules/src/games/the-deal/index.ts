import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { isFinanced } from './costs.ts';
import { dealLevelSchema, type DealLevel } from './level.ts';
import { getOutcome, listAchievementIds, listMisconceptionIds } from './outcome.ts';
import { applyMove, createInitialState, getObservation, listLegalMoves } from './reducer.ts';
import type { DealMove, DealObservation, DealState } from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export * from './costs.ts';
export type { ItemId, Purchase, SellerId } from './level.ts';
export { findRivalQuote, isOfferOpen, listRequests } from './negotiation.ts';
export { getSavedCents, wasFallbackCheapest } from './outcome.ts';
export type * from './state.ts';

function describeTurn({ phase, purchase, offers, lastResponse }: DealObservation): TurnDescription {
  if (phase === 'checkout' && isFinanced(purchase)) return { texts: [], decisions: ['planning'] };
  if (phase !== 'negotiation') return { texts: [], decisions: [] };
  // After the last inspection the player weighs every total, fee and margin at once.
  const wasInspection = lastResponse?.type === 'feeFound' || lastResponse?.type === 'noFeeFound';
  const isComparison =
    wasInspection && offers.length > 1 && offers.every((offer) => offer.isInspected);
  return {
    texts: [
      purchase.title,
      purchase.text,
      purchase.fallback.title,
      ...offers.map((offer) => offer.pitch),
    ],
    decisions: [isComparison ? 'planning' : 'simple'],
  };
}

export const theDealRules: GameRules<DealLevel, DealState, DealObservation, DealMove> = {
  levelSchema: dealLevelSchema,
  createInitialState,
  listLegalMoves,
  applyMove,
  isFinished: (state) => state.phase === 'finished',
  getObservation,
  getOutcome,
  listMisconceptionIds,
  listAchievementIds,
  chooseSensibleMove,
  chooseIdleMove,
  chooseBadHabitMove,
  describeTurn,
};
