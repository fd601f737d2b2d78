import { t } from '@lingui/core/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  canKeepCommitment,
  type CommitmentResponse,
  type KitchenTableMove,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import { getCharacterName } from '@/features/cast/character-names';
import { getMoveLabel } from './kitchen-table-text';

function describeResponse(previous: KitchenTableObservation, response: CommitmentResponse): string {
  const name = getCharacterName(getItemAt(previous.commitments, 0).relativeId);
  if (response === 'keep') return t`You turned up. ${name} will remember that.`;
  if (response === 'break') return t`${name} waited for you. The job was not done.`;
  return canKeepCommitment(previous)
    ? t`You asked first. ${name} sighed, and managed.`
    : t`You owned up. That money is back in the gap.`;
}

/** What the player said or did in `move`, or null when the reply makes it obvious. */
export function getRecap(previous: KitchenTableObservation, move: KitchenTableMove): string | null {
  switch (move.type) {
    case 'talk':
      return getMoveLabel(previous, move);
    case 'discloseLimit':
      return t`“I can share my spare money. The rest is for my goal, and I am keeping it.”`;
    case 'answerRequest':
      return move.isAccepted ? null : t`“I wish I could, but no.”`;
    case 'resolveCommitment':
      return describeResponse(previous, move.response);
    default:
      return null;
  }
}
