import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/ui/layout';
import { createThemedStyles, useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, RADIUS } from '@/ui/tokens';

interface SceneLayoutProps {
  scene: ReactNode;
  controls: ReactNode;
}

/** One compact column on a phone. On a wide screen the scene takes the larger of two columns. */
export function SceneLayout({ scene, controls }: SceneLayoutProps): ReactNode {
  const isWide = useIsWideLayout();
  const gap = isWide ? 'lg' : 'sm';
  return (
    <Column gap={isWide ? 'xl' : 'sm'} style={isWide && { flexDirection: 'row' }}>
      <Column gap={gap} style={isWide && { flex: 5 }}>
        {scene}
      </Column>
      <Column gap={gap} style={isWide && { flex: 3 }}>
        {controls}
      </Column>
    </Column>
  );
}

/** Clips a scene and its caption bars to one rounded border. */
export function SceneFrame({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
