import { t } from '@lingui/core/macro';
import {
  BREAK_EVEN_MONTHS,
  canDeferDebt,
  getNextMinimumsCents,
  getRequiredReserveCents,
  getTotalDueCents,
  isDeadlineNear,
  isPaymentUncapped,
  listOutstandingDebts,
  type Charge,
  type Debt,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';

/** The reserve is worked out for the player only up to this month. */
const LAST_TUTORIAL_MONTH = 3;

function getFeeTip(newCharges: readonly Charge[]): string | null {
  const types = newCharges.map((charge) => charge.type);
  if (types.includes('quickLoanFee'))
    return t`The chest could not cover the bill. Vic lent the rest, plus a fee. Meet his head.`;
  if (types.includes('deadlineFee'))
    return t`The 0% deal ran out, so that head woke up and added its fee.`;
  return types.includes('lateFee')
    ? t`A hungry head bites. Each missed minimum added a late fee.`
    : null;
}

function getDeferralTip(observation: HydraObservation): string | null {
  const isShort = observation.cashCents < getTotalDueCents(observation);
  const canDefer = observation.debts.some((debt) => canDeferDebt(observation, debt));
  return isShort && canDefer
    ? t`Not enough for every minimum. Call a lender before you are late.`
    : null;
}

function getReserveTip(observation: HydraObservation): string | null {
  const { nextBill, level, monthNumber } = observation;
  if (!nextBill) return null;
  const income = formatDollars(level.monthlyIncomeCents);
  const bill = formatDollars(nextBill.costCents);
  const minimums = formatDollars(getNextMinimumsCents(observation));
  const reserve = formatDollars(getRequiredReserveCents(observation));
  return monthNumber <= LAST_TUTORIAL_MONTH
    ? t`Next month: ${income} in, a ${bill} bill, ${minimums} of minimums. Keep ${reserve} back.`
    : t`Next month: ${income} in, a ${bill} bill, ${minimums} of minimums. What will you keep?`;
}

function getDeadlineTip(observation: HydraObservation): string | null {
  const debt = listOutstandingDebts(observation).find((candidate) =>
    isDeadlineNear(observation, candidate),
  );
  if (!debt?.deadline) return null;
  const { monthNumber } = debt.deadline;
  const fee = formatDollars(debt.deadline.feeCents);
  return t`Pay-later is waking up! Sink it by the end of month ${monthNumber}, or it adds ${fee}.`;
}

function getLastDebtTip(observation: HydraObservation): string | null {
  const canPay = isPaymentUncapped(observation) && observation.cashCents > 0;
  return canPay ? t`One head left, and no bill in sight. One tap fires the whole chest!` : null;
}

function getTutorialTip(observation: HydraObservation): string | null {
  const { level, monthNumber, cashCents, event } = observation;
  if (monthNumber === 1 && level.deferralCount > 0)
    return t`A call pauses one minimum for a month. Use them now, or save them for bad luck?`;
  if (monthNumber === 1 && level.number > 1)
    return t`“Feed all” pays every minimum. Spare coins stay in the chest.`;
  if (level.number > 1 || monthNumber > LAST_TUTORIAL_MONTH) return null;
  if (event.rateChange) return t`Rates can change. Which head has the highest APR now?`;
  if (monthNumber > 1)
    return t`The sleeping head costs nothing until its alarm rings. Just feed it.`;
  if (getTotalDueCents(observation) > 0)
    return t`Tap a head to fire a coin. Each needs its minimum, or it adds a late fee.`;
  return cashCents > 0
    ? t`All fed. Fire the rest at the highest APR. Each dollar there grows fastest.`
    : t`Now end the month. Each head grows by its + number. That is interest.`;
}

export function getTip(
  observation: HydraObservation,
  newCharges: readonly Charge[],
): string | null {
  if (observation.phase === 'refinance')
    return t`Does the interest you save pay back the fee in about ${BREAK_EVEN_MONTHS} months?`;
  return (
    getFeeTip(newCharges) ??
    getDeferralTip(observation) ??
    getReserveTip(observation) ??
    getDeadlineTip(observation) ??
    getLastDebtTip(observation) ??
    getTutorialTip(observation)
  );
}

/** Explains why pressing `debt` makes no move. Null when the press is legal. */
export function getRejectionReason(
  observation: HydraObservation,
  debt: Debt,
  isDeferring: boolean,
): string | null {
  if (debt.balanceCents === 0) return t`That one is sunk. Its minimum is yours to aim now.`;
  if (!isDeferring)
    return observation.cashCents === 0 ? t`The chest is empty. End the month to get paid.` : null;
  if (canDeferDebt(observation, debt)) return null;
  return debt.dueCents === 0
    ? t`Nothing is due on that one. Save your call.`
    : t`Vic never pauses a quick loan. Try another head.`;
}
