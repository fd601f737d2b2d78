import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/ui/layout';
import { createThemedStyles, useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, RADIUS, SCENE_FRAME_STYLE, SPACING } from '@/ui/tokens';

interface SceneLayoutProps {
  scene: ReactNode;
  controls: ReactNode;
}

/** One compact column on a phone. On a wide screen the scene takes the larger of two columns. */
export function SceneLayout({ scene, controls }: SceneLayoutProps): ReactNode {
  const isWide = useIsWideLayout();
  const styles = useStyles();
  const gap = isWide ? 'lg' : 'sm';
  return (
    <Column gap={gap} style={isWide && { flexDirection: 'row' }}>
      <Column gap={gap} fill={isWide}>
        {scene}
      </Column>
      <Column gap={gap} style={isWide && styles.sideColumn}>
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
  sideColumn: {
    width: 360,
    padding: SPACING.md,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  frame: { ...SCENE_FRAME_STYLE, borderColor: colors.border, backgroundColor: colors.surface },
}));
