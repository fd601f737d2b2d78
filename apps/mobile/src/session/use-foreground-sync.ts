import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '@/services';
import { useSessionState } from './use-session';

/** Longer than a visit to the file picker or the share sheet, which must cause no request. */
const MIN_BACKGROUND_DURATION_MS = 10 * 60 * 1000;

/** Pauses polling in the background, and synchronizes on return from a long absence. */
export function useForegroundSync(): void {
  const { clock } = useDeviceServices();
  const { session } = useSessionState();

  useEffect(() => {
    let backgroundStartMs: number | undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      const nowMs = clock.getCurrentTime().getTime();
      focusManager.setFocused(appState === 'active');
      backgroundStartMs ??= nowMs;
      if (appState !== 'active') return;
      if (nowMs - backgroundStartMs >= MIN_BACKGROUND_DURATION_MS)
        void session?.syncEngine.synchronize();
      backgroundStartMs = undefined;
    });
    return () => subscription.remove();
  }, [clock, session]);
}
