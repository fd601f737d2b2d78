import { createSessionClient, type ClientOptions, type TokenStorage } from '@money-quests/api';
import type { SharedStore } from './shared-store';

export function createRestSharedStore(
  options: ClientOptions,
  tokenStorage: TokenStorage,
): SharedStore {
  const { getHealth, refreshSession, pushAttempt, ...methods } = createSessionClient(
    options,
    tokenStorage,
  );
  return { ...methods, pushProgress: pushAttempt };
}
