import { t } from '@lingui/core/macro';
import { getItemAt, getItemById } from '@money-quests/rules/collections';
import {
  getLeakCents,
  getMessageTemplate,
  type Charge,
  type LeakDetectiveMove,
  type LeakDetectiveObservation,
  type Suspect,
  type Transaction,
} from '@money-quests/rules/games/leak-detective';
import { formatDollars, MONTHS_PER_YEAR } from '@money-quests/rules/money';
import { getDayName, getShortDayName } from '../format';

export function formatYearlyAmount(monthlyCents: number): string {
  return formatDollars(monthlyCents * MONTHS_PER_YEAR);
}

export function formatTransaction({ dayIndex, amountCents }: Transaction): string {
  return `${getShortDayName(dayIndex)} ${formatDollars(amountCents)}`;
}

export function getSuspectMessage(suspect: Suspect): string {
  const { dayIndex = 0, amountCents = 0 } = suspect.clue;
  return getMessageTemplate(suspect)
    .replace('{day}', () => getDayName(dayIndex))
    .replace('{amount}', () => formatDollars(amountCents));
}

/** The accessible name of a line of the statement. */
export function describeCharge(charge: Charge, matchedSuspect: Suspect | undefined): string {
  const chargeNumber = charge.index + 1;
  const transaction = formatTransaction(charge);
  const status =
    matchedSuspect?.name ?? (charge.status === 'refunded' ? t`refunded` : t`unexplained`);
  const description = t`Charge ${chargeNumber}: ${transaction}, ${status}`;
  const loss = formatDollars(getLeakCents(charge));
  return charge.isLeaking ? t`${description}, drips ${loss} a move` : description;
}

export function describeMove(
  { charges, suspects }: LeakDetectiveObservation,
  move: LeakDetectiveMove,
): string {
  const name = 'suspectId' in move ? getItemById(suspects, move.suspectId).name : '';
  const charge =
    'chargeIndex' in move ? formatTransaction(getItemAt(charges, move.chargeIndex)) : '';
  return {
    match: t`Pin ${charge} on ${name}`,
    inspect: t`Find the receipt from ${name}`,
    cancel: t`Cancel the repeat charge from ${name}`,
    keep: t`Keep the repeat charge from ${name}`,
    dispute: t`Report ${charge} to the bank`,
    note: t`Note the cash you spent`,
    wait: t`Watch a clip`,
    nextCase: t`Open the next case`,
  }[move.type];
}

export function describeMoment({ caseIndex, battery }: LeakDetectiveObservation): string {
  const caseNumber = caseIndex + 1;
  return t`Case ${caseNumber}, with ${battery} battery left`;
}

export function describeStatus({
  battery,
  lostCents,
  spentCents,
  explainedCents,
}: LeakDetectiveObservation): string {
  const missing = formatDollars(spentCents - explainedCents);
  const lost = formatDollars(lostCents);
  return t`${missing} missing. ${lost} lost. ${battery} battery left.`;
}
