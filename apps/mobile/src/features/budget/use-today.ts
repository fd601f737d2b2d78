import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalDate, useServices } from '@/services';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Also updates when the app returns to the foreground on a later day. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(clock.getCurrentTime()));
}
