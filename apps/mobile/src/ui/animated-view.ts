import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';

/**
 * Takes the styles of useKeyframeStyle and useTransitionStyle. It mounts faster than Animated.View,
 * which also sets up shared values and layout animations.
 */
export const AnimatedView = createCSSAnimatedComponent(View);

export type AnimatedViewStyle = ComponentProps<typeof AnimatedView>['style'];
