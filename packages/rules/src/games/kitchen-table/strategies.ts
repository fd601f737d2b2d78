import { findMaxBy, getItemAt } from '../../collections/index.ts';
import type { RelativeId } from './level.ts';
import {
  APPROACH_BY_FEELING,
  canDiscloseLimit,
  canEndRound,
  canKeepCommitment,
  canTalkTo,
  getCue,
  getPendingRequest,
  getSpareCents,
  listContributionsCents,
  listLegalMoves,
} from './moves.ts';
import { findBestPlan, getPlanCostCents } from './planning.ts';
import type { KitchenTableMove, KitchenTableObservation } from './state.ts';

/** Turns that sensible play reserves for agreeing to ideas. */
export const RESERVED_TURN_COUNT = 2;
/** Pip is first because hearing her previews the other ideas. */
const TALK_ORDER: RelativeId[] = ['pip', 'nana', 'kofi'];

/** Hears each first worry, then the deep worry whose previewed idea allows the cheapest plan. */
function chooseRelative(observation: KitchenTableObservation): RelativeId | null {
  const relativeIds = TALK_ORDER.filter((id) => canTalkTo(observation, id));
  if (relativeIds.length === 0) return null;
  const unheardId = relativeIds.find((id) => !getCue(observation, id).isDeep);
  if (unheardId) return unheardId;
  return findMaxBy(relativeIds, (id) => {
    const { previewedIdea } = getCue(observation, id);
    const ideas = previewedIdea ? [...observation.ideas, previewedIdea] : observation.ideas;
    return -getPlanCostCents(observation, findBestPlan(observation, ideas, RESERVED_TURN_COUNT));
  });
}

function chooseTalk(observation: KitchenTableObservation): KitchenTableMove | null {
  const relativeId = chooseRelative(observation);
  if (!relativeId) return null;
  const cue = getCue(observation, relativeId);
  if (cue.requestCents > getSpareCents(observation) && canDiscloseLimit(observation)) {
    return { type: 'discloseLimit' };
  }
  return { type: 'talk', relativeId, approach: APPROACH_BY_FEELING[cue.feeling] };
}

function chooseAgreement(observation: KitchenTableObservation): KitchenTableMove | null {
  const [idea] = findBestPlan(observation, observation.ideas, observation.remainingTurnCount);
  return idea ? { type: 'agree', ideaId: idea.id } : null;
}

function chooseClosingMove(observation: KitchenTableObservation): KitchenTableMove {
  const amountCents = Math.min(observation.gapCents, getSpareCents(observation));
  return amountCents > 0 ? { type: 'contribute', amountCents } : { type: 'endRound' };
}

export function chooseSensibleMove(observation: KitchenTableObservation): KitchenTableMove {
  if (observation.phase === 'request') {
    const isAccepted = getPendingRequest(observation).requestCents <= getSpareCents(observation);
    return { type: 'answerRequest', isAccepted };
  }
  if (observation.phase === 'commitment') {
    const response = canKeepCommitment(observation) ? 'keep' : 'renegotiate';
    return { type: 'resolveCommitment', response };
  }
  const talk = chooseTalk(observation);
  if (talk && observation.remainingTurnCount > RESERVED_TURN_COUNT) return talk;
  return chooseAgreement(observation) ?? talk ?? chooseClosingMove(observation);
}

/** Talks only until the round may end, and never agrees, contributes or keeps a commitment. */
export function chooseIdleMove(observation: KitchenTableObservation): KitchenTableMove {
  const mustTalk = observation.phase === 'talk' && !canEndRound(observation);
  return getItemAt(listLegalMoves(observation), mustTalk ? 0 : -1);
}

/** Pays the gap from the player's own savings instead of discussing it. */
export function chooseBadHabitMove(observation: KitchenTableObservation): KitchenTableMove {
  const amountCents = listContributionsCents(observation).at(-1);
  return observation.phase === 'talk' && amountCents !== undefined
    ? { type: 'contribute', amountCents }
    : chooseIdleMove(observation);
}
