import type { ApiClient, TokenStorage } from '@money-quests/api';

/** The app's only access to the server. It has one method per API endpoint that the app calls. */
export interface SharedStore extends Omit<
  ApiClient,
  'getHealth' | 'refreshSession' | 'pushAttempt'
> {
  pushProgress: ApiClient['pushAttempt'];
}

/** Each session gets its own store, so that a request can never use another account's tokens. */
export type SharedStoreFactory = (tokenStorage: TokenStorage) => SharedStore;

/** Returns a store that awaits `handleError` before it rethrows an error of `store`. */
export function interceptErrors(
  store: SharedStore,
  handleError: (error: unknown) => Promise<void>,
): SharedStore {
  const methods = Object.entries(store).map(([name, method]) => [
    name,
    async (request: unknown) => {
      try {
        return await method(request);
      } catch (error) {
        await handleError(error);
        throw error;
      }
    },
  ]);
  return Object.fromEntries(methods) as SharedStore;
}
