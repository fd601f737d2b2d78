import type { PropsWithChildren, ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView, type AnimatedViewStyle } from './animated-view';
import { useKeyframeStyle } from './motion';

const EFFECTS = {
  rise: { from: { opacity: 0, transform: [{ translateY: 14 }] } },
  slide: { from: { opacity: 0, transform: [{ translateX: 48 }, { rotate: '3deg' }] } },
  pop: {
    from: { opacity: 0, transform: [{ scale: 0.6 }] },
    '70%': { opacity: 1, transform: [{ scale: 1.08 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  shake: {
    '25%': { transform: [{ translateX: -7 }] },
    '50%': { transform: [{ translateX: 6 }] },
    '75%': { transform: [{ translateX: -3 }] },
  },
} satisfies Record<string, CSSAnimationKeyframes>;

interface AppearProps extends PropsWithChildren {
  effect?: keyof typeof EFFECTS;
  delayMs?: number;
  style?: AnimatedViewStyle;
}

/** Animates on mount. Change its `key` to play the effect again. */
export function Appear({ effect = 'rise', delayMs, style, children }: AppearProps): ReactNode {
  return (
    <AnimatedView style={[style, useKeyframeStyle(EFFECTS[effect], { delayMs })]}>
      {children}
    </AnimatedView>
  );
}
