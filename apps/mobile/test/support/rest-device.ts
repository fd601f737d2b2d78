import type { Fetch } from '@money-quests/api';
import type { Clock } from '@/services/clock';
import { createRestSharedStore } from '@/sync/rest-shared-store';
import { createTestDevice, type Backend } from './device';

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
