import { expect, test } from 'vitest';
import { paydayStep } from '../../test/payday-fixtures.ts';
import { InvalidMovesError, scoreStep, simulateStep } from '../steps/index.ts';
import { createDebrief, scoreGame } from './index.ts';
import { paydayRules } from './payday/index.ts';

const SEED = 1;
const initialState = paydayRules.createInitialState(paydayStep.level, SEED);
const sensibleMoves = simulateStep(paydayStep, SEED, { strategy: 'sensible' }).moves;

/** Plays sensibly, except for skipping the need of the second week. */
function createMovesWithOneSkip() {
  const moves = [];
  let state = initialState;
  while (!paydayRules.isFinished(state)) {
    const isSkipped =
      state.weekIndex === 1 && state.phase === 'event' && state.pendingEvents[0].title === 'need';
    moves.push(isSkipped ? { type: 'skip' } : paydayRules.chooseSensibleMove(state));
    state = paydayRules.applyMove(state, moves.at(-1));
  }
  return moves;
}

test('sensible play scores 100', () => {
  expect(scoreStep(paydayStep, SEED, sensibleMoves).score).toBe(100);
});

test('sensible play has no costliest decision', () => {
  expect(createDebrief(paydayRules, initialState, sensibleMoves).costliestDecision).toBeNull();
});

test('the debrief names the one bad move and its alternative', () => {
  expect(
    createDebrief(paydayRules, initialState, createMovesWithOneSkip()).costliestDecision,
  ).toMatchObject({
    observation: { weekIndex: 1 },
    playedMove: { type: 'skip' },
    betterMove: { type: 'pay' },
    playedEnding: { skippedNeedCount: 1 },
    betterEnding: { skippedNeedCount: 0 },
  });
});

test('an unfinished game is scored as if the remaining moves were idle', () => {
  const idleMoves = simulateStep(paydayStep, SEED, { strategy: 'idle' }).moves;
  expect(scoreStep(paydayStep, SEED, []).score).toBe(scoreStep(paydayStep, SEED, idleMoves).score);
});

test('a split of more than the pay is rejected', () => {
  const move = { type: 'split', amountsCents: { needs: 0, wants: 0, savings: 999_000 } };
  expect(() => scoreStep(paydayStep, SEED, [move])).toThrow(InvalidMovesError);
});

test.each([
  [-10, 100],
  [5, 90],
  [10, 80],
  [25, 70],
  [40, 60],
  [41, 59],
  [150, 0],
])('a shortfall of %i percent of scoreRange scores %i', (shortfall, expectedScore) => {
  const rules = { isFinished: () => true, getOutcome: (outcome) => outcome };
  expect(scoreGame(rules, { scoreRange: 100 }, 0, -shortfall)).toBe(expectedScore);
});
