import type { Profile } from '@money-quests/api';
import type { Role } from '@money-quests/rules/accounts';
import { QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '@/services/device-services';
import { SERVER_QUERY_KEY, SYNCED_QUERY_KEY } from '@/sync/query-keys';
import { interceptCalls, type SharedStore } from '@/sync/shared-store';
import { SyncEngine } from '@/sync/sync-engine';
import type { SessionCredentials } from './session-credentials';

/** All in-memory state of the signed-in account. None of it is shared with the next session. */
export interface AccountSession {
  accountId: string;
  role: Role;
  credentials: SessionCredentials;
  sharedStore: SharedStore;
  syncEngine: SyncEngine;
  queryClient: QueryClient;
  /** Synchronizes now and on each reconnection. Returns the function that stops it. */
  startSync(): () => void;
}

function createQueryClient(): QueryClient {
  // The default network mode would pause SQLite reads and writes while the device is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function createAccountSession(
  services: DeviceServices,
  { id: accountId, role }: Profile,
  credentials: SessionCredentials,
  handleRequestError: (error: unknown) => Promise<void>,
): AccountSession {
  const sharedStore = interceptCalls(
    services.createSharedStore(credentials),
    async (sendRequest) => {
      try {
        return await sendRequest();
      } catch (error) {
        await handleRequestError(error);
        throw error;
      }
    },
  );
  const queryClient = createQueryClient();
  const syncEngine = new SyncEngine({
    ...services,
    accountId,
    sharedStore,
    onChange: reloadSyncedQueries,
  });

  async function reloadSyncedQueries(): Promise<void> {
    // Invalidation alone would reuse an initial load that started before the change.
    await queryClient.cancelQueries({ queryKey: [SYNCED_QUERY_KEY] });
    await queryClient.invalidateQueries({ queryKey: [SYNCED_QUERY_KEY] });
  }

  /** Pushes first, so that a reloaded leaderboard includes the points earned offline. */
  async function handleNetworkChange(isOnline: boolean): Promise<void> {
    if (isOnline) await syncEngine.synchronize();
    await queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] });
  }

  function startSync(): () => void {
    void syncEngine.start();
    const unsubscribe = services.network.subscribe(
      (isOnline) => void handleNetworkChange(isOnline),
    );
    return () => {
      unsubscribe();
      syncEngine.stop();
    };
  }

  return { accountId, role, credentials, sharedStore, syncEngine, queryClient, startSync };
}
