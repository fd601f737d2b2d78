/** Written by scripts/generate-service-worker.ts. */
const SERVICE_WORKER_URL = '/service-worker.js';

/**
 * Precaches the whole app in the background. An update downloads during one visit and activates at
 * the start of the next, so it never interrupts a run. Call this only while holding the storage
 * lock: activation deletes the files that another tab's version would need.
 */
export async function startServiceWorker(): Promise<void> {
  // Only the production build has a service worker.
  if (process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  const waitingWorker = (await serviceWorker.getRegistration())?.waiting;
  if (waitingWorker) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  } else {
    await serviceWorker.register(SERVICE_WORKER_URL);
  }
}
