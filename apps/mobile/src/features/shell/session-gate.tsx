import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { deleteSharedFiles } from '@/platform/files';
import { useServices } from '@/services';
import { useForegroundSync } from '@/session/use-foreground-sync';
import { useSessionState } from '@/session/use-session';
import { LoadingState } from '@/ui/loading-state';
import { ErrorScreen } from './error-screen';

/** Renders `children` once the stored session is read, so that route guards see the final state. */
export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const { sessionManager } = useServices();
  const { isRestored, signOutReason } = useSessionState();
  const [error, setError] = useState<unknown>(null);
  useForegroundSync();

  useEffect(() => {
    if (!isRestored && error === null) sessionManager.restoreSession().catch(setError);
  }, [sessionManager, isRestored, error]);

  // An exported budget leaves a copy in the cache directory, which must not outlive the session.
  useEffect(() => {
    if (signOutReason !== undefined) deleteSharedFiles();
  }, [signOutReason]);

  if (error !== null) return <ErrorScreen error={error} onRetry={() => setError(null)} />;
  return isRestored ? children : <LoadingState />;
}
