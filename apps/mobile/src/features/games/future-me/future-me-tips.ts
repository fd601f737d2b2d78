import { t } from '@lingui/core/macro';
import {
  MONTHS_PER_PERIOD,
  SMILE_VALUE_CENTS,
  type FutureMeEvent,
  type FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import { formatDollars } from '@money-quests/rules/money';
import { formatSmileCount, formatWholeDollars } from './future-me-text';

export function getRuleTip({ level, monthIndex }: FutureMeObservation): string {
  if (monthIndex > MONTHS_PER_PERIOD)
    return t`Last check-in. Save what the goal needs, and let Now Me enjoy the rest.`;
  if (monthIndex > 0) return t`Check-in! Too much spare? Ease off. Falling short? Open up.`;
  if (level.bufferCents > 0) {
    const buffer = formatDollars(level.bufferCents);
    return t`Things will break this year. Aim for ${buffer} spare on each goal.`;
  }
  if (level.leakThresholdCents !== null) {
    const threshold = formatDollars(level.leakThresholdCents);
    return t`Easy leaks above ${threshold}. Use it for the near goals, and Locked for the last.`;
  }
  return t`Open the valve until no goal is short. What stays in Pocket turns into smiles.`;
}

export function getEventPrompt({ level }: FutureMeObservation, event: FutureMeEvent): string {
  const amount = formatDollars(event.amountCents);
  if (event.kind === 'windfall') return t`Which tank gets the ${amount}?`;
  if (event.kind === 'repair') return t`Which tank pays the ${amount}?`;
  const smileValue = formatDollars(SMILE_VALUE_CENTS);
  return level.number === 1
    ? t`Pick a tank to pay from, or skip it. A smile is worth about ${smileValue} of savings.`
    : t`Worth ${amount}? Pick a tank to pay from.`;
}

/** Describes, for screen readers, the changes that the playback animates. */
export function describeChanges(
  previous: FutureMeObservation,
  current: FutureMeObservation,
): string {
  const sentences = current.goals
    .filter((goal, index) => goal.status !== previous.goals[index]?.status)
    .map(({ title, status }) =>
      status === 'met' ? t`Goal met: ${title}.` : t`Goal missed: ${title}.`,
    );
  if (current.leakedCents > previous.leakedCents) {
    const leak = formatDollars(current.leakedCents - previous.leakedCents);
    sentences.push(t`${leak} leaked from Easy.`);
  }
  const monthNumber = current.monthIndex + 1;
  const smiles = formatSmileCount(current.presentSmileCount);
  const pocket = formatWholeDollars(current.balancesCents.pocket);
  const easy = formatWholeDollars(current.balancesCents.easy);
  sentences.push(
    t`Month ${monthNumber}. Now Me has ${smiles}. Pocket holds ${pocket} and Easy holds ${easy}.`,
  );
  return sentences.join(' ');
}
