import { fitsEvidence, isSameTransaction } from './evidence.ts';
import { listUnexplainedCharges, needsVerdict } from './legal-moves.ts';
import type { Charge, LeakDetectiveMove, LeakDetectiveObservation, Suspect } from './state.ts';

/** The bad habit ignores charges under this amount. */
const LARGE_CHARGE_CENTS = 1000;

function isCandidate(suspect: Suspect, charge: Charge): boolean {
  return (
    suspect.finding === null &&
    charge.status === 'unexplained' &&
    !charge.excludedSuspectIds.includes(suspect.id) &&
    fitsEvidence(charge, suspect.evidence)
  );
}

/** Uses one step of elimination only, so that a careful person can match the reference. */
function findProvenMove(
  observation: LeakDetectiveObservation,
  charge: Charge,
): LeakDetectiveMove | undefined {
  const { suspects, charges, canDispute } = observation;
  const candidates = suspects.filter((suspect) => isCandidate(suspect, charge));
  if (candidates.length === 0) return { type: 'dispute', chargeIndex: charge.index };
  const provenSuspect =
    candidates.length === 1 && !canDispute
      ? candidates[0]
      : candidates.find((suspect) =>
          charges.every(
            (other) => !isCandidate(suspect, other) || isSameTransaction(other, charge),
          ),
        );
  return provenSuspect && { type: 'match', suspectId: provenSuspect.id, chargeIndex: charge.index };
}

/** Resolves one of `charges` if the evidence allows it, and inspects a candidate otherwise. */
function investigateCharges(
  observation: LeakDetectiveObservation,
  charges: Charge[],
): LeakDetectiveMove | undefined {
  const largestFirst = [...charges].sort((left, right) => right.amountCents - left.amountCents);
  for (const charge of largestFirst) {
    const move = findProvenMove(observation, charge);
    if (move) return move;
  }
  for (const charge of largestFirst) {
    const suspect = observation.suspects.find((item) => isCandidate(item, charge) && !item.receipt);
    if (suspect) return { type: 'inspect', suspectId: suspect.id };
  }
  return undefined;
}

export function chooseIdleMove({ phase }: LeakDetectiveObservation): LeakDetectiveMove {
  return phase === 'review' ? { type: 'nextCase' } : { type: 'wait' };
}

export function chooseSensibleMove(observation: LeakDetectiveObservation): LeakDetectiveMove {
  if (observation.phase === 'review') return { type: 'nextCase' };
  if (observation.pendingPurchase) return { type: 'note' };
  const undecided = observation.suspects.find(needsVerdict);
  if (undecided)
    return {
      type: undecided.finding?.kind === 'used' ? 'keep' : 'cancel',
      suspectId: undecided.id,
    };
  const charges = listUnexplainedCharges(observation);
  const leakingCharges = charges.filter((charge) => charge.isLeaking);
  return (
    investigateCharges(observation, leakingCharges.length > 0 ? leakingCharges : charges) ?? {
      type: 'wait',
    }
  );
}

/** Looks only at large charges, keeps every subscription and notes nothing. */
export function chooseBadHabitMove(observation: LeakDetectiveObservation): LeakDetectiveMove {
  if (observation.phase === 'review') return { type: 'nextCase' };
  const undecided = observation.suspects.find(needsVerdict);
  if (undecided) return { type: 'keep', suspectId: undecided.id };
  const largeCharges = listUnexplainedCharges(observation).filter(
    (charge) => charge.amountCents >= LARGE_CHARGE_CENTS,
  );
  return investigateCharges(observation, largeCharges) ?? { type: 'wait' };
}
