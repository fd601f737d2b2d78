import { useEffect } from 'react';
import { announceMessage, HAS_LIVE_REGIONS } from '@/platform/accessibility';

/** Sends `message` to the screen reader on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Announces the text of a live region on the platforms that do not do so themselves. */
export function useLiveRegionFallback(message: string): void {
  useAnnouncement(HAS_LIVE_REGIONS ? '' : message);
}
