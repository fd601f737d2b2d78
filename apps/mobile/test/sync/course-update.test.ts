import { simulateAttempt, startTestServer } from '@money-quests/server/test';
import { afterAll, expect, test } from 'vitest';
import {
  ACHIEVEMENT_ID,
  GAME,
  GAME_RUNS,
  ORIGINAL_COURSE,
  UPDATED_COURSE,
} from '../faults/courses';
import { createLearner, signInDevice } from '../support/accounts';
import { createRestBackend, createRestDevice, startHeadlessApp } from '../support/headless-app';

const server = await startTestServer({ services: { course: UPDATED_COURSE } });
afterAll(() => server.close());

test('a badge earned at an earlier revision of a game survives the sync', async () => {
  const device = createRestDevice(server);
  await signInDevice(device, await createLearner(createRestBackend(server)));
  const app = await startHeadlessApp(device, ORIGINAL_COURSE);
  const { seed, moves, score } = GAME_RUNS.find((run) =>
    run.achievementIds.includes(ACHIEVEMENT_ID),
  )!;

  await app.recordAttempt({ ...simulateAttempt(GAME), seed, moves, score });
  await app.syncEngine.synchronize();

  const { earnedBadges } = await app.loadProgress();
  expect(earnedBadges.map(({ badgeId }) => badgeId)).toContain('achievement');
});

test('an achievement that no badge names is dropped', async () => {
  const { store } = await createLearner(createRestBackend(server));
  const body = { ...simulateAttempt(GAME), achievementIds: ['unknown', ACHIEVEMENT_ID] };
  expect((await store.pushProgress({ body })).result.achievementIds).toEqual([ACHIEVEMENT_ID]);
});

test("the device's achievements are ignored at the current revision", async () => {
  const { store } = await createLearner(createRestBackend(server));
  const { seed, moves } = GAME_RUNS.find((run) => run.achievementIds.length === 0)!;
  const body = {
    ...simulateAttempt(GAME),
    revision: 2,
    seed,
    moves,
    achievementIds: [ACHIEVEMENT_ID],
  };
  expect((await store.pushProgress({ body })).result.achievementIds).toEqual([]);
});
