import { COURSE } from '@money-quests/course';
import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { createProgressStore, type LearnerProgress, type ProgressStore } from './progress-store';
import { SYNCED_QUERY_KEY } from './query-keys';

export function useProgressStore(): ProgressStore {
  const { database } = useServices();
  const { accountId, syncEngine } = useSession();
  return useMemo(
    () => createProgressStore({ accountId, course: COURSE, database, syncEngine }),
    [accountId, database, syncEngine],
  );
}

export function useProgressQueryOptions(): UseSuspenseQueryOptions<LearnerProgress> {
  const { loadProgress } = useProgressStore();
  return { queryKey: [SYNCED_QUERY_KEY, 'progress'], queryFn: loadProgress, staleTime: Infinity };
}

/** Never suspends under an AccountGate, which loads the progress first. */
export function useLearnerProgress(): LearnerProgress {
  return useSuspenseQuery(useProgressQueryOptions()).data;
}
