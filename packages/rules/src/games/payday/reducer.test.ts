import { expect, test } from 'vitest';
import { paydayStep } from '../../../test/payday-fixtures.ts';
import { scoreGame } from '../index.ts';
import { paydayRules } from './index.ts';

const PAY = { type: 'pay', backupJarId: null };
const SKIP = { type: 'skip' };
const initialState = paydayRules.createInitialState(paydayStep.level, 1);

/** `movesByTitle` maps an event's title to the move made on it. */
function playWeek(startState, [needs, wants, savings], movesByTitle) {
  let state = paydayRules.applyMove(startState, {
    type: 'split',
    amountsCents: { needs, wants, savings },
  });
  while (state.phase === 'event')
    state = paydayRules.applyMove(state, movesByTitle[state.pendingEvents[0].title] ?? PAY);
  return state;
}

test('savings earn 10% a week, in whole dollars', () => {
  expect(playWeek(initialState, [2500, 1000, 1500], {}).jarsCents.savings).toBe(1600);
});

test('half of the unspent wants money is lost at the end of the week', () => {
  expect(playWeek(initialState, [2500, 2000, 500], {}).jarsCents.wants).toBe(500);
});

test('a skipped need returns first next week and costs 50% more', () => {
  const state = playWeek(initialState, [2500, 1000, 1500], { need: SKIP });
  expect(state.pendingEvents[0]).toMatchObject({ isOverdue: true, costCents: 3000 });
});

test('a backup jar pays only the shortfall and costs 1 mood', () => {
  const state = playWeek(initialState, [2500, 500, 2000], {
    want: { type: 'pay', backupJarId: 'savings' },
  });
  expect(state.weekSummaries[0]).toMatchObject({ savingsCents: 1600, mood: 6 });
});

test('the observation does not reveal which surprise is dealt', () => {
  const { level, ...observation } = paydayRules.getObservation(initialState);
  expect(JSON.stringify(observation)).not.toContain('surprise');
});

test('saving everything and skipping every want fails', () => {
  let state = initialState;
  while (!paydayRules.isFinished(state)) state = playWeek(state, [2500, 0, 2500], { want: SKIP });
  expect(scoreGame(paydayRules, paydayStep.level, initialState, state)).toBeLessThan(60);
});
