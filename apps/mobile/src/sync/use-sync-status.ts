import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { listPendingItems } from './pending-sync';
import { SYNCED_QUERY_KEY } from './query-keys';

export interface SyncStatus {
  /** Queued writes that will be retried. */
  pendingCount: number;
  /** Queued writes that the server reported as invalid. */
  rejectedCount: number;
}

/** Returns undefined until the queue is read. */
export function useSyncStatus(): SyncStatus | undefined {
  const { database } = useServices();
  const { accountId } = useSession();
  return useQuery({
    queryKey: [SYNCED_QUERY_KEY, 'status'],
    async queryFn() {
      const items = await listPendingItems(database, accountId);
      const rejectedCount = items.filter((item) => item.isRejected).length;
      return { pendingCount: items.length - rejectedCount, rejectedCount };
    },
  }).data;
}
