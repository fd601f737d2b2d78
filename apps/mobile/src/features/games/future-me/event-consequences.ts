import { t } from '@lingui/core/macro';
import {
  countFundedGoals,
  getEventEffect,
  getPocketSmileChange,
  projectGoals,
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

export function listConsequences(
  observation: FutureMeObservation,
  event: FutureMeEvent,
  move: EventMove,
): Consequence[] {
  const { balancesCents, rule } = observation;
  const effect = getEventEffect(balancesCents, event, move);
  const { smileChange } = effect;
  const pocketSmileChange = getPocketSmileChange(balancesCents, effect);
  const fundedGoalChange =
    countFundedGoals(projectGoals(observation, rule, effect.balancesCents)) -
    countFundedGoals(projectGoals(observation));

  const consequences: Consequence[] = [];
  if (smileChange !== 0) {
    const text = formatSignedChange(smileChange, formatSmileCount);
    consequences.push({ text, isHarmful: smileChange < 0 });
  }
  if (pocketSmileChange > 0) {
    consequences.push({
      text: formatSignedChange(pocketSmileChange, formatSmileCount),
      isHarmful: false,
    });
  } else if (pocketSmileChange < 0) {
    const change = formatSignedChange(pocketSmileChange);
    consequences.push({ text: t`${change} later`, isHarmful: true });
  }
  if (fundedGoalChange !== 0) {
    const isHarmful = fundedGoalChange < 0;
    consequences.push({ text: isHarmful ? t`Goal short` : t`Goal fixed`, isHarmful });
  } else if (move.type === 'transact' && move.accountId !== 'pocket') {
    const amount = formatDollars(event.amountCents);
    const text = event.kind === 'windfall' ? t`Saves ${amount}` : t`Uses ${amount}`;
    consequences.push({ text, isHarmful: false });
  }
  if (effect.feeCents > 0) {
    const fee = formatDollars(effect.feeCents);
    consequences.push({ text: t`${fee} fee`, isHarmful: true });
  }
  return consequences.length > 0 ? consequences : [{ text: t`No change`, isHarmful: false }];
}
