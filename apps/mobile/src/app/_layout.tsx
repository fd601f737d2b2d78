import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { DiskFullDialog } from '@/features/shell/disk-full-dialog';
import { ScreenStack } from '@/features/shell/screen-stack';
import { SessionGate } from '@/features/shell/session-gate';
import { StorageGate } from '@/features/shell/storage-gate';
import { useBackgroundLoading } from '@/features/shell/use-background-loading';
import { useAccessLevel } from '@/session/use-session';
import { UiRoot } from '@/ui/ui-root';

export { RootErrorBoundary as ErrorBoundary } from '@/features/shell/error-screen';

function GuardedStack(): ReactNode {
  const accessLevel = useAccessLevel();
  useBackgroundLoading();
  return (
    <ScreenStack>
      <Stack.Screen name="index" />
      <Stack.Protected guard={accessLevel === 'signed-out'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'unconfirmed-recovery-code'}>
        <Stack.Screen name="recovery-code" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'unknown-account'}>
        <Stack.Screen name="unknown-account" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'learner'}>
        <Stack.Screen name="(learner)" />
      </Stack.Protected>
      <Stack.Protected guard={accessLevel === 'learner' || accessLevel === 'leader'}>
        <Stack.Screen name="(leader)" />
      </Stack.Protected>
    </ScreenStack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <UiRoot>
      <StorageGate>
        <SessionGate>
          <GuardedStack />
          <DiskFullDialog />
        </SessionGate>
      </StorageGate>
    </UiRoot>
  );
}
