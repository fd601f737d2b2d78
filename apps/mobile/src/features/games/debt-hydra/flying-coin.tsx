import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Coin } from '@/ui/coin';
import { useKeyframeStyle } from '@/ui/motion';

export interface Offset {
  x: number;
  y: number;
}

/** Flies from the top centre of its parent by (x, y) on mount, then disappears. */
export function FlyingCoin({ x, y }: Offset): ReactNode {
  const keyframes = useMemo<CSSAnimationKeyframes>(
    () => ({
      from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1.3 }] },
      to: { opacity: 1, transform: [{ translateX: x }, { translateY: y }, { scale: 0.7 }] },
    }),
    [x, y],
  );
  return (
    <AnimatedView style={[styles.coin, useKeyframeStyle(keyframes)]}>
      <Coin size={28} />
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  coin: { position: 'absolute', top: 0, alignSelf: 'center', opacity: 0, pointerEvents: 'none' },
});
