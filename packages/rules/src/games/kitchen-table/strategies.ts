import { findMaxBy, getItemAt } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import { RELATIVE_IDS, type RelativeId } from './level.ts';
import {
  APPROACH_BY_FEELING,
  canAgreeTo,
  canDiscloseLimit,
  canEndRound,
  canKeepCommitment,
  canTalkTo,
  getPendingRequest,
  getSpareCents,
  getUncommittedAfternoonCount,
  listContributionsCents,
  listLegalMoves,
} from './moves.ts';
import type { KitchenTableMove, KitchenTableObservation } from './state.ts';

/** Turns that sensible play reserves for agreeing to ideas. */
export const RESERVED_TURN_COUNT = 2;
const TRUST_PRICE_CENTS = 1100;

/** Pip has no ideas, so she goes last when the turns do not suffice for everyone. */
function getTalkOrder(observation: KitchenTableObservation): RelativeId[] {
  const worryCount = sumBy(RELATIVE_IDS, (relativeId) => observation.worryCounts[relativeId]);
  return worryCount + RESERVED_TURN_COUNT <= observation.remainingTurnCount
    ? ['pip', 'nana', 'kofi']
    : ['nana', 'kofi', 'pip'];
}

function chooseTalk(observation: KitchenTableObservation): KitchenTableMove | null {
  for (const relativeId of getTalkOrder(observation)) {
    const cue = observation.cues[relativeId];
    if (!cue || !canTalkTo(observation, relativeId)) continue;
    if (cue.requestCents > getSpareCents(observation) && canDiscloseLimit(observation)) {
      return { type: 'discloseLimit' };
    }
    return { type: 'talk', relativeId, approach: APPROACH_BY_FEELING[cue.feeling] };
  }
  return null;
}

/**
 * Excludes loans and commitments without free afternoons. Takes the cheapest idea that closes the
 * gap together with the spare savings, or else the one that saves most for its trust cost.
 */
function chooseAgreement(observation: KitchenTableObservation): KitchenTableMove | null {
  const missingCents = observation.gapCents - getSpareCents(observation);
  const afternoonCount = Math.max(0, getUncommittedAfternoonCount(observation));
  const ideas = observation.ideas.filter(
    (idea) =>
      canAgreeTo(observation, idea) &&
      idea.feeBasisPoints === 0 &&
      (idea.commitment?.afternoonCount ?? 0) <= afternoonCount,
  );
  if (missingCents <= 0 || ideas.length === 0) return null;
  const sufficientIdeas = ideas.filter((idea) => idea.savingCents >= missingCents);
  const { id } =
    sufficientIdeas.length > 0
      ? findMaxBy(sufficientIdeas, (idea) => -idea.trustCost)
      : findMaxBy(ideas, (idea) => idea.savingCents - idea.trustCost * TRUST_PRICE_CENTS);
  return { type: 'agree', ideaId: id };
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
