import { createRange } from '@money-quests/rules/collections';
import { afterAll, expect, test } from 'vitest';
import {
  countOutcomes,
  createFrozenClock,
  createLearner,
  createTestClient,
  getOutcome,
  PIN,
  startTestServer,
} from '../../test/index.ts';
import { runMaintenance } from '../server.ts';

const clock = createFrozenClock();
const server = await startTestServer({ services: { clock } });
afterAll(() => server.close());

function refreshSession({ refreshToken }: { refreshToken?: string }) {
  return createTestClient(server).refreshSession({ body: { refreshToken } });
}

function getProfileOutcome(accessToken?: string) {
  return getOutcome(createTestClient(server, accessToken).getProfile());
}

test('an access token expires after 15 minutes', async () => {
  const { accessToken } = await createLearner(server);
  clock.advanceTime({ minutes: 14 });
  expect(await getProfileOutcome(accessToken)).toBe('ok');
  clock.advanceTime({ minutes: 1 });
  expect(await getProfileOutcome(accessToken)).toBe('unauthorized');
});

test('the two kinds of token are not interchangeable', async () => {
  const { accessToken, refreshToken } = await createLearner(server);
  expect(await getProfileOutcome(refreshToken)).toBe('unauthorized');
  expect(await getOutcome(refreshSession({ refreshToken: accessToken }))).toBe('session_expired');
});

test('three simultaneous calls on an expired token all succeed', async () => {
  const { client } = await createLearner(server);
  clock.advanceTime({ hours: 1 });
  expect(await countOutcomes(createRange(3).map(() => client.getProfile()))).toEqual({ ok: 3 });
});

test('simultaneous refreshes return the same successor', async () => {
  const learner = await createLearner(server);
  const responses = await Promise.all(createRange(3).map(() => refreshSession(learner)));
  expect(new Set(responses.map((tokens) => tokens.refreshToken)).size).toBe(1);
});

test('a refresh whose response is lost can be repeated days later', async () => {
  const learner = await createLearner(server);
  await refreshSession(learner);
  clock.advanceTime({ days: 7 });
  const { accessToken } = await refreshSession(learner);
  expect(await getProfileOutcome(accessToken)).toBe('ok');
});

test('a refresh token is invalid once its successor has been used', async () => {
  const learner = await createLearner(server);
  await refreshSession(await refreshSession(learner));
  expect(await getOutcome(refreshSession(learner))).toBe('session_expired');
});

test('a delayed duplicate of an old refresh does not end the session', async () => {
  const learner = await createLearner(server);
  const latestTokens = await refreshSession(await refreshSession(learner));
  await getOutcome(refreshSession(learner));
  expect(await getOutcome(refreshSession(latestTokens))).toBe('ok');
});

test('a session expires after 90 days without a refresh', async () => {
  const learner = await createLearner(server);
  clock.advanceTime({ days: 90 });
  expect(await getOutcome(refreshSession(learner))).toBe('session_expired');
});

test('a refresh extends the session', async () => {
  const learner = await createLearner(server);
  clock.advanceTime({ days: 89 });
  const tokens = await refreshSession(learner);
  clock.advanceTime({ days: 89 });
  expect(await getOutcome(refreshSession(tokens))).toBe('ok');
});

test('maintenance deletes expired sessions only', async () => {
  await createLearner(server);
  clock.advanceTime({ days: 90 });
  const { id } = await createLearner(server);
  await runMaintenance(server.context);
  const sessions = await server.context.db.selectFrom('sessions').select('userId').execute();
  expect(sessions).toEqual([{ userId: id }]);
});

test('signing out revokes both tokens', async () => {
  const { accessToken, refreshToken, client } = await createLearner(server);
  await client.signOut({ body: { refreshToken } });
  expect(await getProfileOutcome(accessToken)).toBe('session_expired');
  expect(await getOutcome(refreshSession({ refreshToken }))).toBe('session_expired');
});

test('signing out leaves other devices signed in', async () => {
  const { nickname, refreshToken, client } = await createLearner(server);
  const otherDevice = await client.signInLearner({ body: { nickname, pin: PIN } });
  await client.signOut({ body: { refreshToken } });
  expect(await getProfileOutcome(otherDevice.accessToken)).toBe('ok');
});
