import { t } from '@lingui/core/macro';
import { getItemAt, getItemById } from '@money-quests/rules/collections';
import {
  fitsEvidence,
  listUnexplainedCharges,
  needsVerdict,
  WRONG_GUESS_BATTERY_COST,
  type Charge,
  type LeakDetectiveMove,
  type LeakDetectiveObservation,
} from '@money-quests/rules/games/leak-detective';
import { formatTransaction } from './leak-detective-text';

function hasUnexplainedLeak(observation: LeakDetectiveObservation): boolean {
  return listUnexplainedCharges(observation).some((charge) => charge.isLeaking);
}

function getTutorialTip(
  observation: LeakDetectiveObservation,
  selectedCharge: Charge | undefined,
): string {
  if (observation.caseIndex === 1) {
    return hasUnexplainedLeak(observation)
      ? t`Two leaks! They drip on every move, and the bigger one drips faster.`
      : t`Does a clue fit two charges? Another clue may rule one out.`;
  }
  if (observation.caseIndex > 1)
    return t`Stuck? Find the receipt. It costs 1 battery, and that pin earns no star.`;
  if (!hasUnexplainedLeak(observation))
    return t`Now the rest. A pin uses 1 battery. Right first time earns a star.`;
  if (!selectedCharge) return t`That is your statement. One charge is dripping! Pick it to start.`;
  const charge = formatTransaction(selectedCharge);
  return t`Which clue fits ${charge}? Open each app below. Reading is free.`;
}

function getLevelTip(observation: LeakDetectiveObservation): string {
  const { canDispute, caseIndex, charges } = observation;
  if (canDispute && charges.every((charge) => charge.status !== 'refunded')) {
    if (caseIndex > 0) return t`A thief has your card number. Which leak can no one explain?`;
    if (!hasUnexplainedLeak(observation))
      return t`Seeing double? Pin one of the twins. Report the other in the Bank app.`;
  }
  return hasUnexplainedLeak(observation)
    ? t`Leaks first. But if you spend cash, note it before it fades.`
    : t`Start with the clue you are sure of. Each pin rules a charge out.`;
}

function isMatchConsistent(
  { charges, suspects }: LeakDetectiveObservation,
  move: LeakDetectiveMove,
): boolean {
  if (move.type !== 'match') return false;
  return fitsEvidence(
    getItemAt(charges, move.chargeIndex),
    getItemById(suspects, move.suspectId).evidence,
  );
}

/** Returns null when the result of `move` needs no comment. */
export function describeMoveResult(
  previous: LeakDetectiveObservation,
  move: LeakDetectiveMove,
  observation: LeakDetectiveObservation,
): string | null {
  if (observation.wrongGuessCount > previous.wrongGuessCount) {
    return isMatchConsistent(previous, move)
      ? t`That clue fits more than one charge! The guess cost ${WRONG_GUESS_BATTERY_COST} battery.`
      : t`No! That cost ${WRONG_GUESS_BATTERY_COST} battery. Check the day and the amount.`;
  }
  if (observation.forgottenPurchaseCount > previous.forgottenPurchaseCount) {
    return t`What was that cash for? It is gone from your head, and the record.`;
  }
  return move.type === 'note' ? t`Noted! Your next receipt is free, and you keep the star.` : null;
}

export function getTip(
  observation: LeakDetectiveObservation,
  selectedCharge: Charge | undefined,
): string {
  const name = observation.suspects.find(needsVerdict)?.name;
  if (name) return t`The charge from ${name} repeats. Keep it only if it gets used.`;
  return observation.levelNumber === 1
    ? getTutorialTip(observation, selectedCharge)
    : getLevelTip(observation);
}
