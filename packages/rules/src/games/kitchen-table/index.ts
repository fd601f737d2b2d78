import { getItemAt } from '../../collections/index.ts';
import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { kitchenTableLevelSchema, RELATIVE_IDS, type KitchenTableLevel } from './level.ts';
import { getPendingRequest, listLegalMoves } from './moves.ts';
import { getOutcome, listAchievementIds, listMisconceptionIds } from './outcome.ts';
import { applyMove } from './reducer.ts';
import { createInitialState } from './rounds.ts';
import {
  getObservation,
  type KitchenTableMove,
  type KitchenTableObservation,
  type KitchenTableState,
} from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export { MAX_TRUST, RELATIVE_IDS, type Feeling, type RelativeId } from './level.ts';
export * from './moves.ts';
export { getGoalShortfallCents, getUnpaidCents } from './outcome.ts';
export { LATE_FEE_CENTS } from './rounds.ts';
export * from './state.ts';
export { RESERVED_TURN_COUNT } from './strategies.ts';

function describeTalkTurn(observation: KitchenTableObservation): TurnDescription {
  const { level, roundIndex, cues, ideas, lastRevealedWorry } = observation;
  const texts = [
    getItemAt(level.rounds, roundIndex).text,
    ...RELATIVE_IDS.flatMap((relativeId) => cues[relativeId]?.cueText ?? []),
    ...ideas.map((idea) => idea.title),
    ...(lastRevealedWorry ? [lastRevealedWorry.text] : []),
  ];
  const hasChoice = listLegalMoves(observation).length > 1;
  return { texts, decisions: hasChoice ? ['simple'] : [] };
}

function describeTurn(observation: KitchenTableObservation): TurnDescription {
  switch (observation.phase) {
    case 'talk':
      return describeTalkTurn(observation);
    case 'request':
      return { texts: [getPendingRequest(observation).text], decisions: ['simple'] };
    case 'commitment':
      return { texts: [getItemAt(observation.commitments, 0).dueText], decisions: ['simple'] };
    case 'finished':
      return { texts: [], decisions: [] };
  }
}

export const kitchenTableRules: GameRules<
  KitchenTableLevel,
  KitchenTableState,
  KitchenTableObservation,
  KitchenTableMove
> = {
  levelSchema: kitchenTableLevelSchema,
  createInitialState,
  listLegalMoves: (state) => listLegalMoves(getObservation(state)),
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
