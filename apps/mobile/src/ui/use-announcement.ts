import { useEffect } from 'react';
import { announceMessage } from '@/platform/accessibility';

/** Sends `message` to the screen reader on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
