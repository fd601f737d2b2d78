import type { Tokens } from '@money-quests/api';
import type { Database } from '@/storage/database';
import type { SharedStoreFactory } from '@/sync/shared-store';
import type { Clock } from './clock';

export interface StoredSession {
  accountId: string;
  tokens: Partial<Tokens>;
  /** Set from sign-up or recovery until the learner confirms that the code is saved. */
  unconfirmedRecoveryCode?: string;
}

/** Persists the session of the one account that is signed in. */
export interface TokenStore {
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  deleteSession(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` on each connectivity change. Returns the function that unsubscribes it. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** All I/O and nondeterminism. The entry point builds these, and tests build their own. */
export interface DeviceServices {
  database: Database;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  clock: Clock;
  createSharedStore: SharedStoreFactory;
  createId: () => string;
  /** Returns an integer from 0 to MAX_SEED. */
  createSeed: () => number;
}
