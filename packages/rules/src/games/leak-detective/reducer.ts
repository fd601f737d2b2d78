import { getItemAt, removeDuplicates } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import {
  applyDispute,
  applyFreeInspection,
  applyMatch,
  applyNote,
  applyPaidInspection,
  applyVerdict,
  revealReceipt,
} from './actions.ts';
import { consumeBattery, WRONG_GUESS_BATTERY_COST } from './battery.ts';
import { dealCases } from './deal.ts';
import { listUnexplainedCharges, needsVerdict } from './legal-moves.ts';
import type { LeakDetectiveLevel } from './level.ts';
import { listCaseMisconceptionIds } from './outcome.ts';
import type { LeakDetectiveMove, LeakDetectiveState, Totals } from './state.ts';

type CarriedState = Totals &
  Pick<LeakDetectiveState, 'levelNumber' | 'dealtCases' | 'freeInspectionCount'>;

function startCase(state: CarriedState, caseIndex: number): LeakDetectiveState {
  const { battery, canDispute, charges, suspects } = getItemAt(state.dealtCases, caseIndex);
  return {
    ...state,
    phase: 'investigation',
    caseIndex,
    caseCount: state.dealtCases.length,
    canDispute,
    battery,
    maxBattery: battery,
    charges,
    suspects,
    pendingPurchase: null,
    spentCents: state.spentCents + sumBy(charges, (charge) => charge.amountCents),
  };
}

function isCaseOver(state: LeakDetectiveState): boolean {
  const hasOpenTask =
    listUnexplainedCharges(state).length > 0 ||
    state.suspects.some(needsVerdict) ||
    state.pendingPurchase !== null;
  return state.battery === 0 || !hasOpenTask;
}

/** Reveals the remaining receipts, so that the player can see the answers that they missed. */
function endCase(state: LeakDetectiveState): LeakDetectiveState {
  const unmatchedIds = state.suspects.filter(({ finding }) => !finding).map(({ id }) => id);
  return {
    ...unmatchedIds.reduce(revealReceipt, state),
    phase: state.caseIndex === state.caseCount - 1 ? 'finished' : 'review',
    misconceptionIds: removeDuplicates([
      ...state.misconceptionIds,
      ...listCaseMisconceptionIds(state),
    ]),
  };
}

export function createInitialState(level: LeakDetectiveLevel, seed: number): LeakDetectiveState {
  const emptyState: CarriedState = {
    levelNumber: level.number,
    dealtCases: dealCases(level, seed),
    freeInspectionCount: 0,
    spentCents: 0,
    explainedCents: 0,
    lostCents: 0,
    stoppedCents: 0,
    starCount: 0,
    wrongGuessCount: 0,
    forgottenPurchaseCount: 0,
    misconceptionIds: [],
  };
  return startCase(emptyState, 0);
}

function applyAction(
  state: LeakDetectiveState,
  move: Exclude<LeakDetectiveMove, { type: 'nextCase' }>,
): LeakDetectiveState {
  switch (move.type) {
    case 'match':
      return applyMatch(state, move.suspectId, move.chargeIndex);
    case 'inspect':
      return applyPaidInspection(state, move.suspectId);
    case 'cancel':
    case 'keep':
      return applyVerdict(state, move.suspectId, move.type);
    case 'dispute':
      return applyDispute(state, move.chargeIndex);
    case 'note':
      return applyNote(state);
    case 'wait':
      return state;
  }
}

export function applyMove(state: LeakDetectiveState, move: LeakDetectiveMove): LeakDetectiveState {
  if (move.type === 'nextCase') return startCase(state, state.caseIndex + 1);
  if (move.type === 'inspect' && state.freeInspectionCount > 0) {
    return applyFreeInspection(state, move.suspectId);
  }
  const actedState = applyAction(state, move);
  const isWrongGuess = actedState.wrongGuessCount > state.wrongGuessCount;
  const nextState = consumeBattery(actedState, isWrongGuess ? WRONG_GUESS_BATTERY_COST : 1);
  return isCaseOver(nextState) ? endCase(nextState) : nextState;
}
