import { useEffect } from 'react';
import { loadAnimation } from '@/platform/animation';
import { startServiceWorker } from '@/platform/service-worker';
import { useServices } from '@/services';

/** Lets the first screen become interactive before other downloads compete with it. */
const START_DELAY_MS = 300;

/** Opens the database and fetches the lazily loaded files before a screen needs them. */
export function useBackgroundLoading(): void {
  const { clock, database } = useServices();
  useEffect(() => {
    // These are optimizations. A database error recurs at first use, where a screen reports it.
    return clock.startTimer(
      () => void Promise.allSettled([database.open(), startServiceWorker(), loadAnimation()]),
      START_DELAY_MS,
    );
  }, [clock, database]);
}
