import { create } from 'zustand';
import type { StorageAccess } from './storage-access';

const LOCK_NAME = 'money-quests.database';
/** After a reload, the previous page can hold the lock for a moment. */
const LOCK_GRACE_PERIOD_MS = 700;

async function hasPrivateFileSystem(): Promise<boolean> {
  try {
    await navigator.storage.getDirectory();
    return true;
  } catch {
    return false;
  }
}

async function requestAccess(setAccess: (access: StorageAccess) => void): Promise<void> {
  if (!window.isSecureContext) return setAccess('insecure');
  if (!('locks' in navigator) || !(await hasPrivateFileSystem())) return setAccess('unsupported');
  const timerId = setTimeout(() => setAccess('locked'), LOCK_GRACE_PERIOD_MS);
  await navigator.locks.request(LOCK_NAME, () => {
    clearTimeout(timerId);
    setAccess('granted');
    // The promise never settles, so the lock is held until the page unloads.
    return new Promise<never>(() => undefined);
  });
}

export const useStorageAccess = create<StorageAccess>(() => 'pending');

const accessGranted = new Promise<void>((resolve) =>
  useStorageAccess.subscribe((access) => access === 'granted' && resolve()),
);

export function waitForStorageAccess(): Promise<void> {
  return accessGranted;
}

void requestAccess(useStorageAccess.setState);
