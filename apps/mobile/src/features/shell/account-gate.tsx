import { QueryClientProvider, useQueries } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAccountQueryOptions } from '@/features/account/use-account';
import { ReadAloudContext } from '@/features/player/read-aloud';
import { useSettingsQueryOptions } from '@/features/settings/use-settings';
import { useSessionState } from '@/session/use-session';
import { useProgressQueryOptions } from '@/sync/use-progress';
import { LoadingState } from '@/ui/loading-state';
import { ReducedMotionContext } from '@/ui/motion';
import { ErrorScreen } from './error-screen';

function LocalDataGate({ children }: PropsWithChildren): ReactNode {
  const queries = useQueries({
    queries: [useSettingsQueryOptions(), useAccountQueryOptions(), useProgressQueryOptions()],
  });
  const [settingsQuery] = queries;
  const failedQuery = queries.find((query) => query.isLoadingError);
  if (failedQuery)
    return <ErrorScreen error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />;
  if (queries.some((query) => query.isPending)) return <LoadingState />;
  return (
    <ReducedMotionContext value={settingsQuery.data?.isMotionReduced ?? false}>
      <ReadAloudContext value={settingsQuery.data?.isReadAloudOn ?? false}>
        {children}
      </ReadAloudContext>
    </ReducedMotionContext>
  );
}

/** Renders `children` while an account is signed in and its local data is loaded. */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const { session } = useSessionState();
  if (session === null) return null;
  return (
    <QueryClientProvider key={session.accountId} client={session.queryClient}>
      <LocalDataGate>{children}</LocalDataGate>
    </QueryClientProvider>
  );
}
