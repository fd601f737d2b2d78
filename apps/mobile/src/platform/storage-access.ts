/** `locked` means that another instance of the app holds the database. */
export type StorageAccess = 'pending' | 'granted' | 'locked' | 'insecure' | 'unsupported';

/** A phone runs one instance of the app, which always has its own storage. */
export function useStorageAccess(): StorageAccess {
  return 'granted';
}

export function waitForStorageAccess(): Promise<void> {
  return Promise.resolve();
}
