import type { Database } from '@/storage/database';
import type { SharedStore } from './shared-store';

export interface SyncContext {
  accountId: string;
  database: Database;
  /** Authenticated as `accountId`. */
  sharedStore: SharedStore;
}
