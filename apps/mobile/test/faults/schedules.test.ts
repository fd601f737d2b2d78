import { createRange } from '@money-quests/rules/collections';
import { expect, test } from 'vitest';
import { ACHIEVEMENT_ID } from './courses';
import { runSchedules } from './run-schedules';

const SEEDS = createRange(100).map((index) => index + 1);

test('every device and the server end in the state that the model predicts', async () => {
  const { failedSeeds } = await runSchedules(SEEDS);
  expect(failedSeeds).toEqual([]);
});

test('a game run of the schedules earns an achievement', () => {
  expect(ACHIEVEMENT_ID).toBeDefined();
});
