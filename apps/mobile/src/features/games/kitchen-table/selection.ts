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

/** A move that concerns no object on the board is shown whatever the selection. */
export function isMoveShown(move: KitchenTableMove, selection: Selection | null): boolean {
  switch (move.type) {
    case 'talk':
      return selection?.type === 'relative' && selection.relativeId === move.relativeId;
    case 'agree':
      return selection?.type === 'idea' && selection.ideaId === move.ideaId;
    case 'contribute':
    case 'discloseLimit':
      return selection?.type === 'jar';
    default:
      return true;
  }
}
