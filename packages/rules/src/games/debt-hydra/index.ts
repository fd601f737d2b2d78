import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { hydraLevelSchema, type HydraLevel } from './level.ts';
import { getOutcome, listAchievementIds, listMisconceptionIds } from './outcome.ts';
import { applyMove, createInitialState, listLegalMoves } from './reducer.ts';
import type { HydraMove, HydraObservation, HydraState } from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export * from './debts.ts';
export type { DebtId, MonthEvent, RefinanceTerms } from './level.ts';
export { listMonthEndCharges, sumCharges } from './months.ts';
export type * from './state.ts';

/** All of a month's payments count as one planning decision, however many presses they take. */
function describeTurn({
  phase,
  event,
  nextBill,
  monthMoveCount,
}: HydraObservation): TurnDescription {
  if (phase === 'finished' || monthMoveCount > 0) return { texts: [], decisions: [] };
  const hasReserveDecision = phase === 'payment' && nextBill !== undefined;
  return {
    texts: [event.text],
    decisions: hasReserveDecision ? ['planning', 'simple'] : ['planning'],
  };
}

export const debtHydraRules: GameRules<HydraLevel, HydraState, HydraObservation, HydraMove> = {
  levelSchema: hydraLevelSchema,
  createInitialState,
  listLegalMoves,
  applyMove,
  isFinished: (state) => state.phase === 'finished',
  getObservation: ({ events, misconceptionEvidence, ...observation }) => observation,
  getOutcome,
  listMisconceptionIds,
  listAchievementIds,
  chooseSensibleMove,
  chooseIdleMove,
  chooseBadHabitMove,
  describeTurn,
};
