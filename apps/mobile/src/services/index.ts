import { createContext, use } from 'react';
import type { SessionManager } from '@/session/session-manager';
import type { SharedStore } from '@/sync/shared-store';
import type { DeviceServices } from './device-services';

export { getLocalDate, type Clock } from './clock';

export interface Services extends DeviceServices {
  sessionManager: SessionManager;
  /** Authenticated as the account that is signed in, if any. */
  sharedStore: SharedStore;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

/** Null until the deferred chunk has loaded. */
export const ServicesContext = createContext<Services | null>(null);

/** For components that render before the deferred chunk has loaded. */
export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (services === null) throw new Error('useDeviceServices requires a ServicesProvider ancestor');
  return services;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null)
    throw new Error('useServices requires a ServicesProvider and the deferred chunk');
  return services;
}
