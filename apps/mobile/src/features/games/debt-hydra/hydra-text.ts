import { plural, t } from '@lingui/core/macro';
import { getItemById } from '@money-quests/rules/collections';
import {
  getInterestCents,
  getPaymentCents,
  getRefinanceTarget,
  type Debt,
  type DebtId,
  type HydraMove,
  type HydraObservation,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';

export function getDebtName(debtId: DebtId): string {
  return {
    phone: t`Your phone`,
    card: t`Kofi's card`,
    'pay-later': t`Pay-later`,
    'quick-loan': t`Vic's loan`,
  }[debtId];
}

export function formatApr({ aprBasisPoints }: Debt): string {
  const percent = aprBasisPoints / 100;
  return t`${percent}% APR`;
}

export function getDebtStatusLabel(debt: Debt): string {
  if (debt.balanceCents === 0) return t`Sunk`;
  if (debt.isDeferred) return t`Paused`;
  const due = formatDollars(debt.dueCents);
  return debt.dueCents > 0 ? t`${due} due` : t`Fed`;
}

export function formatTimeToDeadline(
  { monthNumber }: HydraObservation,
  deadlineMonthNumber: number,
): string {
  const monthCount = deadlineMonthNumber - monthNumber + 1;
  return t`${plural(monthCount, { one: 'Now!', other: '# months' })}`;
}

export function describeDebt(debt: Debt): string {
  const name = getDebtName(debt.id);
  const status = getDebtStatusLabel(debt);
  if (debt.balanceCents === 0) return `${name}: ${status}`;
  const balance = formatDollars(debt.balanceCents);
  const apr = formatApr(debt);
  if (debt.deadline) {
    const fee = formatDollars(debt.deadline.feeCents);
    const { monthNumber } = debt.deadline;
    return t`${name}: ${balance} at ${apr}, with a ${fee} fee unless cleared in month ${monthNumber}. ${status}`;
  }
  const interest = formatDollars(getInterestCents(debt));
  return t`${name}: ${balance} at ${apr}, growing by ${interest} this month. ${status}`;
}

export function describeMoment({ monthNumber, level }: HydraObservation): string {
  const { monthCount } = level;
  return t`Month ${monthNumber} of ${monthCount}`;
}

export function describeMove(observation: HydraObservation, move: HydraMove): string {
  const debt =
    'debtId' in move
      ? getItemById(observation.debts, move.debtId)
      : getRefinanceTarget(observation);
  const name = getDebtName(debt.id);
  const apr = formatApr(debt);
  switch (move.type) {
    case 'pay': {
      const payment = formatDollars(getPaymentCents(observation, debt));
      return debt.dueCents > 0
        ? t`Pay ${payment} to a hungry head (${name})`
        : t`Pay ${payment} extra (${name}, ${apr})`;
    }
    case 'payMinimums':
      return t`Pay every minimum`;
    case 'defer':
      return t`Call the lender (${name})`;
    case 'acceptRefinance':
      return t`Swap to the new loan`;
    case 'declineRefinance':
      return t`Keep the old loan at ${apr}`;
    case 'endMonth': {
      const cash = formatDollars(observation.cashCents);
      return t`End the month with ${cash} in the chest`;
    }
  }
}
