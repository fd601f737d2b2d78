import { createFrozenClock, getOutcome, startTestServer } from '@money-quests/server/test';
import { afterAll, expect, test, vi } from 'vitest';
import { SessionManager } from '@/session/session-manager';
import { createDirectStore, createLearner, PIN } from '../support/accounts';
import type { TestDevice } from '../support/device';
import { createRestBackend, createRestDevice, signInHeadlessApp } from '../support/headless-app';
import { createQuizAttempt } from '../support/quiz';
import { dropResponse } from './faults';

const serverClock = createFrozenClock();
const server = await startTestServer({ services: { clock: serverClock } });
const backend = createRestBackend(server);
afterAll(() => server.close());

async function startAsLearner(device = createRestDevice(server)) {
  const learner = await createLearner(backend);
  const app = await signInHeadlessApp(device, learner);
  await device.database.execute(
    "INSERT INTO budget_settings (account_id, currency) VALUES (?, 'KES')",
    [learner.id],
  );
  return { learner, device, app };
}

async function listBudgetOwnerIds(device: TestDevice): Promise<string[]> {
  const rows = await device.database.select<{ id: string }>(
    'SELECT account_id AS id FROM budget_settings',
  );
  return rows.map((row) => row.id);
}

function expireAccessTokens(): void {
  serverClock.advanceTime({ hours: 1 });
}

test('three concurrent calls with an expired access token share one refresh', async () => {
  const { device, app } = await startAsLearner();
  const fetchSpy = vi.spyOn(device.transport, 'fetch');
  expireAccessTokens();

  const outcomes = await Promise.all([1, 2, 3].map(() => getOutcome(app.sharedStore.getProfile())));

  expect(outcomes).toEqual(['ok', 'ok', 'ok']);
  expect(fetchSpy.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('a refresh whose response is lost signs nobody out', async () => {
  const { device, app } = await startAsLearner();
  expireAccessTokens();
  device.transport.fetch = dropResponse('/auth/refresh');
  await expect(app.sharedStore.getProfile()).rejects.toThrow('/auth/refresh failed');

  device.transport.fetch = fetch;

  expect(await getOutcome(app.sharedStore.getProfile())).toBe('ok');
});

test('a token store error during a refresh signs nobody out', async () => {
  const { device, app } = await startAsLearner();
  expireAccessTokens();
  vi.spyOn(device.tokenStore, 'saveSession').mockRejectedValueOnce(new Error('keychain is locked'));
  await expect(app.sharedStore.getProfile()).rejects.toThrow('keychain is locked');

  expect(await getOutcome(app.sharedStore.getProfile())).toBe('ok');
});

test('a refresh response that arrives after sign-out stores no tokens', async () => {
  const { device, app } = await startAsLearner();
  expireAccessTokens();
  device.transport.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith('/auth/refresh')) await app.sessionManager.signOut();
    return response;
  };

  await app.syncEngine.synchronize();

  expect(await device.tokenStore.loadSession()).toBeNull();
});

test('sign-out revokes the session on the server', async () => {
  const { device, app } = await startAsLearner();
  const { tokens } = (await device.tokenStore.loadSession())!;
  const storeWithOldTokens = createDirectStore(backend, { accessToken: '', ...tokens });
  await app.sessionManager.signOut();
  await expect.poll(() => getOutcome(storeWithOldTokens.getProfile())).toBe('session_expired');
});

test('work left by an offline sign-out is sent only as its owner', async () => {
  const first = await startAsLearner();
  first.device.setOnline(false);
  await first.app.recordAttempt(createQuizAttempt(80));
  await first.app.sessionManager.signOut();
  await first.app.syncEngine.waitUntilIdle();
  first.device.setOnline(true);

  const second = await startAsLearner(first.device);
  await second.app.sessionManager.signOut();
  expect((await first.learner.store.getProfile()).totalPoints).toBe(0);
  await signInHeadlessApp(first.device, first.learner);

  expect((await first.learner.store.getProfile()).totalPoints).toBe(80);
  expect((await second.learner.store.getProfile()).totalPoints).toBe(0);
});

test('an expired session signs out and loses nothing', async () => {
  const { learner, device, app } = await startAsLearner();
  serverClock.advanceTime({ months: 6 });
  await app.recordAttempt(createQuizAttempt(80));
  await app.syncEngine.waitUntilIdle();
  expect(app.sessionManager.store.getState()).toMatchObject({
    session: null,
    signOutReason: 'expired',
  });

  const returningApp = await signInHeadlessApp(device, learner);

  expect((await returningApp.sharedStore.getProfile()).totalPoints).toBe(80);
  expect(await listBudgetOwnerIds(device)).toEqual([learner.id]);
});

test("deleting an account erases its local data and no other account's", async () => {
  const first = await startAsLearner();
  await first.app.sessionManager.signOut();
  const second = await startAsLearner(first.device);

  await second.app.sessionManager.deleteAccount({ pin: PIN });

  expect(await listBudgetOwnerIds(first.device)).toEqual([first.learner.id]);
  expect(await first.device.tokenStore.loadSession()).toBeNull();
});

test('another device erases the account when the server reports its deletion', async () => {
  const { learner, device, app } = await startAsLearner();
  await learner.store.deleteAccount({ body: { pin: PIN } });

  await app.syncEngine.synchronize();

  expect(await listBudgetOwnerIds(device)).toEqual([]);
  expect(app.sessionManager.store.getState()).toMatchObject({
    session: null,
    signOutReason: 'deleted',
  });
});

test('an account that is missing without a tombstone keeps its budget', async () => {
  const { learner, device, app } = await startAsLearner();
  await server.context.db.deleteFrom('users').where('id', '=', learner.id).execute();

  await app.syncEngine.synchronize();

  expect(await listBudgetOwnerIds(device)).toEqual([learner.id]);
  expect(app.sessionManager.store.getState().isAccountUnknown).toBe(true);
});

test('tokens that outlive an uninstall do not restore a session', async () => {
  const { device } = await startAsLearner();
  const sessionManager = new SessionManager({
    ...createRestDevice(server),
    tokenStore: device.tokenStore,
  });

  await sessionManager.restoreSession();

  expect(sessionManager.store.getState()).toEqual({ isRestored: true, session: null });
  expect(await device.tokenStore.loadSession()).toBeNull();
});
