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

/** Returns a store that passes every call through `interceptor`. */
export function interceptCalls(
  store: SharedStore,
  interceptor: (sendRequest: () => Promise<unknown>) => Promise<unknown>,
): SharedStore {
  const methods = Object.entries(store).map(([name, method]) => [
    name,
    (request: unknown) => interceptor(() => method(request)),
  ]);
  return Object.fromEntries(methods) as SharedStore;
}
