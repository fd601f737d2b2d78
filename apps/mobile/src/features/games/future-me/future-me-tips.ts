import { t } from '@lingui/core/macro';
import { MONTHS_PER_PERIOD, type FutureMeObservation } from '@money-quests/rules/games/future-me';
import { formatDollars } from '@money-quests/rules/money';
import { formatSmileCount, formatWholeDollars, getAccountName } from './future-me-text';

/** The first turn of the first level hides every figure that its decision does not need. */
export function isTutorialTurn({ level, monthIndex, phase }: FutureMeObservation): boolean {
  return level.number === 1 && monthIndex === 0 && phase === 'rule';
}

export function getRuleTip({ level, monthIndex }: FutureMeObservation): string {
  if (monthIndex > MONTHS_PER_PERIOD)
    return t`Last check-in. Save what the goal needs, and let Now Me enjoy the rest.`;
  if (monthIndex > 0) return t`Check-in! You can change how much you save, or keep it the same.`;
  if (level.bufferCents > 0) {
    const buffer = formatDollars(level.bufferCents);
    return t`Things will break this year. Aim for ${buffer} spare on each goal.`;
  }
  if (level.leakThresholdCents !== null) {
    const threshold = formatDollars(level.leakThresholdCents);
    return t`Easy savings leak above ${threshold}. Locked opens only for the last goal.`;
  }
  return t`Fun and goals both win smiles.`;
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
    sentences.push(t`${leak} leaked from Easy savings.`);
  }
  const monthNumber = current.monthIndex + 1;
  const smiles = formatSmileCount(current.presentSmileCount);
  const pocket = formatWholeDollars(current.balancesCents.pocket);
  const easy = formatWholeDollars(current.balancesCents.easy);
  const easyName = getAccountName(current.level, 'easy');
  sentences.push(
    t`Month ${monthNumber}. Now Me has ${smiles}. Pocket: ${pocket}. ${easyName}: ${easy}.`,
  );
  return sentences.join(' ');
}
