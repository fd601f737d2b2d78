import { useEffect } from 'react';
import { loadDeferredChunk } from '@/deferred/chunk-loader';
import { loadAnimation } from '@/platform/animation';
import { startServiceWorker } from '@/platform/service-worker';
import { useDeviceServices } from '@/services';
import type { Database } from '@/storage/database';

/** Lets the first screen become interactive before other downloads compete with it. */
const START_DELAY_MS = 300;

/** Loads in the order of need, so that on a slow network each download has the full bandwidth. */
async function loadInBackground(database: Database): Promise<void> {
  await loadDeferredChunk();
  // A database error recurs at first use, where a screen reports it.
  await database.open().catch(() => undefined);
  await loadAnimation();
  // Last, because Chromium postpones an update if a request starts during its activation.
  await startServiceWorker().catch(() => undefined);
}

/** Opens the database and fetches the lazily loaded files before a screen needs them. */
export function useBackgroundLoading(): void {
  const { clock, database } = useDeviceServices();
  useEffect(
    () => clock.startTimer(() => void loadInBackground(database), START_DELAY_MS),
    [clock, database],
  );
}
