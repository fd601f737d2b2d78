import type { Fetch } from '@money-quests/api';
import type { Course } from '@money-quests/rules/content';
import { createRandom, type Random } from '@money-quests/rules/random';
import { v4 } from 'uuid';
import type { DeviceServices, StoredSession } from '@/services/device-services';
import { SessionManager } from '@/session/session-manager';
import { createDatabase } from '@/storage/database';
import type { SqliteConnection } from '@/storage/sql';
import { createProgressStore } from '@/sync/progress-store';
import { createTestDevice } from '../support/device';
import { createManualClock, createRestBackend } from '../support/rest-device';

/** The state that outlives the app's process. */
export interface DeviceState {
  connection: SqliteConnection;
  storedSession: StoredSession | null;
  clockOffsetMs: number;
  course: Course;
}

export interface DeviceEnvironment {
  fetch: Fetch;
  random: Random;
  getTrueTimeMs(): number;
}

export class ProcessKilledError extends Error {}

/** One run of the app's process. Once it is killed, all of its I/O throws ProcessKilledError. */
export async function launchApp(state: DeviceState, environment: DeviceEnvironment) {
  const random = createRandom(environment.random.nextInteger(0, 2 ** 32 - 1));
  let remainingIoCount = Infinity;

  async function runIo<Result>(operation: () => Result): Promise<Awaited<Result>> {
    if (remainingIoCount === 0) throw new ProcessKilledError();
    remainingIoCount -= 1;
    return await operation();
  }

  const clock = {
    ...createManualClock(),
    getCurrentTime: () => new Date(environment.getTrueTimeMs() + state.clockOffsetMs),
  };
  const overrides: Partial<DeviceServices> = {
    clock,
    createId: () =>
      v4({ random: Uint8Array.from({ length: 16 }, () => random.nextInteger(0, 255)) }),
    database: createDatabase(async () => ({
      execute: (sql, parameters) => runIo(() => state.connection.execute(sql, parameters)),
    })),
    tokenStore: {
      loadSession: () => runIo(() => state.storedSession),
      saveSession: (session) => runIo(() => void (state.storedSession = session)),
      deleteSession: () => runIo(() => void (state.storedSession = null)),
    },
  };
  const backend = createRestBackend({ url: '' }, (url, init) =>
    runIo(() => environment.fetch(url, init)),
  );
  const services = createTestDevice(backend, overrides);

  // SQLite rolls back the open transaction of a killed process. Without one, ROLLBACK throws.
  await state.connection.execute('ROLLBACK').catch(() => undefined);
  const sessionManager = new SessionManager(services);
  let stopSync: (() => void) | undefined;
  // The equivalent of the effect in ServicesProvider.
  sessionManager.store.subscribe(({ session }, previous) => {
    if (session === previous.session) return;
    stopSync?.();
    stopSync = session?.startSync();
  });
  await sessionManager.restoreSession();

  return {
    ...services,
    clock,
    sessionManager,
    isSigningIn: false,
    /** Returns null when no learner is signed in. */
    findSession() {
      const { session } = sessionManager.store.getState();
      if (session === null) return null;
      const options = { ...session, course: state.course, database: services.database };
      return { ...session, ...createProgressStore(options) };
    },
    killAfter(ioCount: number) {
      remainingIoCount = Math.min(remainingIoCount, ioCount);
    },
    cancelKill() {
      if (remainingIoCount > 0) remainingIoCount = Infinity;
    },
    isKilled: () => remainingIoCount === 0,
  };
}

export type App = Awaited<ReturnType<typeof launchApp>>;
export type AppSession = NonNullable<ReturnType<App['findSession']>>;
