import { plural, t } from '@lingui/core/macro';
import type {
  AccountId,
  FutureMeMove,
  FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import { formatDollars } from '@money-quests/rules/money';

export function getAccountName(accountId: AccountId): string {
  return { pocket: t`Pocket`, easy: t`Easy`, locked: t`Locked` }[accountId];
}

/** Rounds down, so that interest never makes a balance look larger than it is. */
export function formatWholeDollars(cents: number): string {
  return formatDollars(Math.floor(cents / 100) * 100);
}

export function formatSmileCount(smileCount: number): string {
  return plural(smileCount, { one: '# smile', other: '# smiles' });
}

export function describeMove(
  { level, pendingEvent }: FutureMeObservation,
  move: FutureMeMove,
): string {
  if (move.type === 'setRule') {
    const { easyPercent, lockedPercent } = move.rule;
    return level.lockedAprBasisPoints === null
      ? t`Save ${easyPercent}% of each pay`
      : t`Send ${easyPercent}% to Easy and ${lockedPercent}% to Locked`;
  }
  if (move.type === 'skip' || !pendingEvent) return t`Skip it`;
  const amount = formatDollars(pendingEvent.amountCents);
  const account = getAccountName(move.accountId);
  return pendingEvent.kind === 'windfall'
    ? t`Put ${amount} in ${account}`
    : t`Pay ${amount} from ${account}`;
}

export function describeMoment({ monthIndex, pendingEvent }: FutureMeObservation): string {
  const monthNumber = monthIndex + 1;
  const subject = pendingEvent?.title ?? t`Set the valves`;
  return t`Month ${monthNumber}: ${subject}`;
}
