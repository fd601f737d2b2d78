import { t } from '@lingui/core/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  getEventEffect,
  type EventMove,
  type JarId,
  type PaydayEvent,
  type PaydayMove,
  type PaydayObservation,
} from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';

export function getJarName(jarId: JarId): string {
  return { needs: t`Needs`, wants: t`Wants`, savings: t`Savings` }[jarId];
}

function describePayment(event: PaydayEvent, move: EventMove): string {
  const cost = formatDollars(getEventEffect(event, move).costCents);
  if (move.type !== 'swap' || !event.swap) return t`Pay ${cost}`;
  const swapTitle = event.swap.title;
  return t`${swapTitle} for ${cost}`;
}

export function describeEventMove(event: PaydayEvent, move: EventMove): string {
  if (move.type === 'skip') return t`Skip it`;
  const payment = describePayment(event, move);
  if (move.backupJarId === null) return payment;
  const jarName = getJarName(move.backupJarId);
  return t`${payment}, raid ${jarName}`;
}

export function describeMove(observation: PaydayObservation, move: PaydayMove): string {
  if (move.type === 'work') {
    const { shiftCount } = move;
    return t`Work ${shiftCount} shifts`;
  }
  if (move.type === 'split') {
    const needs = formatDollars(move.amountsCents.needs);
    const wants = formatDollars(move.amountsCents.wants);
    const savings = formatDollars(move.amountsCents.savings);
    return t`Put ${needs} in Needs, ${wants} in Wants and ${savings} in Savings`;
  }
  return describeEventMove(getItemAt(observation.pendingEvents, 0), move);
}

export function describeMoment({ weekIndex, phase, pendingEvents }: PaydayObservation): string {
  const weekNumber = weekIndex + 1;
  const subject = phase === 'event' ? getItemAt(pendingEvents, 0).title : t`Payday`;
  return t`Week ${weekNumber}: ${subject}`;
}
