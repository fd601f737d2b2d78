import { getItemAt } from '../../collections/index.ts';
import { createRandom } from '../../random/index.ts';
import { APPROACHES, type KitchenTableLevel } from './level.ts';
import { listUnheardRelativeIds } from './moves.ts';
import { getObservation, mapRelatives, type DealtRound, type KitchenTableState } from './state.ts';
import { changeTrust, incrementCount } from './updates.ts';

export const LATE_FEE_CENTS = 500;

function dealRounds(level: KitchenTableLevel, seed: number): DealtRound[] {
  const random = createRandom(seed);
  const worries = random.shuffleItems(level.worries);
  return level.rounds.map((round, roundIndex) => ({
    gapCents: random.pickItem(round.gapOptionsCents),
    freeAfternoonCount: random.pickItem(level.freeAfternoonOptions),
    shiftPayCents: random.pickItem(level.shiftPayOptionsCents),
    worryQueues: mapRelatives((relativeId) => {
      const ownWorries = worries.filter((worry) => worry.relativeId === relativeId);
      const firstWorry = ownWorries.filter((worry) => !worry.isDeep)[roundIndex];
      const deepWorry = ownWorries.filter((worry) => worry.isDeep)[roundIndex];
      return [firstWorry, deepWorry]
        .filter((worry) => worry !== undefined)
        .map((worry) => ({ ...worry, approachOrder: random.shuffleItems(APPROACHES) }));
    }),
  }));
}

function startRound(state: KitchenTableState, roundIndex: number): KitchenTableState {
  const { level } = state;
  const dealtRound = getItemAt(state.dealtRounds, roundIndex);
  return {
    ...state,
    ...dealtRound,
    phase: 'talk',
    roundIndex,
    remainingTurnCount: getItemAt(level.rounds, roundIndex).turnCount,
    gapCents: state.gapCents + state.deferredCents + dealtRound.gapCents,
    deferredCents: 0,
    savingsCents: state.savingsCents + level.incomePerRoundCents,
    relatives: mapRelatives((id) => ({ ...state.relatives[id], failedApproaches: [] })),
    isLimitDisclosed: false,
    areIdeasPreviewed: false,
  };
}

/** Moves to the next due commitment, else to the next round, else to the end of the game. */
export function advanceAfterRound(state: KitchenTableState): KitchenTableState {
  if (state.commitments.length > 0) return { ...state, phase: 'commitment' };
  if (state.roundIndex === state.dealtRounds.length - 1) return { ...state, phase: 'finished' };
  return startRound(state, state.roundIndex + 1);
}

export function endRound(state: KitchenTableState): KitchenTableState {
  let nextState = state;
  for (const relativeId of listUnheardRelativeIds(getObservation(state))) {
    nextState = changeTrust(nextState, relativeId, -1);
    nextState = incrementCount(nextState, 'missedWorries');
  }
  return advanceAfterRound({
    ...nextState,
    gapCents: state.gapCents > 0 ? state.gapCents + LATE_FEE_CENTS : 0,
    ideas: [],
    worryQueues: mapRelatives(() => []),
    lastRevealedWorry: null,
  });
}

export function createInitialState(level: KitchenTableLevel, seed: number): KitchenTableState {
  const emptyState: KitchenTableState = {
    level,
    dealtRounds: dealRounds(level, seed),
    worryQueues: mapRelatives(() => []),
    phase: 'talk',
    roundIndex: 0,
    remainingTurnCount: 0,
    gapCents: 0,
    deferredCents: 0,
    savingsCents: level.goalCents,
    relatives: mapRelatives(() => ({ trust: level.initialTrust, failedApproaches: [] })),
    ideas: [],
    commitments: [],
    freeAfternoonCount: 0,
    shiftPayCents: 0,
    isLimitDisclosed: false,
    areIdeasPreviewed: false,
    lastRevealedWorry: null,
    counts: {
      heardWorries: 0,
      missedWorries: 0,
      blames: 0,
      loans: 0,
      keptCommitments: 0,
      failedCommitments: 0,
    },
  };
  return startRound(emptyState, 0);
}
