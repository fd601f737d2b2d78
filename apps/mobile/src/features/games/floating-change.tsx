import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { useKeyframeStyle } from '@/ui/motion';
import { Tag } from '@/ui/tag';
import { formatSignedChange } from './format';

const FLOAT_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 1, transform: [{ translateY: 24 }] },
  '75%': { opacity: 1, transform: [{ translateY: 0 }] },
  to: { opacity: 0, transform: [{ translateY: -6 }] },
};

interface FloatingChangeProps {
  change: number;
  format?: (value: number) => string;
  /** Pass false for an amount that the player wants to reduce, such as a debt. */
  isIncreaseGood?: boolean;
}

/** A signed number that floats up over its parent and fades. Key it by the move count. */
export function FloatingChange({
  change,
  format,
  isIncreaseGood = true,
}: FloatingChangeProps): ReactNode {
  const animationStyle = useKeyframeStyle(FLOAT_KEYFRAMES, { durationMs: 1500 });
  if (change === 0) return null;
  const isGoodChange = isIncreaseGood ? change > 0 : change < 0;
  return (
    <AnimatedView aria-hidden style={[styles.container, animationStyle]}>
      <Tag
        status={isGoodChange ? 'positive' : 'negative'}
        label={formatSignedChange(change, format)}
      />
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    opacity: 0,
    zIndex: 1,
    pointerEvents: 'none',
  },
});
