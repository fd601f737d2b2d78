import { getItemAt, getItemById } from '../../collections/index.ts';
import type { Approach, RelativeId } from './level.ts';
import {
  APPROACH_BY_FEELING,
  BLAME_TRUST_COST,
  canKeepCommitment,
  getCommitmentEffect,
  getPendingRequest,
  getRepaymentCents,
  getRequestTrustChange,
} from './moves.ts';
import { advanceAfterRound, endRound } from './rounds.ts';
import {
  getWorryIdea,
  type CommitmentResponse,
  type KitchenTableMove,
  type KitchenTableState,
} from './state.ts';
import { changeTrust, incrementCount, updateRelative } from './updates.ts';

function revealWorry(state: KitchenTableState, relativeId: RelativeId): KitchenTableState {
  const queue = state.worryQueues[relativeId];
  const worry = getItemAt(queue, 0);
  const idea = getWorryIdea(worry);
  return {
    ...updateRelative(state, relativeId, { failedApproaches: [] }),
    phase: worry.requestCents > 0 ? 'request' : 'talk',
    worryQueues: { ...state.worryQueues, [relativeId]: queue.slice(1) },
    ideas: idea ? [...state.ideas, idea] : state.ideas,
    lastRevealedWorry: worry,
  };
}

function applyTalk(
  state: KitchenTableState,
  relativeId: RelativeId,
  approach: Approach,
): KitchenTableState {
  if (approach === 'blame') {
    const nextState = changeTrust(revealWorry(state, relativeId), relativeId, -BLAME_TRUST_COST);
    return incrementCount(incrementCount(nextState, 'blames'), 'missedWorries');
  }
  const { feeling } = getItemAt(state.worryQueues[relativeId], 0);
  if (approach !== APPROACH_BY_FEELING[feeling]) {
    const failedApproaches = [...state.relatives[relativeId].failedApproaches, approach];
    return updateRelative(state, relativeId, { failedApproaches });
  }
  const nextState = changeTrust(revealWorry(state, relativeId), relativeId, 1);
  return {
    ...incrementCount(nextState, 'heardWorries'),
    areIdeasPreviewed: state.areIdeasPreviewed || relativeId === 'pip',
  };
}

function applyAgreement(state: KitchenTableState, ideaId: string): KitchenTableState {
  const idea = getItemById(state.ideas, ideaId);
  const { relativeId, title, savingCents, commitment } = idea;
  const nextState = {
    ...changeTrust(state, relativeId, -idea.trustCost),
    gapCents: Math.max(0, state.gapCents - savingCents),
    deferredCents: state.deferredCents + getRepaymentCents(idea),
    ideas: state.ideas.filter(({ id }) => id !== ideaId),
    commitments: commitment
      ? [...state.commitments, { ...commitment, relativeId, title, savingCents }]
      : state.commitments,
  };
  return idea.feeBasisPoints > 0 ? incrementCount(nextState, 'loans') : nextState;
}

function applyRequestAnswer(state: KitchenTableState, isAccepted: boolean): KitchenTableState {
  const { relativeId, requestCents } = getPendingRequest(state);
  return {
    ...changeTrust(state, relativeId, getRequestTrustChange(state, isAccepted)),
    phase: 'talk',
    savingsCents: state.savingsCents - (isAccepted ? requestCents : 0),
  };
}

function resolveCommitment(
  state: KitchenTableState,
  response: CommitmentResponse,
): KitchenTableState {
  const { relativeId, afternoonCount } = getItemAt(state.commitments, 0);
  const { trustChange, earnedCents, lostSavingCents } = getCommitmentEffect(state, response);
  let nextState = changeTrust(state, relativeId, trustChange);
  if (response === 'keep') nextState = incrementCount(nextState, 'keptCommitments');
  if (lostSavingCents > 0) nextState = incrementCount(nextState, 'failedCommitments');
  return advanceAfterRound({
    ...nextState,
    gapCents: state.gapCents + lostSavingCents,
    savingsCents: state.savingsCents + earnedCents,
    // Working the shift takes the same afternoons as keeping the commitment.
    freeAfternoonCount: state.freeAfternoonCount - (canKeepCommitment(state) ? afternoonCount : 0),
    commitments: state.commitments.slice(1),
  });
}

function consumeTurn(state: KitchenTableState): KitchenTableState {
  return { ...state, remainingTurnCount: state.remainingTurnCount - 1 };
}

export function applyMove(state: KitchenTableState, move: KitchenTableMove): KitchenTableState {
  switch (move.type) {
    case 'talk':
      return applyTalk(consumeTurn(state), move.relativeId, move.approach);
    case 'agree':
      return applyAgreement(consumeTurn(state), move.ideaId);
    case 'discloseLimit':
      return { ...consumeTurn(state), isLimitDisclosed: true };
    case 'contribute':
      return {
        ...state,
        gapCents: state.gapCents - move.amountCents,
        savingsCents: state.savingsCents - move.amountCents,
      };
    case 'answerRequest':
      return applyRequestAnswer(state, move.isAccepted);
    case 'endRound':
      return endRound(state);
    case 'resolveCommitment':
      return resolveCommitment(state, move.response);
  }
}
