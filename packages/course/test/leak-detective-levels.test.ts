import { createRange } from '@money-quests/rules/collections';
import { listActivities } from '@money-quests/rules/content';
import { playSensibly } from '@money-quests/rules/games';
import { leakDetectiveRules as rules } from '@money-quests/rules/games/leak-detective';
import { scoreStep, simulateStep } from '@money-quests/rules/steps';
import { describe, expect, test } from 'vitest';
import { loadCourse } from '../src/build/load-course.ts';

const SEEDS = createRange(100);

const levels = listActivities(loadCourse()).flatMap(({ id, steps }) =>
  steps.filter((step) => step.gameId === 'leak-detective').map((step) => ({ id, step })),
);

describe.each(levels)('$id', ({ step }) => {
  const initialStates = SEEDS.map((seed) => rules.createInitialState(step.level, seed));

  test('every deal can be explained in full without a wrong guess', () => {
    for (const initialState of initialStates) {
      const ending = playSensibly(rules, initialState).at(-1);
      expect(ending).toMatchObject({ explainedCents: ending.spentCents, wrongGuessCount: 0 });
    }
  });

  test('every amount in a clue is a positive number of whole dollars', () => {
    const amountsCents = initialStates
      .flatMap((state) => state.dealtCases)
      .flatMap((dealtCase) => dealtCase.suspects)
      .flatMap((suspect) => suspect.clue.amountCents ?? []);
    expect(amountsCents.filter((cents) => cents <= 0 || cents % 100 !== 0)).toEqual([]);
  });

  test('the sensible strategy makes legal moves after random ones', () => {
    for (const seed of SEEDS) {
      const { moves } = simulateStep(step, seed, { strategy: 'sensible', randomMovePercent: 40 });
      expect(() => scoreStep(step, seed, moves)).not.toThrow();
    }
  });
});
