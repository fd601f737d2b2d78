import { t } from '@lingui/core/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  SAVINGS_BONUS_PERCENT,
  WEEKLY_MOOD_COST,
  type PaydayObservation,
  type WeekSummary,
} from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';

export function describeWeekEnd({ savingsBonusCents, impulseSpendCents }: WeekSummary): string {
  const bonus = formatDollars(savingsBonusCents);
  const impulseSpend = formatDollars(impulseSpendCents);
  const bonusText =
    savingsBonusCents > 0
      ? t`I added ${bonus} to your savings.`
      : t`Save $10 and I can add a bonus.`;
  const detailText =
    impulseSpendCents > 0
      ? t`${impulseSpend} of loose Wants money went on snacks.`
      : t`A long week costs ${WEEKLY_MOOD_COST} mood.`;
  return `${bonusText} ${detailText}`;
}

function getEventTip(observation: PaydayObservation): string | null {
  const { level, weekIndex, jarsCents, transferCount } = observation;
  const event = getItemAt(observation.pendingEvents, 0);
  if (level.number > 1) return null;
  if (transferCount === 0 && event.costCents > jarsCents[event.jarId]) {
    return t`That jar is short. Raiding another one is stressful: it costs 1 mood.`;
  }
  if (weekIndex > 0) return null;
  return event.jarId === 'needs'
    ? t`This is a need. Skip it and it costs more later.`
    : t`This is a want. Is the mood worth the price?`;
}

export function getTip(observation: PaydayObservation): string | null {
  const { phase, weekIndex, level, hasHiddenEvent } = observation;
  if (phase === 'event') return getEventTip(observation);
  if (weekIndex > 0) return null;
  if (phase === 'work') return t`Look at what is coming up. How much do you need to earn?`;
  if (hasHiddenEvent) return t`A surprise is coming. A little extra in Needs will catch it.`;
  if (level.number > 1) return null;
  return t`Fill the jars for this week. I add ${SAVINGS_BONUS_PERCENT}% to Savings each Sunday.`;
}
