import { t } from '@lingui/core/macro';
import { getItemById } from '@money-quests/rules/collections';
import {
  BLAME_TRUST_COST,
  getCommitmentEffect,
  getPendingRequest,
  getRepaymentCents,
  getRequestTrustChange,
  getSpareCents,
  isTutorialRound,
  LATE_FEE_CENTS,
  listUnheardRelativeIds,
  type Approach,
  type CommitmentEffect,
  type Idea,
  type KitchenTableMove,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import { getCharacterName } from '@/features/cast/character-names';
import { formatSignedChange } from '../format';
import { describeHearts } from './kitchen-table-text';

function describeTrustChange(trustChange: number): string {
  return trustChange === 0 ? t`No hearts lost` : formatSignedChange(trustChange, describeHearts);
}

function describeApproach(approach: Approach): string {
  const trustChange = describeTrustChange(-BLAME_TRUST_COST);
  return {
    ask: t`Ask if puzzled`,
    share: t`Own up if ashamed`,
    comfort: t`Comfort if scared`,
    blame: t`Blame: ${trustChange}`,
  }[approach];
}

export function describeIdeaCost(idea: Idea): string {
  if (idea.commitment) {
    const { afternoonCount } = idea.commitment;
    return t`It takes ${afternoonCount} of your afternoons.`;
  }
  const repayment = formatDollars(getRepaymentCents(idea));
  if (idea.feeBasisPoints > 0) return t`It comes back as ${repayment} next week.`;
  const name = getCharacterName(idea.relativeId);
  const hearts = describeHearts(idea.trustCost);
  return idea.trustCost > 0 ? t`It costs ${name} ${hearts}.` : t`${name} does not mind at all.`;
}

function describeWithdrawal(observation: KitchenTableObservation, amountCents: number): string {
  const goalCents = amountCents - getSpareCents(observation);
  const goalAmount = formatDollars(goalCents);
  return goalCents > 0 ? t`${goalAmount} from your goal` : t`Your goal is safe`;
}

function listCommitmentEffects({
  trustChange,
  earnedCents,
  lostSavingCents,
}: CommitmentEffect): string[] {
  const pay = formatDollars(earnedCents);
  const lostSaving = formatDollars(lostSavingCents);
  const effects = [describeTrustChange(trustChange)];
  if (earnedCents > 0) effects.push(t`You earn ${pay}`);
  if (lostSavingCents > 0) effects.push(t`Gap +${lostSaving}`);
  return effects;
}

function listRoundEndEffects(observation: KitchenTableObservation): string[] {
  const lateFee = formatDollars(LATE_FEE_CENTS);
  const effects =
    observation.gapCents > 0 ? [t`The gap would stay, plus a ${lateFee} late fee`] : [];
  if (listUnheardRelativeIds(observation).length > 0) {
    effects.push(t`Anyone unheard would lose a heart`);
  }
  return effects;
}

/** Short phrases that preview what `move` does. */
export function listMoveEffects(
  observation: KitchenTableObservation,
  move: KitchenTableMove,
): string[] {
  switch (move.type) {
    case 'talk':
      return isTutorialRound(observation) ? [describeApproach(move.approach)] : [];
    case 'agree': {
      const { savingCents } = getItemById(observation.ideas, move.ideaId);
      const gap = formatDollars(Math.max(0, observation.gapCents - savingCents));
      return [t`Takes 1 cup`, t`The gap falls to ${gap}`];
    }
    case 'contribute':
      return [describeWithdrawal(observation, move.amountCents)];
    case 'discloseLimit':
      return [t`Takes 1 cup`, t`Saying no is free tonight`];
    case 'answerRequest': {
      const trustText = describeTrustChange(getRequestTrustChange(observation, move.isAccepted));
      const { requestCents } = getPendingRequest(observation);
      return move.isAccepted
        ? [trustText, describeWithdrawal(observation, requestCents)]
        : [trustText];
    }
    case 'endRound':
      return listRoundEndEffects(observation);
    case 'resolveCommitment':
      return listCommitmentEffects(getCommitmentEffect(observation, move.response));
  }
}
