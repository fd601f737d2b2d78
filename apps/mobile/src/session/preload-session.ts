import { loadDeferredChunk } from '@/deferred/chunk-loader';
import { waitForStorageAccess } from '@/platform/storage-access';
import type { DeviceServices } from '@/services/device-services';
import { formatPoints } from '@/ui/format';

/**
 * On a return visit, loads the deferred chunk and opens the database while the router mounts and
 * the fonts load. It never rejects, because SessionGate repeats each step and reports its error.
 */
export async function preloadSession({ tokenStore, database }: DeviceServices): Promise<void> {
  const storedSession = await tokenStore.loadSession().catch(() => null);
  if (storedSession === null) return;
  await Promise.allSettled([
    // The first use of Intl loads the locale data, which fits into the wait for the database.
    loadDeferredChunk().then(() => formatPoints(0)),
    waitForStorageAccess().then(database.open),
  ]);
}
