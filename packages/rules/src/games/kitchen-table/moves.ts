import { getItemAt, removeDuplicates } from '../../collections/index.ts';
import { sumBy } from '../../math/index.ts';
import { calculatePeriodInterest } from '../../money/index.ts';
import {
  RELATIVE_IDS,
  type Approach,
  type Feeling,
  type KitchenTableLevel,
  type RelativeId,
  type Worry,
} from './level.ts';
import {
  type CommitmentResponse,
  type Cue,
  type Idea,
  type KitchenTableMove,
  type KitchenTableObservation,
  type VisibleState,
} from './state.ts';

export const DEEP_WORRY_MIN_TRUST = 3;
export const BLAME_TRUST_COST = 2;
const GOAL_WITHDRAWAL_CENTS = 3000;

export const APPROACH_BY_FEELING: Record<Feeling, Approach> = {
  puzzled: 'ask',
  ashamed: 'share',
  scared: 'comfort',
};

export function getCurrentRound({
  level,
  roundIndex,
}: VisibleState): KitchenTableLevel['rounds'][number] {
  return getItemAt(level.rounds, roundIndex);
}

/** Only the tutorial round names each feeling and the approach that suits it. */
export function isTutorialRound({ level, roundIndex }: VisibleState): boolean {
  return level.number === 1 && roundIndex === 0;
}

export function getCue({ cues }: KitchenTableObservation, relativeId: RelativeId): Cue {
  const cue = cues[relativeId];
  if (!cue) throw new RangeError(`relativeId "${relativeId}" has no unrevealed worry`);
  return cue;
}

/** Returns the relatives whose first worry of the round is still unrevealed. */
export function listUnheardRelativeIds({ cues }: KitchenTableObservation): RelativeId[] {
  return RELATIVE_IDS.filter((relativeId) => cues[relativeId]?.isDeep === false);
}

export function getSpareCents({ savingsCents, level }: VisibleState): number {
  return Math.max(0, savingsCents - level.goalCents);
}

/** Negative when the player has committed more afternoons than are free. */
export function getUncommittedAfternoonCount(state: VisibleState): number {
  return state.freeAfternoonCount - sumBy(state.commitments, (item) => item.afternoonCount);
}

/** Returns 0 for an idea that is not a loan. */
export function getRepaymentCents({ savingCents, feeBasisPoints }: Idea): number {
  if (feeBasisPoints === 0) return 0;
  return savingCents + calculatePeriodInterest(savingCents, feeBasisPoints);
}

export function getPendingRequest({ phase, lastRevealedWorry }: VisibleState): Worry {
  if (phase !== 'request' || !lastRevealedWorry) {
    throw new RangeError(`no request is pending in phase "${phase}"`);
  }
  return lastRevealedWorry;
}

export function getRequestTrustChange(state: VisibleState, isAccepted: boolean): number {
  if (isAccepted) return 1;
  return state.isLimitDisclosed ? 0 : -1;
}

export function canKeepCommitment({ commitments, freeAfternoonCount }: VisibleState): boolean {
  return getItemAt(commitments, 0).afternoonCount <= freeAfternoonCount;
}

export interface CommitmentEffect {
  trustChange: number;
  earnedCents: number;
  /** The saving that returns to the gap because nobody did the work. */
  lostSavingCents: number;
}

export function getCommitmentEffect(
  state: VisibleState,
  response: CommitmentResponse,
): CommitmentEffect {
  if (response === 'keep') return { trustChange: 1, earnedCents: 0, lostSavingCents: 0 };
  const { savingCents } = getItemAt(state.commitments, 0);
  const hasTime = canKeepCommitment(state);
  const earnedCents = hasTime ? state.shiftPayCents : 0;
  if (response === 'break') return { trustChange: -2, earnedCents, lostSavingCents: savingCents };
  return { trustChange: -1, earnedCents, lostSavingCents: hasTime ? 0 : savingCents };
}

export function isWorryLocked(
  { cues, relatives }: KitchenTableObservation,
  relativeId: RelativeId,
): boolean {
  return cues[relativeId]?.isDeep === true && relatives[relativeId].trust < DEEP_WORRY_MIN_TRUST;
}

export function canTalkTo(observation: KitchenTableObservation, relativeId: RelativeId): boolean {
  return (
    observation.remainingTurnCount > 0 &&
    observation.cues[relativeId] !== null &&
    !isWorryLocked(observation, relativeId)
  );
}

export function canAgreeTo(state: VisibleState, idea: Idea): boolean {
  return (
    state.gapCents > 0 &&
    state.remainingTurnCount > 0 &&
    state.relatives[idea.relativeId].trust >= idea.trustCost
  );
}

export function canDiscloseLimit(observation: KitchenTableObservation): boolean {
  const { cues, isLimitDisclosed, remainingTurnCount } = observation;
  const isRequestVisible = RELATIVE_IDS.some((relativeId) => cues[relativeId]?.requestCents);
  return isRequestVisible && !isLimitDisclosed && remainingTurnCount > 0;
}

export function canEndRound(observation: KitchenTableObservation): boolean {
  return (
    observation.gapCents === 0 ||
    !RELATIVE_IDS.some((relativeId) => canTalkTo(observation, relativeId))
  );
}

/** The spare savings without and with a withdrawal from the goal, each capped at the gap. */
export function listContributionsCents(state: VisibleState): number[] {
  const spareCents = getSpareCents(state);
  const amountsCents = [spareCents, spareCents + GOAL_WITHDRAWAL_CENTS].map((cents) =>
    Math.min(cents, state.savingsCents, state.gapCents),
  );
  return removeDuplicates(amountsCents).filter((cents) => cents > 0);
}

function listTalkPhaseMoves(observation: KitchenTableObservation): KitchenTableMove[] {
  const moves: KitchenTableMove[] = [];
  for (const relativeId of RELATIVE_IDS) {
    if (!canTalkTo(observation, relativeId)) continue;
    const { failedApproaches } = observation.relatives[relativeId];
    for (const approach of getCue(observation, relativeId).approachOrder) {
      if (!failedApproaches.includes(approach)) moves.push({ type: 'talk', relativeId, approach });
    }
  }
  for (const idea of observation.ideas) {
    if (canAgreeTo(observation, idea)) moves.push({ type: 'agree', ideaId: idea.id });
  }
  for (const amountCents of listContributionsCents(observation)) {
    moves.push({ type: 'contribute', amountCents });
  }
  if (canDiscloseLimit(observation)) moves.push({ type: 'discloseLimit' });
  if (canEndRound(observation)) moves.push({ type: 'endRound' });
  return moves;
}

function listCommitmentResponses(state: VisibleState): CommitmentResponse[] {
  return canKeepCommitment(state) ? ['keep', 'renegotiate', 'break'] : ['renegotiate', 'break'];
}

export function listLegalMoves(observation: KitchenTableObservation): KitchenTableMove[] {
  switch (observation.phase) {
    case 'talk':
      return listTalkPhaseMoves(observation);
    case 'request': {
      const isAffordable = getPendingRequest(observation).requestCents <= observation.savingsCents;
      const answers = isAffordable ? [true, false] : [false];
      return answers.map((isAccepted) => ({ type: 'answerRequest', isAccepted }));
    }
    case 'commitment':
      return listCommitmentResponses(observation).map((response) => ({
        type: 'resolveCommitment',
        response,
      }));
    case 'finished':
      return [];
  }
}
