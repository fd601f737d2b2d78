import { getItemAt } from '../../collections/index.ts';
import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { paydayLevelSchema, type PaydayLevel } from './level.ts';
import { getOutcome, listAchievementIds, listMisconceptionIds } from './outcome.ts';
import { applyMove, createInitialState, listLegalMoves } from './reducer.ts';
import type { PaydayMove, PaydayObservation, PaydayState } from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export { getEventEffect, listEventMoves } from './household.ts';
export { MAX_MOOD, WEEK_COUNT, type EventIcon } from './level.ts';
export { getOverdueCostCents, SAVINGS_BONUS_PERCENT, WEEKLY_MOOD_COST } from './reducer.ts';
export * from './state.ts';
export { getGuidelineSplit } from './strategies.ts';

function describeTurn({ phase, pendingEvents }: PaydayObservation): TurnDescription {
  switch (phase) {
    case 'work':
      return { texts: [], decisions: ['simple'] };
    case 'split':
      return { texts: pendingEvents.map((event) => event.title), decisions: ['planning'] };
    case 'event': {
      const { title, text, swap } = getItemAt(pendingEvents, 0);
      return { texts: swap ? [title, text, swap.title] : [title, text], decisions: ['simple'] };
    }
    case 'finished':
      return { texts: [], decisions: [] };
  }
}

export const paydayRules: GameRules<PaydayLevel, PaydayState, PaydayObservation, PaydayMove> = {
  levelSchema: paydayLevelSchema,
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
