import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { useDeferredChunk } from '@/deferred/chunk-loader';
import { INITIAL_SESSION_STATE, SessionStateContext } from '@/session/use-session';
import { DeviceServicesContext, ServicesContext } from '.';
import type { DeviceServices } from './device-services';

/** Supplies the state until the deferred chunk, which contains the SessionManager, has loaded. */
const INITIAL_SESSION_STORE = createStore(() => INITIAL_SESSION_STATE);

export function ServicesProvider({
  deviceServices,
  children,
}: PropsWithChildren<{ deviceServices: DeviceServices }>): ReactNode {
  const SessionManager = useDeferredChunk((state) => state.chunk?.SessionManager);
  const sessionManager = useMemo(
    () => SessionManager && new SessionManager(deviceServices),
    [SessionManager, deviceServices],
  );
  const sessionState = useStore(sessionManager?.store ?? INITIAL_SESSION_STORE);
  const { session } = sessionState;
  const services = useMemo(() => {
    if (!sessionManager) return null;
    const sharedStore = session?.sharedStore ?? sessionManager.anonymousStore;
    return { ...deviceServices, sessionManager, sharedStore };
  }, [deviceServices, sessionManager, session]);

  useEffect(() => session?.startSync(), [session]);

  return (
    <DeviceServicesContext value={deviceServices}>
      <ServicesContext value={services}>
        <SessionStateContext value={sessionState}>{children}</SessionStateContext>
      </ServicesContext>
    </DeviceServicesContext>
  );
}
