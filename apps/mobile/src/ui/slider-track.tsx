import { clamp } from '@money-quests/rules/math';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { AnimatedView } from './animated-view';
import { Coin } from './coin';
import { useTransitionStyle } from './motion';
import { createThemedStyles } from './theme';
import { BORDER_WIDTH, DURATION_MS, MIN_TARGET_SIZE, RADIUS } from './tokens';

const THUMB_SIZE = 28;

interface SliderTrackProps {
  value: number;
  /** The highest value that can be chosen now. */
  maximum: number;
  /** The value at the end of the track. */
  trackMaximum?: number;
  increment: number;
  color: string;
  onChange: (value: number) => void;
}

/** A pointer shortcut that goes inside a Stepper, whose buttons serve keyboards and screen readers. */
export function SliderTrack({
  value,
  maximum,
  trackMaximum = maximum,
  increment,
  color,
  onChange,
}: SliderTrackProps): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const transitionStyle = useTransitionStyle('width', DURATION_MS.fast);

  // A new handler at each value would reconfigure both gestures during the drag.
  const moveThumb = useLatestCallback(({ x }: { x: number }) => {
    const incrementCount = Math.round(((x / trackWidth) * trackMaximum) / increment);
    const nextValue = clamp(incrementCount * increment, 0, maximum);
    if (nextValue !== value) onChange(nextValue);
  });

  const gesture = useCompetingGestures(
    usePanGesture({ runOnJS: true, activeOffsetX: [-4, 4], onUpdate: moveThumb }),
    useTapGesture({ runOnJS: true, onActivate: moveThumb }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        aria-hidden
        testID="slider-track"
        collapsable={false}
        style={styles.target}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.track}>
          <AnimatedView
            style={[
              styles.fill,
              { width: `${(100 * value) / trackMaximum}%`, backgroundColor: color },
              transitionStyle,
            ]}
          >
            <View style={styles.thumb}>
              <Coin size={THUMB_SIZE} />
            </View>
          </AnimatedView>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
    cursor: 'pointer',
  },
  track: {
    height: 16,
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  fill: { height: '100%', justifyContent: 'center', borderRadius: RADIUS.small - BORDER_WIDTH },
  thumb: { position: 'absolute', right: -THUMB_SIZE / 2 },
}));
