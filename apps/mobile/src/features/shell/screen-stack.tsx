import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useIsMotionReduced } from '@/ui/motion';
import { useColors } from '@/ui/theme';

/** A stack navigator without the native header, which each Screen replaces with its own. */
export function ScreenStack({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        animation: isMotionReduced ? 'none' : 'default',
        // From iOS 26, a swipe anywhere would go back, which competes with sliders and dragged cards.
        fullScreenGestureEnabled: false,
      }}
    >
      {children}
    </Stack>
  );
}
