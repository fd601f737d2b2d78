import type {
  KitchenTableMove,
  KitchenTableObservation,
  RelativeId,
} from '@money-quests/rules/games/kitchen-table';

/** The object on the board whose moves are shown. */
export type Selection =
  { type: 'relative'; relativeId: RelativeId } | { type: 'idea'; ideaId: string } | { type: 'jar' };

/** Keeps a relative selected after a failed approach, so that the player can try another. */
export function getRetrySelection(
  { relatives }: KitchenTableObservation,
  lastMove: KitchenTableMove | undefined,
): Selection | null {
  if (lastMove?.type !== 'talk') return null;
  const { relativeId } = lastMove;
  return relatives[relativeId].failedApproaches.length > 0
    ? { type: 'relative', relativeId }
    : null;
}

/** Whether `move` gets a card under `selection`. Ending the round has its own button. */
export function isMoveShown(move: KitchenTableMove, selection: Selection | null): boolean {
  switch (move.type) {
    case 'talk':
      return selection?.type === 'relative' && selection.relativeId === move.relativeId;
    case 'agree':
      return selection?.type === 'idea' && selection.ideaId === move.ideaId;
    case 'contribute':
    case 'discloseLimit':
      return selection?.type === 'jar';
    case 'answerRequest':
    case 'resolveCommitment':
      return true;
    case 'endRound':
      return false;
  }
}
