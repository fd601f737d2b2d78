import { t } from '@lingui/core/macro';
import {
  canDiscloseLimit,
  canTalkTo,
  getSpareCents,
  RELATIVE_IDS,
  RESERVED_TURN_COUNT,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';

function getFirstRoundTip(observation: KitchenTableObservation): string | null {
  const { counts, gapCents, ideas } = observation;
  if (gapCents === 0) return null;
  if (gapCents <= getSpareCents(observation))
    return t`So close! Press your jar to add spare money. It takes no tea.`;
  if (!RELATIVE_IDS.some((relativeId) => canTalkTo(observation, relativeId))) {
    return ideas.length > 0 && observation.remainingTurnCount > 0
      ? t`Now press an idea. Spend few hearts, and watch out for any that cost more later!`
      : null;
  }
  if (counts.heardWorries === 0) return t`Press someone with a cloud. Each try uses a cup of tea.`;
  return ideas.length > 0
    ? t`Keep listening. Purple clouds hide the big ideas.`
    : t`Listening earns a heart. Now try Nana or Kofi.`;
}

export function getTip(observation: KitchenTableObservation): string | null {
  const { level, phase, roundIndex, remainingTurnCount, gapCents, ideas, cues } = observation;
  if (phase !== 'talk') return null;
  const spareCents = getSpareCents(observation);
  if (remainingTurnCount === RESERVED_TURN_COUNT && gapCents > spareCents && ideas.length > 0) {
    return t`The pot is nearly empty. Each idea needs a cup too!`;
  }
  if (level.number === 1 && roundIndex === 0) return getFirstRoundTip(observation);
  if (level.number === 1 && remainingTurnCount === level.turnsPerRound) {
    return t`No labels now. Read their faces, or talk to me and I will tell.`;
  }
  if (roundIndex > 0) return null;
  const hasLargeRequest = RELATIVE_IDS.some((id) => (cues[id]?.requestCents ?? 0) > spareCents);
  if (hasLargeRequest && canDiscloseLimit(observation)) {
    return t`A coin means they will ask for money. Press your jar first!`;
  }
  if (level.number === 2 && gapCents > 0 && ideas.some((idea) => idea.commitment)) {
    return t`Calendar ideas cost no hearts. But count your afternoons.`;
  }
  return null;
}
