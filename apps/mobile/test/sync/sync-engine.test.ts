import { randomUUID } from 'node:crypto';
import { createRandomAvatar } from '@money-quests/rules/avatars';
import { startTestServer } from '@money-quests/server/test';
import { afterAll, expect, test } from 'vitest';
import { getProfile } from '@/storage/accounts';
import { createLearner } from '../support/accounts';
import {
  createRestBackend,
  createRestDevice,
  signInHeadlessApp,
  startHeadlessApp,
} from '../support/headless-app';
import { createQuizAttempt, QUIZ } from '../support/quiz';
import { dropResponse, respondWithCaptivePortal, respondWithError } from './faults';

const server = await startTestServer();
afterAll(() => server.close());

async function startAsLearner() {
  const learner = await createLearner(createRestBackend(server));
  const device = createRestDevice(server);
  const getServerTotal = async () => (await learner.store.getProfile()).totalPoints;
  return { learner, device, getServerTotal, app: await signInHeadlessApp(device, learner) };
}

test('a result recorded during a 503 survives a restart and is sent on reconnection', async () => {
  const { device, app, getServerTotal } = await startAsLearner();
  device.transport.fetch = respondWithError('service_unavailable');
  await app.recordAttempt(createQuizAttempt(80));
  expect(await app.listQueue()).toHaveLength(1);
  app.stopApp();

  const restartedApp = await startHeadlessApp(device);
  expect((await restartedApp.loadProgress()).totalPoints).toBe(80);
  device.transport.fetch = fetch;
  device.setOnline(true);

  expect(await restartedApp.listQueue()).toEqual([]);
  expect((await restartedApp.loadProgress()).totalPoints).toBe(80);
  expect(await getServerTotal()).toBe(80);
});

test('an attempt resent after a lost response counts once', async () => {
  const { learner, device, app } = await startAsLearner();
  device.transport.fetch = dropResponse('/api/attempts');
  await app.recordAttempt(createQuizAttempt(100));
  expect(await app.listQueue()).toHaveLength(1);
  const expectedProgress = await app.loadProgress();

  device.transport.fetch = fetch;
  device.clock.fireTimers();

  expect(await app.listQueue()).toEqual([]);
  expect(await app.loadProgress()).toEqual(expectedProgress);
  expect(await learner.store.pullProgress({ query: {} })).toMatchObject({
    results: [{ score: 100 }],
    totalPoints: 100,
  });
});

test('a lower score from a stale device leaves the best score everywhere', async () => {
  const { learner, app, getServerTotal } = await startAsLearner();
  const staleApp = await signInHeadlessApp(createRestDevice(server), learner);
  await app.recordAttempt(createQuizAttempt(90));
  await app.syncEngine.synchronize();

  await staleApp.recordAttempt(createQuizAttempt(60));
  await staleApp.syncEngine.synchronize();
  await app.syncEngine.synchronize();

  expect((await app.loadProgress()).totalPoints).toBe(90);
  expect((await staleApp.loadProgress()).totalPoints).toBe(90);
  expect(await getServerTotal()).toBe(90);
});

test('a second device restores results, badges, started activities and the avatar', async () => {
  const { learner, app } = await startAsLearner();
  const avatar = createRandomAvatar(7);
  await app.markActivityStarted(QUIZ.id);
  await app.recordAttempt(createQuizAttempt(30));
  await app.recordAttempt(createQuizAttempt(100));
  await app.syncEngine.enqueueWrite('avatar', {
    id: randomUUID(),
    avatar,
    changedAt: new Date().toISOString(),
  });
  await app.syncEngine.synchronize();

  const secondDevice = createRestDevice(server);
  const secondApp = await signInHeadlessApp(secondDevice, learner);

  expect(await secondApp.loadProgress()).toEqual(await app.loadProgress());
  expect(await getProfile(secondDevice.database, learner.id)).toMatchObject({
    avatar,
    totalPoints: 100,
  });
});

