import { plural, t } from '@lingui/core/macro';
import { getItemAt, getItemById } from '@money-quests/rules/collections';
import {
  canKeepCommitment,
  getCue,
  getPendingRequest,
  type CommitmentResponse,
  type Feeling,
  type Idea,
  type KitchenTableMove,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';

export function getFeelingName(feeling: Feeling): string {
  return { puzzled: t`Puzzled`, ashamed: t`Ashamed`, scared: t`Scared` }[feeling];
}

export function describeIdeaFigures({ savingCents, trustCost, commitment }: Idea): string {
  const afternoonCount = commitment?.afternoonCount ?? 0;
  const cost = commitment ? t`${afternoonCount} of your afternoons` : describeHearts(trustCost);
  return `${formatDollars(savingCents)}, ${cost}`;
}

export function describeHearts(heartCount: number): string {
  return plural(heartCount, { one: '# heart', other: '# hearts' });
}

function getResponseLabel(
  observation: KitchenTableObservation,
  response: CommitmentResponse,
): string {
  if (response === 'keep') return t`Keep your promise`;
  if (response === 'break') return t`Don't turn up`;
  return canKeepCommitment(observation) ? t`Ask to be let off` : t`Admit you can't`;
}

/** The label of the move's button, which is shown next to the move's subject. */
export function getMoveLabel(observation: KitchenTableObservation, move: KitchenTableMove): string {
  switch (move.type) {
    case 'talk': {
      const text = getCue(observation, move.relativeId).openingLines[move.approach];
      return t`“${text}”`;
    }
    case 'agree':
      return getItemById(observation.ideas, move.ideaId).commitment
        ? t`Promise it`
        : t`Agree to it`;
    case 'contribute': {
      const amount = formatDollars(move.amountCents);
      return t`Chip in ${amount}`;
    }
    case 'discloseLimit':
      return t`Say your limit`;
    case 'answerRequest': {
      const amount = formatDollars(getPendingRequest(observation).requestCents);
      return move.isAccepted ? t`Give ${amount}` : t`Say no`;
    }
    case 'endRound':
      return t`End the evening`;
    case 'resolveCommitment':
      return getResponseLabel(observation, move.response);
  }
}

export function describeMove(observation: KitchenTableObservation, move: KitchenTableMove): string {
  const label = getMoveLabel(observation, move);
  if (move.type === 'talk') {
    const { cueText } = getCue(observation, move.relativeId);
    return t`${cueText} Say ${label}`;
  }
  if (move.type !== 'agree') return label;
  const { title, savingCents } = getItemById(observation.ideas, move.ideaId);
  const saving = formatDollars(savingCents);
  return t`${label}: ${title}, for ${saving}`;
}

export function describeMoment(observation: KitchenTableObservation): string {
  const { phase, commitments, remainingTurnCount } = observation;
  const weekNumber = observation.roundIndex + 1;
  const gap = formatDollars(observation.gapCents);
  const subject =
    phase === 'commitment'
      ? getItemAt(commitments, 0).title
      : t`a gap of ${gap}, ${plural(remainingTurnCount, { one: '# cup left', other: '# cups left' })}`;
  return t`Week ${weekNumber}: ${subject}`;
}
