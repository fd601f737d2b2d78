import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { futureMeLevelSchema, type FutureMeLevel } from './level.ts';
import { getOutcome, listAchievementIds, listMisconceptionIds } from './outcome.ts';
import { applyMove, createInitialState, listLegalMoves } from './reducer.ts';
import type { FutureMeMove, FutureMeObservation, FutureMeState } from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export * from './accounts.ts';
export * from './events.ts';
export {
  MONTH_COUNT,
  MONTHS_PER_PERIOD,
  type FutureMeEvent,
  type FutureMeLevel,
  type GoalIcon,
} from './level.ts';
export {
  countFutureSmiles,
  countGoalSmiles,
  LEFTOVER_CENTS_PER_SMILE,
  listMetGoals,
} from './outcome.ts';
export * from './projection.ts';
export * from './saving-rules.ts';
export * from './state.ts';
export { SMILE_VALUE_CENTS } from './strategies.ts';

/** How long the board shows each snapshot during playback. */
export const SNAPSHOT_DURATION_MS = 800;

function describeTurn(observation: FutureMeObservation): TurnDescription {
  const { phase, pendingEvent, planChange, goals, newSnapshotCount } = observation;
  const simulationSec = (newSnapshotCount * SNAPSHOT_DURATION_MS) / 1000;
  if (phase === 'finished') return { texts: [], decisions: [], simulationSec };
  if (pendingEvent) {
    return { texts: [pendingEvent.title, pendingEvent.text], decisions: ['simple'], simulationSec };
  }
  const goalTitles = goals.map((goal) => goal.title);
  const texts = planChange ? [...goalTitles, planChange.text] : goalTitles;
  return { texts, decisions: ['planning'], simulationSec };
}

export const futureMeRules: GameRules<
  FutureMeLevel,
  FutureMeState,
  FutureMeObservation,
  FutureMeMove
> = {
  levelSchema: futureMeLevelSchema,
  createInitialState,
  listLegalMoves,
  applyMove,
  isFinished: (state) => state.phase === 'finished',
  getObservation: ({ eventsByMonth, dealtPlanChanges, ...observation }) => observation,
  getOutcome,
  listMisconceptionIds,
  listAchievementIds,
  chooseSensibleMove,
  chooseIdleMove,
  chooseBadHabitMove,
  describeTurn,
};
