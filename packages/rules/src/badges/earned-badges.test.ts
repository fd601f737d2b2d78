import { expect, test } from 'vitest';
import { createCourse, createResults } from '../../test/fixtures.ts';
import { listEarnedBadges } from './index.ts';

function listEarnedDates(rule, results) {
  return listEarnedBadges(createCourse([{ id: 'badge', rule }]), results).map(
    (badge) => badge.earnedOn,
  );
}

const results = createResults(
  ['a1', 70],
  ['a2', 30],
  ['a2', 80],
  ['b1', 100],
  ['a3', 100],
  ['a3', 100],
);

test.each([
  [{ type: 'activitiesCompleted', count: 1 }, '2027-03-01'],
  [{ type: 'totalPoints', count: 100 }, '2027-03-02'],
  [{ type: 'passedAfterFailing' }, '2027-03-03'],
  [{ type: 'perfectScores', count: 1 }, '2027-03-04'],
  [{ type: 'perfectScores', activityKind: 'quiz', count: 1 }, '2027-03-05'],
  [{ type: 'questCompleted', questId: 1 }, '2027-03-05'],
  [{ type: 'activeDays', count: 5 }, '2027-03-05'],
])('%j is earned once, on %s', (rule, expectedDate) => {
  expect(listEarnedDates(rule, [...results].reverse())).toEqual([expectedDate]);
});

test('failing after passing does not satisfy passedAfterFailing', () => {
  expect(
    listEarnedDates({ type: 'passedAfterFailing' }, createResults(['a1', 80], ['a1', 30])),
  ).toEqual([]);
});

test('an achievement rule needs its own achievement id', () => {
  const achieved = [
    { ...results[0], achievementIds: ['other'] },
    { ...results[1], achievementIds: ['feat'] },
  ];
  expect(listEarnedDates({ type: 'achievement', achievementId: 'feat' }, achieved)).toEqual([
    '2027-03-02',
  ]);
});

test('a Quest badge is kept when the Quest gains an activity', () => {
  const resultsWithoutA2 = createResults(['a1', 80], ['a3', 80]);
  expect(listEarnedDates({ type: 'questCompleted', questId: 1 }, resultsWithoutA2)).toEqual([
    '2027-03-02',
  ]);
});