test.each([
  ['status 401', respondWithError('unauthorized')],
  ['status 429', respondWithError('rate_limited', 1)],
  ['status 500', respondWithError('internal_error')],
  ['a captive portal with status 200', respondWithCaptivePortal(200)],
  ['a captive portal with status 403', respondWithCaptivePortal(403)],
  ['a captive portal with status 410', respondWithCaptivePortal(410)],
])('%s keeps the write queued for a retry', async (_name, faultyFetch) => {
  const { device, app } = await startAsLearner();
  device.transport.fetch = faultyFetch;
  await app.recordAttempt(createQuizAttempt(80));
  expect(await app.listQueue()).toMatchObject([{ entity: 'attempt', tries: 1, isRejected: false }]);
  expect(device.clock.listDelaysMs()).toHaveLength(1);
});

test("the API's permission error discards the write and pulls the server's state", async () => {
  const { learner, device, app } = await startAsLearner();
  await learner.store.pushProgress({ body: createQuizAttempt(60) });
  device.transport.fetch = (url, init) =>
    url.endsWith('/api/attempts') ? respondWithError('forbidden')(url, init) : fetch(url, init);

  await app.recordAttempt(createQuizAttempt(80));

  expect(await app.listQueue()).toEqual([]);
  expect((await app.loadProgress()).totalPoints).toBe(60);
});

test('an invalid attempt is marked as rejected and does not block the queue', async () => {
  const { device, app, getServerTotal } = await startAsLearner();
  await app.syncEngine.enqueueWrite('attempt', { ...createQuizAttempt(100), moves: [] });
  await app.recordAttempt(createQuizAttempt(70));
  expect(await app.listQueue()).toMatchObject([{ tries: 1, isRejected: true }]);
  expect(device.clock.listDelaysMs()).toEqual([]);
  expect(await getServerTotal()).toBe(70);
});

test('an attempt at a newer revision is retried later and does not block the queue', async () => {
  const { device, app, getServerTotal } = await startAsLearner();
  await app.recordAttempt({ ...createQuizAttempt(100), revision: QUIZ.revision + 1 });
  await app.recordAttempt(createQuizAttempt(70));
  expect(await app.listQueue()).toMatchObject([{ isRejected: false }]);
  expect(device.clock.listDelaysMs()).toHaveLength(1);
  expect(await getServerTotal()).toBe(70);
});

test('the retry delay doubles up to five minutes', async () => {
  const { device, app } = await startAsLearner();
  device.setOnline(false);
  await app.recordAttempt(createQuizAttempt(80));
  for (const upperBoundSec of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
    await app.syncEngine.waitUntilIdle();
    const [delayMs] = device.clock.listDelaysMs();
    expect(delayMs).toBeGreaterThanOrEqual(upperBoundSec * 500);
    expect(delayMs).toBeLessThanOrEqual(upperBoundSec * 1000);
    device.clock.fireTimers();
  }
});

test("the retry delay is at least the server's retryAfterSec", async () => {
  const { device, app } = await startAsLearner();
  device.transport.fetch = respondWithError('rate_limited', 45);
  await app.syncEngine.synchronize();
  expect(device.clock.listDelaysMs()).toEqual([45_000]);
});

test("recording an attempt deletes the activity's saved run", async () => {
  const { app } = await startAsLearner();
  await app.saveRun(QUIZ.id, { stepIndex: 9 });
  await app.recordAttempt(createQuizAttempt(80));
  expect(await app.loadRun(QUIZ.id)).toBeNull();
});

test('a failed queue insert rolls back the result and keeps the saved run', async () => {
  const { device, app } = await startAsLearner();
  await app.saveRun(QUIZ.id, { stepIndex: 9 });
  await device.database.execute('DROP TABLE pending_sync');

  await expect(app.recordAttempt(createQuizAttempt(80))).rejects.toThrow('pending_sync');

  expect((await app.loadProgress()).results).toEqual([]);
  expect(await app.loadRun(QUIZ.id)).toEqual({ stepIndex: 9 });
});
