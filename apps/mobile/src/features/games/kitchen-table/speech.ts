import { t } from '@lingui/core/macro';
import { getItemAt, getItemById } from '@money-quests/rules/collections';
import {
  canKeepCommitment,
  DEEP_WORRY_MIN_TRUST,
  getCurrentRound,
  getPendingRequest,
  getSpareCents,
  getUnpaidCents,
  isTutorialRound,
  isWorryLocked,
  type Approach,
  type Feeling,
  type Idea,
  type KitchenTableMove,
  type KitchenTableObservation,
  type RelativeId,
} from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import { getCharacterName } from '@/features/cast/character-names';
import type { BoardProps } from '../game-view';
import { getFeelingName } from './kitchen-table-text';
import { describeIdeaCost } from './move-effects';
import type { Selection } from './selection';

export interface Speech {
  heading: string;
  text: string;
}

function createQuote(relativeId: RelativeId, text: string): Speech {
  return { heading: getCharacterName(relativeId), text: t`“${text}”` };
}

function getAgreementReply(idea: Idea): string {
  if (idea.commitment) return t`You will? Then I am counting on you.`;
  if (idea.feeBasisPoints > 0) return t`That fixes tonight. Let's not think about next week.`;
  return idea.trustCost > 1
    ? t`Ouch. That one hurts. But all right.`
    : t`I can live with that. Pass the tea.`;
}

function getRequestReply(
  { isLimitDisclosed }: KitchenTableObservation,
  isAccepted: boolean,
): string {
  if (isAccepted) return t`Really? Thank you!`;
  return isLimitDisclosed
    ? t`Fair enough. You did say. It was worth a try.`
    : t`Oh. I had got my hopes up. I wish I had known.`;
}

/** Returns null for a move that has no spoken reply. */
function getReply(previous: KitchenTableObservation, move: KitchenTableMove): Speech | null {
  switch (move.type) {
    case 'agree': {
      const idea = getItemById(previous.ideas, move.ideaId);
      return createQuote(idea.relativeId, getAgreementReply(idea));
    }
    case 'contribute':
      return move.amountCents > getSpareCents(previous)
        ? createQuote(
            'nana',
            t`That was for your goal, love. It is kind, but this is not yours to carry.`,
          )
        : createQuote('nana', t`Thank you. That is a fair share, and not a cent more.`);
    case 'discloseLimit':
      return createQuote('nana', t`Good. Now we all know where we stand.`);
    case 'answerRequest':
      return createQuote(
        getPendingRequest(previous).relativeId,
        getRequestReply(previous, move.isAccepted),
      );
    default:
      return null;
  }
}

function getCommitmentSpeech(observation: KitchenTableObservation): Speech {
  const { relativeId, dueText } = getItemAt(observation.commitments, 0);
  const name = getCharacterName(relativeId);
  const pay = formatDollars(observation.shiftPayCents);
  return {
    heading: t`Your promise to ${name} is due`,
    text: canKeepCommitment(observation)
      ? t`“${dueText}” Just then, Rosa offers you ${pay} to scrub trays instead.`
      : t`“${dueText}” But you do not have enough afternoons left.`,
  };
}

/** True when the last move closed the gap with no loan and no withdrawal from the player's goal. */
function wasGapClosedFairly(
  previous: KitchenTableObservation,
  current: KitchenTableObservation,
): boolean {
  const contributedCents = previous.savingsCents - current.savingsCents;
  return (
    previous.gapCents > 0 &&
    getUnpaidCents(current) === 0 &&
    contributedCents <= getSpareCents(previous)
  );
}

/** What is said at the table while nothing is selected. */
export function getTurnSpeech(
  observation: KitchenTableObservation,
  lastTurn: BoardProps<KitchenTableObservation, KitchenTableMove>['lastTurn'],
): Speech {
  const { phase, level, roundIndex, lastRevealedWorry } = observation;
  const round = getCurrentRound(observation);
  if (phase === 'commitment') return getCommitmentSpeech(observation);
  if (lastTurn?.move.type === 'talk' && lastRevealedWorry) {
    return createQuote(lastRevealedWorry.relativeId, lastRevealedWorry.text);
  }
  if (lastTurn && wasGapClosedFairly(lastTurn.observation, observation)) {
    return {
      ...createQuote('nana', round.paidText),
      heading: t`The gap is closed! Nana jumps up.`,
    };
  }
  const reply = lastTurn && getReply(lastTurn.observation, lastTurn.move);
  if (reply) return reply;
  const weekNumber = roundIndex + 1;
  const weekCount = level.rounds.length;
  return {
    ...createQuote('nana', round.text),
    heading: t`Nana, week ${weekNumber} of ${weekCount}`,
  };
}

/** `approach` must be one that fails for `feeling`. */
function describeRejection(name: string, feeling: Feeling, approach: Approach): string {
  switch (feeling) {
    case 'puzzled':
      return approach === 'comfort'
        ? t`${name} wants an answer, not a hug.`
        : t`That does not help ${name} work it out.`;
    case 'ashamed':
      return approach === 'ask'
        ? t`That question makes ${name} want to hide.`
        : t`Pity makes ${name} feel even smaller.`;
    case 'scared':
      return approach === 'ask'
        ? t`${name} is too shaken for questions.`
        : t`Now ${name} has your fears to carry too.`;
  }
}

function describeRelative(observation: KitchenTableObservation, relativeId: RelativeId): Speech {
  const name = getCharacterName(relativeId);
  const cue = observation.cues[relativeId];
  if (!cue) return { heading: name, text: t`${name} has said it all for tonight.` };
  if (observation.remainingTurnCount === 0) {
    return { heading: name, text: t`The pot is empty, and ${name} keeps the worry for now.` };
  }
  if (isWorryLocked(observation, relativeId)) {
    return {
      heading: name,
      text: t`${name} has a deeper worry, but needs ${DEEP_WORRY_MIN_TRUST} hearts to share it.`,
    };
  }
  const failedApproach = observation.relatives[relativeId].failedApproaches.at(-1);
  if (failedApproach) {
    return { heading: describeRejection(name, cue.feeling, failedApproach), text: cue.cueText };
  }
  const feeling = getFeelingName(cue.feeling);
  return {
    heading: isTutorialRound(observation)
      ? t`${name}: ${feeling}. What do you say?`
      : t`What do you say to ${name}?`,
    text: cue.cueText,
  };
}

function describeIdea(observation: KitchenTableObservation, idea: Idea): string {
  if (observation.gapCents === 0) return t`The gap is closed, so nobody needs to do this.`;
  if (observation.remainingTurnCount === 0) return t`There is no tea left to talk this over.`;
  const name = getCharacterName(idea.relativeId);
  const cost = describeIdeaCost(idea);
  const saving = formatDollars(idea.savingCents);
  return observation.relatives[idea.relativeId].trust < idea.trustCost
    ? t`${cost} That is more than ${name} has left.`
    : t`This takes ${saving} off the gap. ${cost}`;
}

export function getSelectionSpeech(
  observation: KitchenTableObservation,
  selection: Selection,
): Speech {
  if (selection.type === 'relative') return describeRelative(observation, selection.relativeId);
  if (selection.type === 'idea') {
    const idea = getItemById(observation.ideas, selection.ideaId);
    return { heading: idea.title, text: describeIdea(observation, idea) };
  }
  const savings = formatDollars(observation.savingsCents);
  const goal = formatDollars(observation.level.goalCents);
  return { heading: t`Your jar`, text: t`It holds ${savings}. Your own goal needs ${goal}.` };
}
