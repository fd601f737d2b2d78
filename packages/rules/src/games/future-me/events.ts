import { countPocketSmiles, listAccountIds } from './accounts.ts';
import type { FutureMeEvent } from './level.ts';
import type { Balances, EventMove, FutureMeObservation } from './state.ts';

export const WITHDRAWAL_FEE_CENTS = 1000;

export interface EventEffect {
  balancesCents: Balances;
  smileChange: number;
  feeCents: number;
}

export function getEventEffect(
  balancesCents: Balances,
  event: FutureMeEvent,
  move: EventMove,
): EventEffect {
  if (move.type === 'skip') {
    const smileChange = event.kind === 'repair' ? -event.smileCount : 0;
    return { balancesCents, smileChange, feeCents: 0 };
  }
  const isDeposit = event.kind === 'windfall';
  const feeCents = !isDeposit && move.accountId === 'locked' ? WITHDRAWAL_FEE_CENTS : 0;
  const changeCents = isDeposit ? event.amountCents : -event.amountCents - feeCents;
  return {
    balancesCents: {
      ...balancesCents,
      [move.accountId]: balancesCents[move.accountId] + changeCents,
    },
    smileChange: event.kind === 'treat' ? event.smileCount : 0,
    feeCents,
  };
}

/** Returns the change in the smiles that the pocket balance will give at the end of the month. */
export function getPocketSmileChange(balancesCents: Balances, effect: EventEffect): number {
  return countPocketSmiles(effect.balancesCents.pocket) - countPocketSmiles(balancesCents.pocket);
}

export function listEventMoves(
  { level, balancesCents }: FutureMeObservation,
  event: FutureMeEvent,
): EventMove[] {
  const moves = listAccountIds(level)
    .map((accountId) => ({ type: 'transact' as const, accountId }))
    .filter(
      (move) => getEventEffect(balancesCents, event, move).balancesCents[move.accountId] >= 0,
    );
  return event.kind === 'windfall' ? moves : [...moves, { type: 'skip' }];
}
