import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { findNewlySettledGoal, getGoalResultText } from './goals.ts';
import { futureMeLevelSchema, type FutureMeLevel } from './level.ts';
import { getOutcome, listAchievementIds, listMisconceptionIds } from './outcome.ts';
import { applyMove, createInitialState, listLegalMoves } from './reducer.ts';
import type { FutureMeMove, FutureMeObservation, FutureMeState } from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export * from './accounts.ts';
export * from './events.ts';
export * from './goals.ts';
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
export * from './rule-assessment.ts';
export * from './saving-rules.ts';
export * from './state.ts';
export { SMILE_VALUE_CENTS } from './strategies.ts';

/** How long the board shows each snapshot during playback. */
export const SNAPSHOT_DURATION_MS = 800;

function describeTurn(observation: FutureMeObservation): TurnDescription {
  const { phase, pendingEvent, planChange, goals, newSnapshotCount } = observation;
  const simulationSec = (newSnapshotCount * SNAPSHOT_DURATION_MS) / 1000;
  const settledGoal = findNewlySettledGoal(observation);
  const texts = settledGoal ? [getGoalResultText(settledGoal)] : [];
  // The result of the last goal replaces the playback.
  if (phase === 'finished') return { texts, decisions: [] };
  if (pendingEvent) {
    texts.push(pendingEvent.title, pendingEvent.text);
    return { texts, decisions: ['simple'], simulationSec };
  }
  texts.push(...goals.map((goal) => goal.title));
  if (planChange) texts.push(planChange.text);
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
