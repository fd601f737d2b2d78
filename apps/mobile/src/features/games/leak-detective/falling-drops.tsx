import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Illustration } from '@/ui/drawing/illustration';
import { useKeyframeStyle } from '@/ui/motion';
import { DROP, DROP_VIEW_BOX } from './leak-art';

const FALL_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 1, transform: [{ translateY: '-30%' }] },
  '80%': { opacity: 1, transform: [{ translateY: '80%' }] },
  to: { opacity: 0, transform: [{ translateY: '100%' }] },
};

/** A $10 charge drips once a second. */
const PERIOD_MS_TIMES_CENTS = 1_000_000;

/** Fills its parent. The drop rate is proportional to `amountCents`. */
export const FallingDrops = memo(function FallingDrops({
  amountCents,
  size,
}: {
  amountCents: number;
  size: number;
}): ReactNode {
  const animationStyle = useKeyframeStyle(FALL_KEYFRAMES, {
    durationMs: PERIOD_MS_TIMES_CENTS / amountCents,
    isLooping: true,
  });
  return (
    <View style={styles.track}>
      <AnimatedView style={[styles.drop, animationStyle]}>
        <Illustration
          drawing={DROP}
          viewBox={DROP_VIEW_BOX}
          style={{ width: size, height: size }}
        />
      </AnimatedView>
    </View>
  );
});

const styles = StyleSheet.create({
  track: { flex: 1, overflow: 'hidden' },
  drop: { flex: 1, alignItems: 'center' },
});
