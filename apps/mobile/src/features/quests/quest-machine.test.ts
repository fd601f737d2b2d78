import type { Course, Quest } from '@money-quests/rules/content';
import { EMPTY_PROGRESS, type Progress } from '@money-quests/rules/progress';
import { expect, test } from 'vitest';
import { createActor } from 'xstate';
import { questMachine } from './quest-machine';

const FIRST_QUEST = {
  id: 1,
  unlockAfterQuestId: null,
  activities: [{ id: 'a' }, { id: 'b' }],
} as Quest;
const SECOND_QUEST = { id: 2, unlockAfterQuestId: 1, activities: [{ id: 'c' }] } as Quest;
const COURSE = { quests: [FIRST_QUEST, SECOND_QUEST] } as Course;

function createProgress(bestScores: Record<string, number>) {
  const entries = Object.entries(bestScores).map(([id, bestScore]) => [id, { bestScore }]);
  return { ...EMPTY_PROGRESS, activities: Object.fromEntries(entries) } as Progress;
}

function startMachine(quest: Quest, bestScores: Record<string, number>) {
  const input = { course: COURSE, quest, progress: createProgress(bestScores) };
  return createActor(questMachine, { input }).start();
}

test('the first Quest is available without progress', () => {
  expect(startMachine(FIRST_QUEST, {}).getSnapshot().value).toBe('available');
});

test('a Quest is locked while an activity of the previous Quest is below the pass score', () => {
  expect(startMachine(SECOND_QUEST, { a: 100, b: 59 }).getSnapshot().value).toBe('locked');
});

test('a Quest unlocks when the previous Quest is completed', () => {
  const actor = startMachine(SECOND_QUEST, { a: 100 });
  actor.send({ type: 'PROGRESS_CHANGED', progress: createProgress({ a: 100, b: 60 }) });
  expect(actor.getSnapshot().value).toBe('available');
});

test('one event moves a Quest from locked to completed', () => {
  const actor = startMachine(SECOND_QUEST, {});
  actor.send({ type: 'PROGRESS_CHANGED', progress: createProgress({ a: 60, b: 60, c: 60 }) });
  expect(actor.getSnapshot().value).toBe('completed');
});

test('a Quest locks again when the score that unlocked it is lowered', () => {
  const actor = startMachine(SECOND_QUEST, { a: 100, b: 60 });
  actor.send({ type: 'PROGRESS_CHANGED', progress: createProgress({ a: 100, b: 40 }) });
  expect(actor.getSnapshot().value).toBe('locked');
});
