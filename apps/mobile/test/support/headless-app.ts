import type { Fetch, Session } from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import { onTestFinished } from 'vitest';
import type { Clock } from '@/services/clock';
import { SessionManager } from '@/session/session-manager';
import { listPendingItems } from '@/sync/pending-sync';
import { createProgressStore } from '@/sync/progress-store';
import { createRestSharedStore } from '@/sync/rest-shared-store';
import { signInDevice } from './accounts';
import { createTestDevice, type Backend, type TestDevice } from './device';

export function createRestBackend({ url }: { url: string }, fetchResponse: Fetch = fetch): Backend {
  const options = { baseUrl: url, fetch: fetchResponse, timeoutMs: 120_000 };
  return { createSharedStore: (tokenStorage) => createRestSharedStore(options, tokenStorage) };
}

/** Its timers fire only when the test calls `fireTimers`. */
export function createManualClock() {
  const timers = new Map<() => void, number>();
  const clock: Clock = {
    getCurrentTime: () => new Date(),
    startTimer(callback, delayMs) {
      timers.set(callback, delayMs);
      return () => timers.delete(callback);
    },
  };
  return {
    ...clock,
    listDelaysMs: () => [...timers.values()],
    fireTimers() {
      const callbacks = [...timers.keys()];
      timers.clear();
      callbacks.forEach((callback) => callback());
    },
  };
}

/** A device that calls the real server. Assign `transport.fetch` to inject a network fault. */
export function createRestDevice(server: { url: string }) {
  const transport: { fetch: Fetch } = { fetch };
  const backend = createRestBackend(server, (url, init) => transport.fetch(url, init));
  return { ...createTestDevice(backend), clock: createManualClock(), transport };
}

/** Starts the app's data layer without React, from the session stored on `device`. */
export async function startHeadlessApp(device: TestDevice, course = COURSE) {
  const sessionManager = new SessionManager(device);
  await sessionManager.restoreSession();
  const session = sessionManager.getSession();
  const stopApp = session.startSync();
  onTestFinished(stopApp);
  await session.syncEngine.waitUntilIdle();
  return {
    ...session,
    ...createProgressStore({ ...session, course, database: device.database }),
    sessionManager,
    stopApp,
    /** Waits for the sync pass in progress, if any. */
    async listQueue() {
      await session.syncEngine.waitUntilIdle();
      return listPendingItems(device.database, session.accountId);
    },
  };
}

export async function signInHeadlessApp(
  device: TestDevice,
  account: { createSession(): Promise<Session> },
) {
  await signInDevice(device, account);
  return startHeadlessApp(device);
}
