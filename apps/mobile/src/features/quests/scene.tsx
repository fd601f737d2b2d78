import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import type { Drawing } from '@/ui/drawing/shapes';
import { DarkModeContext } from '@/ui/theme';
import { ENAMELS, type EnamelName } from '@/ui/tokens';
import { drawDaySky, drawNightSky, SCENE_VIEW_BOX } from './art/scene-backgrounds';

interface SceneProps {
  foreground: Drawing;
  skyEnamel: EnamelName;
}

export function Scene({ foreground, skyEnamel }: SceneProps): ReactNode {
  const drawSky = use(DarkModeContext) ? drawNightSky : drawDaySky;
  return (
    <Illustration
      drawing={[...drawSky(ENAMELS[skyEnamel]), ...foreground]}
      viewBox={SCENE_VIEW_BOX}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    />
  );
}
