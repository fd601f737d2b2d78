import { useIsWideLayout } from '@/ui/theme';
import type { TextVariant } from '@/ui/tokens';

const WIDE_SCALE = 1.8;

/** The factor by which the art in a SceneLayout exceeds its size on a phone. */
export function useArtScale(): number {
  return useIsWideLayout() ? WIDE_SCALE : 1;
}

export function useSceneTextVariant(): TextVariant {
  return useIsWideLayout() ? 'bodyStrong' : 'caption';
}
