import { useSyncExternalStore } from 'react';
import { subscribeToAppState } from '@/platform/app-state';
import { getLocalDate, useServices } from '@/services';

/** Also updates when the app returns to the foreground on a later day. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(clock.getCurrentTime()));
}
