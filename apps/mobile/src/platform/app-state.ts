import { AppState } from 'react-native';

/** Returns the function that unsubscribes `listener`. */
export function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
