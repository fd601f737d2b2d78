import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Icon } from '@/ui/icon';
import { useKeyframeStyle } from '@/ui/motion';
import { PAINT, RADIUS } from '@/ui/tokens';
import { useArtScale } from '../scene-scale';

const PULSE_KEYFRAMES: CSSAnimationKeyframes = { '50%': { transform: [{ scale: 1.18 }] } };

/** Marks an object in the scene that has a move. Screen readers get the tip instead. */
export function PressHint({
  position,
}: {
  position: Pick<ViewStyle, 'top' | 'right' | 'bottom'>;
}): ReactNode {
  const scale = useArtScale();
  const pulseStyle = useKeyframeStyle(PULSE_KEYFRAMES, { durationMs: 1400, isLooping: true });
  return (
    <AnimatedView aria-hidden style={[styles.hint, position, pulseStyle]}>
      <Icon icon={Pointer} size={13 * scale} color={PAINT.ink} />
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    padding: 2,
    pointerEvents: 'none',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.gold,
  },
});
