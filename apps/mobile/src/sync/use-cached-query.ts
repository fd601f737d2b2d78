import { hasErrorCode } from '@money-quests/api';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import {
  deleteCachedResponse,
  findCachedResponse,
  upsertCachedResponse,
} from '@/storage/cached-responses';
import { SERVER_QUERY_KEY } from './query-keys';
import type { SharedStore } from './shared-store';

interface CachedQueryOptions<Data> {
  /** Identifies the response within the account, for example `leaderboard/global`. */
  cacheKey: string;
  /** Rejects a copy that an earlier app version cached in another shape. */
  schema: z.ZodType<Data>;
  fetchData: (sharedStore: SharedStore) => Promise<Data>;
  /** Polls only while the screen is focused and the app is in the foreground. */
  pollIntervalMs?: number;
}

export interface CachedQuery<Data> {
  /** The last response, or undefined when there is none or the server has revoked access. */
  data: Data | undefined;
  /** The error of the last request. */
  error: Error | null;
  /** The last request failed for a reason other than revoked access. */
  isOffline: boolean;
  /** For the `refresh` prop of Screen. Polling does not set `isRefreshing`. */
  refresh: { isRefreshing: boolean; onRefresh: () => void };
}

function isAccessRevoked(error: unknown): boolean {
  return hasErrorCode(error, 'forbidden', 'not_found', 'member_not_found');
}

/** Returns the account's cached copy at once, and fetches each time the screen gains focus. */
export function useCachedQuery<Data>({
  cacheKey,
  schema,
  fetchData,
  pollIntervalMs,
}: CachedQueryOptions<Data>): CachedQuery<Data> {
  const { database } = useServices();
  const { accountId, sharedStore, queryClient } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const serverQueryKey = [SERVER_QUERY_KEY, cacheKey];

  async function loadCachedCopy(): Promise<Data | null> {
    return schema.safeParse(await findCachedResponse(database, accountId, cacheKey)).data ?? null;
  }

  async function fetchAndCache(): Promise<Data | null> {
    try {
      const response = await fetchData(sharedStore);
      // A full disk must not hide a valid response. The Database reports it to the user.
      await upsertCachedResponse(database, accountId, cacheKey, response).catch(() => undefined);
      return response;
    } catch (error) {
      if (isAccessRevoked(error)) {
        queryClient.setQueryData(serverQueryKey, null);
        await deleteCachedResponse(database, accountId, cacheKey);
      }
      throw error;
    }
  }

  const cachedCopy = useQuery({
    queryKey: ['cached', cacheKey],
    queryFn: loadCachedCopy,
    gcTime: 0,
  });
  const { data, error, refetch } = useQuery({
    queryKey: serverQueryKey,
    queryFn: fetchAndCache,
    enabled: useIsFocused() && !cachedCopy.isPending,
    refetchInterval: pollIntervalMs,
    refetchOnWindowFocus: true,
  });

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  const latestData = data === undefined ? cachedCopy.data : data;
  return {
    data: latestData ?? undefined,
    error,
    isOffline: error !== null && !isAccessRevoked(error),
    refresh: { isRefreshing, onRefresh: () => void refreshData() },
  };
}
