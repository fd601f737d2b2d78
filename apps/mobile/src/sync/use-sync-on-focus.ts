import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSession } from '@/session/use-session';

/** For screens that show account state that others can change, such as group membership. */
export function useSyncOnFocus(): void {
  const { syncEngine } = useSession();
  useFocusEffect(useCallback(() => void syncEngine.synchronize(), [syncEngine]));
}
