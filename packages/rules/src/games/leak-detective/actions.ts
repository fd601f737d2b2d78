import { getItemAt, getItemById } from '../../collections/index.ts';
import { isSameTransaction } from './evidence.ts';
import type { Charge, DealtCase, LeakDetectiveState, Solution, Suspect, Verdict } from './state.ts';

/** Cancelling a service that is in use costs this many times its charge. */
export const WRONG_CANCEL_COST_FACTOR = 3;

export function getDealtCase(state: LeakDetectiveState): DealtCase {
  return getItemAt(state.dealtCases, state.caseIndex);
}

function getSolution(state: LeakDetectiveState, suspectId: string): Solution {
  return getItemById(getDealtCase(state).solutions, suspectId);
}

function updateCharge(
  { charges }: LeakDetectiveState,
  index: number,
  changes: Partial<Charge>,
): Charge[] {
  return charges.map((charge) => (charge.index === index ? { ...charge, ...changes } : charge));
}

function updateSuspect(
  { suspects }: LeakDetectiveState,
  id: string,
  changes: Partial<Suspect>,
): Suspect[] {
  return suspects.map((suspect) => (suspect.id === id ? { ...suspect, ...changes } : suspect));
}

export function revealReceipt(state: LeakDetectiveState, suspectId: string): LeakDetectiveState {
  const { dayIndex, amountCents, definition } = getSolution(state, suspectId);
  return {
    ...state,
    suspects: updateSuspect(state, suspectId, {
      receipt: { title: definition.receiptTitle, dayIndex, amountCents },
      evidence: { dayIndexes: [dayIndex], amountCents },
    }),
  };
}

export function applyPaidInspection(
  state: LeakDetectiveState,
  suspectId: string,
): LeakDetectiveState {
  const suspects = updateSuspect(state, suspectId, { isStarEligible: false });
  return revealReceipt({ ...state, suspects }, suspectId);
}

export function applyFreeInspection(
  state: LeakDetectiveState,
  suspectId: string,
): LeakDetectiveState {
  return revealReceipt({ ...state, freeInspectionCount: state.freeInspectionCount - 1 }, suspectId);
}

export function applyMatch(
  state: LeakDetectiveState,
  suspectId: string,
  chargeIndex: number,
): LeakDetectiveState {
  const charge = getItemAt(state.charges, chargeIndex);
  const solution = getSolution(state, suspectId);
  if (!isSameTransaction(charge, solution)) {
    const excludedSuspectIds = [...charge.excludedSuspectIds, suspectId];
    return {
      ...state,
      charges: updateCharge(state, chargeIndex, { excludedSuspectIds }),
      suspects: updateSuspect(state, suspectId, { isStarEligible: false }),
      wrongGuessCount: state.wrongGuessCount + 1,
    };
  }
  const { kind, matchText, cancelText } = solution.definition;
  return {
    ...state,
    charges: updateCharge(state, chargeIndex, { status: 'matched', matchedSuspectId: suspectId }),
    suspects: updateSuspect(state, suspectId, {
      finding: { kind, matchText, cancelText, chargeIndex },
    }),
    starCount: state.starCount + (getItemById(state.suspects, suspectId).isStarEligible ? 1 : 0),
    explainedCents: state.explainedCents + charge.amountCents,
  };
}

export function applyVerdict(
  state: LeakDetectiveState,
  suspectId: string,
  verdict: Verdict,
): LeakDetectiveState {
  const { finding } = getItemById(state.suspects, suspectId);
  if (!finding) throw new RangeError(`suspect "${suspectId}" has no matched charge`);
  const { amountCents } = getItemAt(state.charges, finding.chargeIndex);
  const isUsed = finding.kind === 'used';
  const nextState = {
    ...state,
    suspects: updateSuspect(state, suspectId, { verdict }),
    charges: updateCharge(state, finding.chargeIndex, { isLeaking: verdict === 'keep' && !isUsed }),
  };
  if (verdict === 'keep') return nextState;
  return isUsed
    ? { ...nextState, lostCents: state.lostCents + WRONG_CANCEL_COST_FACTOR * amountCents }
    : { ...nextState, stoppedCents: state.stoppedCents + amountCents };
}

/** The two lines of a duplicate are interchangeable, so either one can be refunded. */
export function applyDispute(state: LeakDetectiveState, chargeIndex: number): LeakDetectiveState {
  const charge = getItemAt(state.charges, chargeIndex);
  const billedCount = state.charges.filter(
    (other) => other.status !== 'refunded' && isSameTransaction(other, charge),
  ).length;
  const genuineCount = getDealtCase(state).solutions.filter((solution) =>
    isSameTransaction(solution, charge),
  ).length;
  if (billedCount === genuineCount) {
    return {
      ...state,
      charges: updateCharge(state, chargeIndex, { isDisputeRejected: true }),
      wrongGuessCount: state.wrongGuessCount + 1,
    };
  }
  return {
    ...state,
    charges: updateCharge(state, chargeIndex, { status: 'refunded', isLeaking: false }),
    explainedCents: state.explainedCents + charge.amountCents,
    stoppedCents: state.stoppedCents + (charge.isRecurring ? charge.amountCents : 0),
  };
}

export function applyNote(state: LeakDetectiveState): LeakDetectiveState {
  if (!state.pendingPurchase) throw new RangeError('move "note" requires a pendingPurchase');
  return {
    ...state,
    pendingPurchase: null,
    explainedCents: state.explainedCents + state.pendingPurchase.amountCents,
    freeInspectionCount: state.freeInspectionCount + 1,
  };
}
