import { randomUUID } from 'node:crypto';
import { TransportError } from '@money-quests/api';
import { createRandom, MAX_SEED } from '@money-quests/rules/random';
import { open } from '@op-engineering/op-sqlite';
import { systemClock } from '@/services/clock';
import type { DeviceServices, StoredSession, TokenStore } from '@/services/device-services';
import { createDatabase } from '@/storage/database';
import { interceptCalls, type SharedStoreFactory } from '@/sync/shared-store';

/** The in-memory server, or a REST client of the real one. */
export interface Backend {
  createSharedStore: SharedStoreFactory;
}

/** The state that outlives an app restart: the database, the token store and the connectivity. */
export interface TestDevice extends DeviceServices {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

function createMemoryTokenStore(): TokenStore {
  let storedSession: StoredSession | null = null;
  return {
    loadSession: async () => storedSession,
    saveSession: async (session) => {
      storedSession = session;
    },
    deleteSession: async () => {
      storedSession = null;
    },
  };
}

export function createTestDevice(
  backend: Backend,
  overrides: Partial<DeviceServices> = {},
): TestDevice {
  const random = createRandom(1);
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isDeviceOnline = true;

  return {
    database: createDatabase(async () => open({ name: 'test', location: ':memory:' })),
    tokenStore: createMemoryTokenStore(),
    clock: systemClock,
    createId: randomUUID,
    createSeed: () => random.nextInteger(0, MAX_SEED),
    createSharedStore: (tokenStorage) =>
      interceptCalls(backend.createSharedStore(tokenStorage), async (sendRequest) => {
        if (!isDeviceOnline) throw new TransportError('network');
        return sendRequest();
      }),
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    isOnline: () => isDeviceOnline,
    setOnline(isOnline) {
      isDeviceOnline = isOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },
    ...overrides,
  };
}
