import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { SessionManager } from '@/session/session-manager';
import { SessionStateContext } from '@/session/use-session';
import { ServicesContext } from '.';
import type { DeviceServices } from './device-services';

export function ServicesProvider({
  deviceServices,
  children,
}: PropsWithChildren<{ deviceServices: DeviceServices }>): ReactNode {
  const [sessionManager] = useState(() => new SessionManager(deviceServices));
  const sessionState = useStore(sessionManager.store);
  const sharedStore = sessionState.session?.sharedStore ?? sessionManager.anonymousStore;
  const services = useMemo(
    () => ({ ...deviceServices, sessionManager, sharedStore }),
    [deviceServices, sessionManager, sharedStore],
  );

  useEffect(() => sessionState.session?.startSync(), [sessionState.session]);

  return (
    <ServicesContext value={services}>
      <SessionStateContext value={sessionState}>{children}</SessionStateContext>
    </ServicesContext>
  );
}
