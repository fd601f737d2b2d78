import { expect, test } from 'vitest';
import { createCourse, createResults } from '../../test/fixtures.ts';
import { listActivities } from '../content/index.ts';
import { getActivityStatus, getQuestPercent, isQuestUnlocked, summarizeProgress } from './index.ts';

const course = createCourse();

function listStatuses(...pairs) {
  const progress = summarizeProgress(createResults(...pairs));
  return listActivities(course).map((activity) => getActivityStatus(course, progress, activity));
}

test('only the first activity is available at the start', () => {
  expect(listStatuses()).toEqual(['available', 'locked', 'locked', 'locked']);
});

test('a score of 59 unlocks nothing', () => {
  expect(listStatuses(['a1', 59])).toEqual(['in_progress', 'locked', 'locked', 'locked']);
});

test('a score of 60 completes the activity, whatever follows', () => {
  expect(listStatuses(['a1', 60], ['a1', 0])).toEqual([
    'completed',
    'available',
    'locked',
    'locked',
  ]);
});

test('completing a Quest unlocks the next one', () => {
  expect(listStatuses(['a1', 60], ['a2', 60], ['a3', 60]).at(-1)).toBe('available');
});

test('the Quest percent is rounded down', () => {
  expect(
    getQuestPercent(summarizeProgress(createResults(['a1', 60], ['a2', 60])), course.quests[0]),
  ).toBe(66);
});

test('a Quest with an attempt stays unlocked when the previous Quest gains an activity', () => {
  const progress = summarizeProgress(createResults(['a1', 60], ['a2', 60], ['b1', 10]));
  expect(isQuestUnlocked(course, progress, course.quests[1])).toBe(true);
});
