import { useLingui } from '@lingui/react/macro';
import { SplashScreen } from 'expo-router';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** A full screen for a state in which the app cannot continue. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { t } = useLingui();
  // expo-router hides the splash screen when a navigator mounts, which this screen may prevent.
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Screen title={t`Money Quests`}>
      <EmptyState {...props} />
    </Screen>
  );
}
