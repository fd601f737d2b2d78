import { backUpLearner, createPracticeReview, startTestServer } from '@money-quests/server/test';
import { afterAll, expect, test, vi } from 'vitest';
import { createLearner } from '../support/accounts';
import { createRestBackend, createRestDevice, signInHeadlessApp } from '../support/headless-app';
import { createQuizAttempt } from '../support/quiz';

const server = await startTestServer();
afterAll(() => server.close());

async function startWithBackup() {
  const learner = await createLearner(createRestBackend(server));
  const device = createRestDevice(server);
  const app = await signInHeadlessApp(device, learner);
  const secondApp = await signInHeadlessApp(createRestDevice(server), learner);
  const restoreBackup = await backUpLearner(server.context.db, learner.id);
  async function listServerScores() {
    const { results } = await learner.store.pullProgress({ query: {} });
    return results.map((result) => result.score);
  }
  return { device, app, secondApp, restoreBackup, listServerScores };
}

/** Also waits for the pass that sends requeued results. */
async function synchronizeApp({ syncEngine }: Awaited<ReturnType<typeof signInHeadlessApp>>) {
  await syncEngine.synchronize();
  await syncEngine.waitUntilIdle();
}

test('a pulled attempt is sent again after a restore', async () => {
  const { app, restoreBackup, listServerScores } = await startWithBackup();
  await app.recordAttempt(createQuizAttempt(80));
  await synchronizeApp(app);
  await restoreBackup();

  await synchronizeApp(app);

  expect(await listServerScores()).toEqual([80]);
});

test('an acknowledged review that was never pulled is sent again after a restore', async () => {
  const { app, restoreBackup, listServerScores } = await startWithBackup();
  await app.recordReview(createPracticeReview('2026-01-01'));
  await app.syncEngine.waitUntilIdle();
  await restoreBackup();

  await synchronizeApp(app);

  expect(await listServerScores()).toEqual([100]);
});

test('a restore is detected after another device has resent the last pulled result', async () => {
  const { app, secondApp, restoreBackup, listServerScores } = await startWithBackup();
  await app.recordAttempt(createQuizAttempt(90));
  await synchronizeApp(app);
  await secondApp.recordAttempt(createQuizAttempt(60));
  await synchronizeApp(secondApp);
  await synchronizeApp(app);
  await restoreBackup();

  await synchronizeApp(secondApp);
  await synchronizeApp(app);

  expect(await listServerScores()).toEqual([60, 90]);
});

test('without a restore an attempt is sent once', async () => {
  const { device, app } = await startWithBackup();
  const fetchSpy = vi.spyOn(device.transport, 'fetch');
  await app.recordAttempt(createQuizAttempt(80));

  await synchronizeApp(app);
  await synchronizeApp(app);

  expect(fetchSpy.mock.calls.filter(([url]) => url.endsWith('/api/attempts'))).toHaveLength(1);
});
