import { getItemAt } from '../../collections/index.ts';
import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { kitchenTableLevelSchema, type KitchenTableLevel, type Worry } from './level.ts';
import { getCurrentRound, getPendingRequest, listLegalMoves } from './moves.ts';
import { getOutcome, getUnpaidCents, listAchievementIds, listMisconceptionIds } from './outcome.ts';
import { applyMove } from './reducer.ts';
import { createInitialState } from './rounds.ts';
import {
  getObservation,
  type KitchenTableMove,
  type KitchenTableObservation,
  type KitchenTableState,
} from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export { MAX_TRUST, RELATIVE_IDS, type Approach, type Feeling, type RelativeId } from './level.ts';
export * from './moves.ts';
export { getGoalShortfallCents, getUnpaidCents } from './outcome.ts';
export { LATE_FEE_CENTS } from './rounds.ts';
export * from './state.ts';
export { RESERVED_TURN_COUNT } from './strategies.ts';

/** The player reads a cue and its lines only on choosing that relative, so they count on reveal. */
function listWorryTexts({ cueText, openingLines, text }: Worry): string[] {
  return [cueText, ...Object.values(openingLines), text];
}

function describeTalkTurn(observation: KitchenTableObservation): TurnDescription {
  const { ideas, lastRevealedWorry } = observation;
  const round = getCurrentRound(observation);
  const texts = [
    getUnpaidCents(observation) === 0 ? round.paidText : round.text,
    ...ideas.map((idea) => idea.title),
    ...(lastRevealedWorry ? listWorryTexts(lastRevealedWorry) : []),
  ];
  const hasChoice = listLegalMoves(observation).length > 1;
  return { texts, decisions: hasChoice ? ['simple'] : [] };
}

function describeTurn(observation: KitchenTableObservation): TurnDescription {
  switch (observation.phase) {
    case 'talk':
      return describeTalkTurn(observation);
    case 'request':
      return { texts: listWorryTexts(getPendingRequest(observation)), decisions: ['simple'] };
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
