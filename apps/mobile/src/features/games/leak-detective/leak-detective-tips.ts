import { t } from '@lingui/core/macro';
import {
  listUnexplainedCharges,
  needsVerdict,
  WRONG_GUESS_BATTERY_COST,
  type Charge,
  type LeakDetectiveObservation,
} from '@money-quests/rules/games/leak-detective';
import { formatTransaction } from './leak-detective-text';

function getTutorialTip(
  observation: LeakDetectiveObservation,
  selectedCharge: Charge | undefined,
): string {
  const hasOpenLeak = listUnexplainedCharges(observation).some((charge) => charge.isLeaking);
  if (observation.caseIndex === 1) {
    return hasOpenLeak
      ? t`Two leaks! They drip on every move, and the bigger one drips faster.`
      : t`Does a clue fit two charges? Another clue may rule one out.`;
  }
  if (observation.caseIndex > 1)
    return t`Stuck? Find the receipt. It costs 1 battery, and that pin earns no star.`;
  if (!hasOpenLeak) return t`Now explain the rest. Get a pin right first time to earn a star.`;
  if (!selectedCharge) return t`One of those charges is dripping! Pick it to start.`;
  const charge = formatTransaction(selectedCharge);
  return t`Which clue fits ${charge}? Open each app below. Reading is free.`;
}

function getLevelTip(observation: LeakDetectiveObservation): string {
  if (observation.canDispute) {
    return observation.caseIndex === 0
      ? t`Seeing double? Pin one of the twins. Report the other in the Bank app.`
      : t`A thief has your card number. Which leak can no one explain?`;
  }
  return t`Leaks first. But if you spend cash, note it before it fades.`;
}

export function getTip(
  observation: LeakDetectiveObservation,
  previous: LeakDetectiveObservation,
  selectedCharge: Charge | undefined,
): string {
  if (observation.wrongGuessCount > previous.wrongGuessCount) {
    return t`No match! That cost ${WRONG_GUESS_BATTERY_COST} battery. Check the day and the amount.`;
  }
  if (observation.forgottenPurchaseCount > previous.forgottenPurchaseCount) {
    return t`What was that cash for? It is gone from your head, and from the record.`;
  }
  if (observation.freeInspectionCount > previous.freeInspectionCount) {
    return t`Noted! Your next receipt is free, and you keep the star.`;
  }
  const name = observation.suspects.find(needsVerdict)?.name;
  if (name) return t`The charge from ${name} repeats. Keep it only if it gets used.`;
  return observation.levelNumber === 1
    ? getTutorialTip(observation, selectedCharge)
    : getLevelTip(observation);
}
