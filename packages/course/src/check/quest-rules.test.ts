import { describe, expect, test } from 'vitest';
import { createActivity, createScope, joinMessages } from '../../test/fixtures.ts';
import { checkActivityOrder } from './rules/activity-order.ts';
import { checkBadgeQuests } from './rules/badge-quests.ts';
import { checkConceptCoverage } from './rules/concept-coverage.ts';
import { checkGuidePlan } from './rules/guide-plan.ts';
import { checkIndicatorCoverage } from './rules/indicator-coverage.ts';
import { checkQuestUnlocking } from './rules/quest-unlocking.ts';
import { checkReservedIds } from './rules/reserved-ids.ts';
import { checkIntroWordCount } from './rules/screen-word-count.ts';
import { checkTimeLimits } from './rules/time-limits.ts';
import { checkUniqueIds } from './rules/unique-ids.ts';

describe('a Quest of two identical quizzes', () => {
  const scope = createScope([createActivity(), createActivity()]);

  test.each([
    ['id "activity" is used more than once', checkUniqueIds],
    ['no activity has kind "simulation"', checkActivityOrder],
    ['directly follows another quiz', checkActivityOrder],
    ['must start with a game step', checkActivityOrder],
    ['the last activity must be a challenge', checkActivityOrder],
    ['concept "budgeting" is in 2 activities', checkConceptCoverage],
    ['concept "budgeting" is in no activity with a step of kind game', checkConceptCoverage],
    ['no activity has indicator "1.1"', checkIndicatorCoverage],
  ])('has the fault: %s', (expectedMessage, checkRule) => {
    expect(joinMessages(checkRule(scope))).toContain(expectedMessage);
  });
});

describe('checkTimeLimits', () => {
  function checkActivity(activityFields, questFields = {}) {
    return joinMessages(
      checkTimeLimits(createScope([createActivity(activityFields)], questFields)),
    );
  }

  test('accepts a long limit on a challenge', () => {
    expect(checkActivity({ kind: 'challenge', timeLimitSec: 60 })).toBe('');
  });

  test('rejects a limit in an untimed Quest', () => {
    expect(checkActivity({ kind: 'challenge', timeLimitSec: 60 }, { timed: false })).toContain(
      'is untimed',
    );
  });

  test('rejects a limit in Quest 4 even if its file sets timed', () => {
    expect(checkActivity({ kind: 'challenge', timeLimitSec: 60 }, { id: 4 })).toContain(
      'is untimed',
    );
  });

  test('rejects a limit on a quiz', () => {
    expect(checkActivity({ timeLimitSec: 60 })).toContain('of kind "quiz"');
  });

  test('rejects a limit under 1.5 times the modelled time', () => {
    expect(checkActivity({ kind: 'challenge', timeLimitSec: 20 })).toContain('at least 21');
  });
});

test('rejects a guide plan that does not add up to 45 minutes', () => {
  const scope = createScope([], { guide: { plan: [{ minutes: 20 }, { minutes: 30 }] } });
  expect(joinMessages(checkGuidePlan(scope))).toContain('adds up to 50 minutes');
});

test('rejects a Quest that does not unlock after the previous one', () => {
  const scope = createScope([], { id: 3, unlockAfterQuestId: 1 });
  expect(joinMessages(checkQuestUnlocking(scope))).toContain('expected 2');
});

test('rejects a badge for an unknown Quest', () => {
  const scope = createScope([], {}, [
    { id: 'badge', rule: { type: 'questCompleted', questId: 9 } },
  ]);
  expect(joinMessages(checkBadgeQuests(scope))).toContain('Quest 9 does not exist');
});

test('rejects an activity id that practice results are stored under', () => {
  const scope = createScope([createActivity({ id: 'practice' })]);
  expect(joinMessages(checkReservedIds(scope))).toBe('id "practice" is reserved');
});

test('rejects an intro of more than 70 words', () => {
  const scope = createScope([createActivity({ intro: { text: 'pay '.repeat(70) } })]);
  expect(joinMessages(checkIntroWordCount(scope))).toContain('71 words');
});
