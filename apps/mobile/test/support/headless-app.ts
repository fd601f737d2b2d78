import type { Session } from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import { onTestFinished } from 'vitest';
import { SessionManager } from '@/session/session-manager';
import { listPendingItems } from '@/sync/pending-sync';
import { createProgressStore } from '@/sync/progress-store';
import { signInDevice } from './accounts';
import type { TestDevice } from './device';

export { createManualClock, createRestBackend, createRestDevice } from './rest-device';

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
