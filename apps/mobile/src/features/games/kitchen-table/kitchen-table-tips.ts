import { t } from '@lingui/core/macro';
import {
  canAgreeTo,
  canDiscloseLimit,
  canTalkTo,
  getCurrentRound,
  getSpareCents,
  isTutorialRound,
  listUnheardRelativeIds,
  RELATIVE_IDS,
  RESERVED_TURN_COUNT,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';

function shouldDiscloseLimit(observation: KitchenTableObservation): boolean {
  const spareCents = getSpareCents(observation);
  return (
    canDiscloseLimit(observation) &&
    RELATIVE_IDS.some((id) => (observation.cues[id]?.requestCents ?? 0) > spareCents)
  );
}

/** False when the jar's only moves would withdraw from the player's goal. */
export function hasUsefulJarMove(observation: KitchenTableObservation): boolean {
  const canContributeSpare = observation.gapCents > 0 && getSpareCents(observation) > 0;
  return canContributeSpare || shouldDiscloseLimit(observation);
}

function getMechanicTip(observation: KitchenTableObservation): string | null {
  const { roundIndex, remainingTurnCount, counts, ideas } = observation;
  if (roundIndex === 0 && shouldDiscloseLimit(observation)) {
    return t`A coin means they will ask for money. Press your jar first!`;
  }
  if (isTutorialRound(observation) && counts.heardWorries === 0 && ideas.length === 0) {
    return t`Press someone with a cloud. Each try uses a cup of tea.`;
  }
  if (
    observation.areIdeasPreviewed &&
    observation.lastRevealedWorry?.relativeId === 'pip' &&
    remainingTurnCount > RESERVED_TURN_COUNT
  ) {
    return t`Now each cloud shows what its idea is worth. Press a face.`;
  }
  if (roundIndex > 0 && remainingTurnCount === getCurrentRound(observation).turnCount) {
    return t`Less tea tonight! Press a face. I know what each idea is worth.`;
  }
  return null;
}

function getIdeaTip(observation: KitchenTableObservation, canTalk: boolean): string {
  if (observation.remainingTurnCount <= RESERVED_TURN_COUNT) {
    return t`The pot is nearly empty! Press an idea. Each one takes a cup too.`;
  }
  if (!canTalk) return t`Now press an idea. Watch out for any that cost more later!`;
  return listUnheardRelativeIds(observation).length > 0
    ? t`Press a face to hear more, or press an idea to use it.`
    : t`Purple clouds hide the big ideas. Press a face, or use an idea you have.`;
}

/** Names what can be pressed next. Returns null outside the `talk` phase, where all moves are shown. */
export function getTip(observation: KitchenTableObservation): string | null {
  const { phase, gapCents, ideas } = observation;
  if (phase !== 'talk') return null;
  const canTalk = RELATIVE_IDS.some((id) => canTalkTo(observation, id));
  const spareCents = getSpareCents(observation);
  if (gapCents === 0) {
    return canTalk
      ? t`There is tea left. Press a face to listen, or end the evening.`
      : t`No gap left! You can end the evening.`;
  }
  if (gapCents <= spareCents)
    return t`So close! Press your jar to add spare money. It takes no tea.`;
  const mechanicTip = canTalk ? getMechanicTip(observation) : null;
  if (mechanicTip) return mechanicTip;
  // A tip must not recommend the ideas when all of them are loans.
  const hasUsefulIdea = ideas.some(
    (idea) => idea.feeBasisPoints === 0 && canAgreeTo(observation, idea),
  );
  if (hasUsefulIdea) return getIdeaTip(observation, canTalk);
  if (canTalk) return t`Press someone with a cloud. Listening is how we find ideas.`;
  return spareCents > 0
    ? t`Press your jar to add spare money, or end the evening.`
    : t`We did what we could. You can end the evening.`;
}
