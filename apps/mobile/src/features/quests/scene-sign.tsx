import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sign } from '@/ui/sign';
import { useEnamel } from '@/ui/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/ui/tokens';

interface SceneSignProps extends PropsWithChildren {
  scene: ReactNode;
  sceneAspectRatio: number;
}

/** A framed scene with a Sign attached to its lower edge. */
export function SceneSign({ scene, sceneAspectRatio, children }: SceneSignProps): ReactNode {
  const { shade } = useEnamel();
  return (
    <View>
      <View style={[styles.frame, { aspectRatio: sceneAspectRatio, borderColor: shade }]}>
        {scene}
      </View>
      <Sign style={styles.sign}>{children}</Sign>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  sign: { padding: SPACING.md, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
