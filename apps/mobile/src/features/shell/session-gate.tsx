import { use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ChunkFallback } from '@/deferred/chunk-fallback';
import { deleteSharedFiles } from '@/platform/files';
import { ServicesContext, useDeviceServices } from '@/services';
import { useForegroundSync } from '@/session/use-foreground-sync';
import { useSessionState } from '@/session/use-session';
import { LoadingState } from '@/ui/loading-state';
import { ErrorScreen } from './error-screen';

/**
 * Renders `children` once the stored session is read, so that route guards see the final state.
 * Without a stored session it does not wait for the deferred chunk or the database.
 */
export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const { tokenStore } = useDeviceServices();
  const sessionManager = use(ServicesContext)?.sessionManager;
  const { isRestored, signOutReason } = useSessionState();
  const [hasStoredSession, setHasStoredSession] = useState<boolean>();
  const [error, setError] = useState<unknown>(null);
  const isRestoring = !isRestored && error === null;
  useForegroundSync();

  useEffect(() => {
    if (!isRestoring) return;
    tokenStore
      .loadSession()
      .then((storedSession) => setHasStoredSession(storedSession !== null))
      .catch(setError);
  }, [tokenStore, isRestoring]);

  useEffect(() => {
    if (isRestoring) sessionManager?.restoreSession().catch(setError);
  }, [sessionManager, isRestoring]);

  // An exported budget leaves a copy in the cache directory, which must not outlive the session.
  useEffect(() => {
    if (signOutReason !== undefined) deleteSharedFiles();
  }, [signOutReason]);

  if (error !== null) return <ErrorScreen error={error} onRetry={() => setError(null)} />;
  if (isRestored || hasStoredSession === false) return children;
  return hasStoredSession ? <ChunkFallback /> : <LoadingState />;
}
