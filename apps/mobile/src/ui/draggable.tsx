import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from './tokens';

const DRAGGED_SCALE = 0.7;

interface DraggableProps extends PropsWithChildren {
  /** A new id returns the view to its origin at once. A new `key` would also rebuild the gesture. */
  itemId: string;
  /** Receives window coordinates. */
  onDrop: (x: number, y: number) => void;
}

/** Follows the pointer on the UI thread. Every drop must also be possible with a button. */
export function Draggable({ itemId, onDrop, children }: DraggableProps): ReactNode {
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const scale = useSharedValue(1);

  useLayoutEffect(() => {
    translateX.set(0);
    translateY.set(0);
    scale.set(1);
  }, [itemId, translateX, translateY, scale]);

  const gesture = usePanGesture({
    minDistance: 4,
    onActivate: () => {
      scale.set(withTiming(DRAGGED_SCALE, { duration: DURATION_MS.fast }));
    },
    onUpdate: (event) => {
      translateX.set(event.translationX);
      translateY.set(event.translationY);
    },
    onDeactivate: (event) => {
      if (!event.canceled) scheduleOnRN(onDrop, event.absoluteX, event.absoluteY);
      translateX.set(withTiming(0));
      translateY.set(withTiming(0));
      scale.set(withTiming(1));
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ cursor: 'pointer' }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
