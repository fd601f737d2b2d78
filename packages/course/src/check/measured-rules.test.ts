import { findActivity } from '@money-quests/rules/content';
import { describe, expect, test } from 'vitest';
import {
  createActivity,
  createChoiceStep,
  createScope,
  joinMessages,
} from '../../test/fixtures.ts';
import { loadCourse } from '../build/load-course.ts';
import { modelStepSec } from '../build/time-model.ts';
import { measureActivity } from './metrics.ts';
import { checkBadgeAchievements } from './rules/badge-achievements.ts';
import { checkEstimatedMinutes } from './rules/estimated-minutes.ts';
import { checkGameBalance } from './rules/game-balance.ts';
import { checkGameMisconceptions } from './rules/game-misconceptions.ts';
import { checkGameShare } from './rules/game-share.ts';
import { checkGuessing } from './rules/guessing.ts';
import { checkReadability } from './rules/readability.ts';
import { checkCourseMinutes, checkQuestMinutes } from './rules/total-minutes.ts';

const [GAME_STEP] = findActivity(loadCourse(), 'leak-detective-first-case').steps;

function createMeasuredScope(activityFields, badges = []) {
  const activity = createActivity(activityFields);
  return { ...createScope([activity], {}, badges), metrics: [measureActivity(activity)] };
}

function createGameScope(scoreRange: number, badges = []) {
  return createMeasuredScope(
    { steps: [{ ...GAME_STEP, level: { ...GAME_STEP.level, scoreRange } }] },
    badges,
  );
}

test('the model gives a choice of 17 words 6 seconds of reading and 8 of deciding', () => {
  expect(modelStepSec(createChoiceStep())).toBe(14);
});

describe('a Quest of one question that claims 60 minutes', () => {
  const scope = createMeasuredScope({ estMinutes: 60 });

  test.each([
    ['estMinutes is 60, but the model gives 0.3', checkEstimatedMinutes],
    ['modelled minutes add up to 0.3; expected 56 to 64', checkQuestMinutes],
    ['estMinutes add up to 60.0; expected 225 to 255', checkCourseMinutes],
    ['games are 0.0% of the modelled time', checkGameShare],
    ['always choosing the longest option passes on 100% of seeds', checkGuessing],
  ])('has the fault: %s', (expectedMessage, checkRule) => {
    expect(joinMessages(checkRule(scope))).toContain(expectedMessage);
  });
});

test('rejects prose above reading grade 7', () => {
  const prompt =
    'Discretionary expenditure necessitates comprehensive reconciliation of anticipated liabilities against remuneration.';
  const scope = createMeasuredScope({ steps: [createChoiceStep({ prompt })] });
  expect(joinMessages(checkReadability(scope))).toContain('the reading grade is');
});

describe('a level that fails any mistake', () => {
  const scope = createGameScope(1);

  test('is rejected for the pass rate of sensible play with random moves', () => {
    expect(joinMessages(checkGameBalance(scope))).toContain('one move in five random passes on');
  });

  test('is rejected for a misconception that the course does not define', () => {
    expect(joinMessages(checkGameMisconceptions(scope))).toContain('"free-trial-is-free"');
  });
});

describe('a level that passes any run', () => {
  const badges = ['leak-detective-all-explained', 'leak-detective-absent', 'payday-absent'].map(
    (id) => ({
      id,
      rule: { type: 'achievement', achievementId: id },
    }),
  );
  const scope = createGameScope(10_000_000, badges);

  test.each(['random play', 'idle play', 'the bad habit'])('is rejected for %s', (name) => {
    expect(joinMessages(checkGameBalance(scope))).toContain(`${name} passes on 100% of seeds`);
  });

  test('has a fault for each achievement that no run reaches', () => {
    expect(checkBadgeAchievements(scope).map(({ message }) => message)).toEqual([
      expect.stringContaining('leak-detective-absent'),
      expect.stringContaining('payday-absent'),
    ]);
  });

  test('ignores the achievements of other games when one Quest is checked', () => {
    expect(joinMessages(checkBadgeAchievements({ ...scope, isWholeCourse: false }))).not.toContain(
      'payday-absent',
    );
  });
});
