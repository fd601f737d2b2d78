import { plural, t } from '@lingui/core/macro';
import {
  WITHDRAWAL_FEE_CENTS,
  type AccountId,
  type EventMove,
  type FutureMeEvent,
  type FutureMeLevel,
  type FutureMeMove,
  type FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import { roundUpToMultiple } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';

export function getAccountName(level: FutureMeLevel, accountId: AccountId): string {
  const easy = level.lockedAprBasisPoints === null ? t`Savings` : t`Easy savings`;
  return { pocket: t`Pocket`, easy, locked: t`Locked` }[accountId];
}

export function formatShortfall(shortfallCents: number): string {
  const shortfall = formatDollars(roundUpToMultiple(shortfallCents, 100));
  return t`${shortfall} short`;
}

/** Rounds down, so that interest never makes a balance look larger than it is. */
export function formatWholeDollars(cents: number): string {
  return formatDollars(Math.floor(cents / 100) * 100);
}

export function formatSmileCount(smileCount: number): string {
  return plural(smileCount, { one: '# smile', other: '# smiles' });
}

export function getEventMoveLabel(
  level: FutureMeLevel,
  event: FutureMeEvent,
  move: EventMove,
): string {
  if (move.type === 'skip') return event.kind === 'repair' ? t`Leave it for now` : t`Say no thanks`;
  if (event.kind === 'windfall') {
    return { pocket: t`Spend it now`, easy: t`Save it`, locked: t`Lock it away` }[move.accountId];
  }
  const fee = formatDollars(WITHDRAWAL_FEE_CENTS);
  return {
    pocket: t`Pay from Pocket`,
    easy: level.lockedAprBasisPoints === null ? t`Pay from Savings` : t`Use Easy savings`,
    locked: t`Unlock: ${fee} fee`,
  }[move.accountId];
}

export function describeMove(
  { level, pendingEvent }: FutureMeObservation,
  move: FutureMeMove,
): string {
  if (move.type === 'setRule') {
    const { easyPercent, lockedPercent } = move.rule;
    return level.lockedAprBasisPoints === null
      ? t`Save ${easyPercent}% of each pay`
      : t`Send ${easyPercent}% to Easy savings and ${lockedPercent}% to Locked`;
  }
  if (move.type === 'skip' || !pendingEvent) return t`Skip it`;
  const amount = formatDollars(pendingEvent.amountCents);
  const account = getAccountName(level, move.accountId);
  return pendingEvent.kind === 'windfall'
    ? t`Put ${amount} in ${account}`
    : t`Pay ${amount} from ${account}`;
}

export function describeMoment({ monthIndex, pendingEvent }: FutureMeObservation): string {
  const monthNumber = monthIndex + 1;
  const subject = pendingEvent?.title ?? t`How much to save`;
  return t`Month ${monthNumber}: ${subject}`;
}
