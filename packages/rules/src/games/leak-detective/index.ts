import type { TurnDescription } from '../../steps/step-rules.ts';
import type { GameRules } from '../game-rules.ts';
import { listLegalMoves, listUnexplainedCharges, needsVerdict } from './legal-moves.ts';
import { leakDetectiveLevelSchema, type LeakDetectiveLevel } from './level.ts';
import { getOutcome, listAchievementIds } from './outcome.ts';
import { applyMove, createInitialState } from './reducer.ts';
import type {
  LeakDetectiveMove,
  LeakDetectiveObservation,
  LeakDetectiveState,
  Suspect,
} from './state.ts';
import { chooseBadHabitMove, chooseIdleMove, chooseSensibleMove } from './strategies.ts';

export { WRONG_CANCEL_COST_FACTOR } from './actions.ts';
export { getLeakCents, WRONG_GUESS_BATTERY_COST } from './battery.ts';
export { fitsEvidence } from './evidence.ts';
export { listUnexplainedCharges, needsVerdict } from './legal-moves.ts';
export type { AppIcon } from './level.ts';
export * from './state.ts';

/** With fewer unexplained charges, choosing a suspect and a charge is a simple decision. */
const MIN_PLANNING_CHARGE_COUNT = 3;

export function getMessageTemplate({ clue, finding, verdict }: Suspect): string {
  if (verdict === 'cancel' && finding?.cancelText) return finding.cancelText;
  return finding?.matchText ?? clue.text;
}

function describeTurn(observation: LeakDetectiveObservation): TurnDescription {
  const { phase, suspects, pendingPurchase } = observation;
  const texts = suspects.map(getMessageTemplate);
  if (phase !== 'investigation') return { texts, decisions: [] };
  if (pendingPurchase) return { texts: [...texts, pendingPurchase.title], decisions: ['simple'] };
  const isSimple =
    suspects.some(needsVerdict) ||
    listUnexplainedCharges(observation).length < MIN_PLANNING_CHARGE_COUNT;
  return { texts, decisions: [isSimple ? 'simple' : 'planning'] };
}

export const leakDetectiveRules: GameRules<
  LeakDetectiveLevel,
  LeakDetectiveState,
  LeakDetectiveObservation,
  LeakDetectiveMove
> = {
  levelSchema: leakDetectiveLevelSchema,
  createInitialState,
  listLegalMoves,
  applyMove,
  isFinished: (state) => state.phase === 'finished',
  getObservation: ({ dealtCases, ...observation }) => observation,
  getOutcome,
  listMisconceptionIds: (state) => state.misconceptionIds,
  listAchievementIds,
  chooseSensibleMove,
  chooseIdleMove,
  chooseBadHabitMove,
  describeTurn,
};
