/** Resolves to whether the app's data is safe from eviction. On phones it always is. */
export async function requestPersistentStorage(): Promise<boolean> {
  return true;
}
