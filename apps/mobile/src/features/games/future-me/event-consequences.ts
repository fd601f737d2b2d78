import { t } from '@lingui/core/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  getEventEffect,
  getPocketSmileChange,
  getSavingsCents,
  projectGoals,
  SMILE_VALUE_CENTS,
  type EventEffect,
  type EventMove,
  type FutureMeEvent,
  type FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import { formatDollars } from '@money-quests/rules/money';
import { formatSignedChange } from '../format';
import { formatSmileCount } from './future-me-text';

interface Consequence {
  text: string;
  isHarmful: boolean;
}

function describeSmileChange(smileChange: number): Consequence {
  const text =
    smileChange === 0 ? t`No extra smiles` : formatSignedChange(smileChange, formatSmileCount);
  return { text, isHarmful: smileChange < 0 };
}

function describePurchase({ kind, amountCents, smileCount }: FutureMeEvent): Consequence {
  if (kind === 'repair') return { text: t`Problem fixed`, isHarmful: false };
  const smiles = formatSmileCount(smileCount);
  const isOverpriced = amountCents > smileCount * SMILE_VALUE_CENTS;
  return isOverpriced
    ? { text: t`Only +${smiles}`, isHarmful: false }
    : describeSmileChange(smileCount);
}

function describePocketCost(pocketSmileChange: number): Consequence {
  if (pocketSmileChange === 0) return { text: t`No other fun lost`, isHarmful: false };
  const change = formatSignedChange(pocketSmileChange);
  return { text: t`${change} from other fun`, isHarmful: true };
}

/** Names the first goal whose projected result `effect` changes, or else the change in savings. */
function describeSavingsChange(observation: FutureMeObservation, effect: EventEffect): Consequence {
  const previousProjections = projectGoals(observation);
  const projections = projectGoals(observation, observation.rule, effect.balancesCents);
  for (const [index, { goal, surplusCents }] of projections.entries()) {
    const { title } = goal;
    const wasFunded = getItemAt(previousProjections, index).surplusCents >= 0;
    const isFunded = surplusCents >= 0;
    if (wasFunded && !isFunded) return { text: t`Puts the ${title} at risk`, isHarmful: true };
    if (!wasFunded && isFunded) return { text: t`${title} back on track`, isHarmful: false };
  }
  const changeCents =
    getSavingsCents(effect.balancesCents) - getSavingsCents(observation.balancesCents);
  const amount = formatDollars(Math.abs(changeCents));
  return changeCents < 0
    ? { text: t`Future Me loses ${amount}`, isHarmful: true }
    : { text: t`Future Me gets ${amount}`, isHarmful: false };
}

/** What `move` gains and what it costs, in at most two short lines. */
export function listConsequences(
  observation: FutureMeObservation,
  event: FutureMeEvent,
  move: EventMove,
): Consequence[] {
  const effect = getEventEffect(observation.balancesCents, event, move);
  if (move.type === 'skip') {
    const amount = formatDollars(event.amountCents);
    const saving = { text: t`Keep your ${amount}`, isHarmful: false };
    return event.kind === 'repair' ? [saving, describeSmileChange(effect.smileChange)] : [saving];
  }
  if (move.accountId === 'pocket') {
    const pocketSmileChange = getPocketSmileChange(observation.balancesCents, effect);
    return event.kind === 'windfall'
      ? [describeSmileChange(pocketSmileChange)]
      : [describePurchase(event), describePocketCost(pocketSmileChange)];
  }
  const savingsChange = describeSavingsChange(observation, effect);
  return event.kind === 'windfall' ? [savingsChange] : [describePurchase(event), savingsChange];
}
