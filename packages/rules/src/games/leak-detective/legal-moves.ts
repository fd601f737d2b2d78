import type { Charge, LeakDetectiveMove, LeakDetectiveObservation, Suspect } from './state.ts';

export function needsVerdict({ finding, verdict }: Suspect): boolean {
  return finding !== null && finding.kind !== 'oneOff' && verdict === null;
}

export function listUnexplainedCharges({ charges }: LeakDetectiveObservation): Charge[] {
  return charges.filter((charge) => charge.status === 'unexplained');
}

function listSuspectMoves(suspect: Suspect, unexplainedCharges: Charge[]): LeakDetectiveMove[] {
  const suspectId = suspect.id;
  if (needsVerdict(suspect))
    return [
      { type: 'cancel', suspectId },
      { type: 'keep', suspectId },
    ];
  if (suspect.finding) return [];
  const moves: LeakDetectiveMove[] = unexplainedCharges
    .filter((charge) => !charge.excludedSuspectIds.includes(suspectId))
    .map((charge) => ({ type: 'match', suspectId, chargeIndex: charge.index }));
  return suspect.receipt ? moves : [...moves, { type: 'inspect', suspectId }];
}

export function listLegalMoves(observation: LeakDetectiveObservation): LeakDetectiveMove[] {
  if (observation.phase === 'finished') return [];
  if (observation.phase === 'review') return [{ type: 'nextCase' }];
  const charges = listUnexplainedCharges(observation);
  const moves = observation.suspects.flatMap((suspect) => listSuspectMoves(suspect, charges));
  for (const { index, isDisputeRejected } of charges) {
    if (observation.canDispute && !isDisputeRejected)
      moves.push({ type: 'dispute', chargeIndex: index });
  }
  if (observation.pendingPurchase) moves.push({ type: 'note' });
  return [...moves, { type: 'wait' }];
}
