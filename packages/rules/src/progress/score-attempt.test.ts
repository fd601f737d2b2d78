import { expect, test } from 'vitest';
import { createActivity } from '../../test/fixtures.ts';
import { InvalidMovesError } from '../steps/index.ts';
import { calculatePoints, scoreAttempt } from './index.ts';

const activity = createActivity();
const attempt = {
  revision: 2,
  seed: 1,
  score: 100,
  timeUsedMs: 0,
  moves: activity.steps.map((_, index) => [{ value: index < 8 }]),
};

test("the current revision is replayed and the device's score is ignored", () => {
  expect(scoreAttempt(activity, attempt)).toMatchObject({
    score: 80,
    points: 80,
    misconceptionIds: ['myth'],
  });
});

test("an earlier revision takes the device's score", () => {
  expect(scoreAttempt(activity, { ...attempt, revision: 1, score: 70, moves: [] }).points).toBe(70);
});

test('moves for the wrong number of steps are rejected', () => {
  expect(() => scoreAttempt(activity, { ...attempt, moves: [[]] })).toThrow(InvalidMovesError);
});

test.each([
  { name: 'untimed', timeLimitSec: null, score: 80, timeUsedMs: 0, expectedBonus: 0 },
  {
    name: 'half the time unused',
    timeLimitSec: 100,
    score: 80,
    timeUsedMs: 50_000,
    expectedBonus: 8,
  },
  { name: 'all the time unused', timeLimitSec: 100, score: 100, timeUsedMs: 0, expectedBonus: 20 },
  { name: 'extra time used', timeLimitSec: 100, score: 80, timeUsedMs: 400_000, expectedBonus: 0 },
  { name: 'failed', timeLimitSec: 100, score: 59, timeUsedMs: 0, expectedBonus: 0 },
])(
  'time bonus when $name is $expectedBonus',
  ({ timeLimitSec, score, timeUsedMs, expectedBonus }) => {
    expect(calculatePoints({ maxPoints: 200, timeLimitSec }, score, timeUsedMs)).toEqual({
      basePoints: 2 * score,
      timeBonus: expectedBonus,
    });
  },
);
