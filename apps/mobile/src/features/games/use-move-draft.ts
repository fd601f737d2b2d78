import { useState } from 'react';

/** Holds the unconfirmed input of the next move. It resets to `emptyDraft` after each move. */
export function useMoveDraft<Draft>(
  moveCount: number,
  emptyDraft: Draft,
): [draft: Draft, setDraft: (draft: Draft) => void] {
  const [state, setState] = useState({ moveCount, draft: emptyDraft });
  return [
    state.moveCount === moveCount ? state.draft : emptyDraft,
    (draft) => setState({ moveCount, draft }),
  ];
}
