import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { G, Path } from '@/platform/svg-elements';
import type { Drawing } from './shapes';

/** Memoized, so that a changed drawing renders only its changed groups again. */
const DrawingItems = memo(({ drawing }: { drawing: Drawing }): ReactNode => {
  return drawing.map((item, index) =>
    'children' in item ? (
      <G key={index} transform={item.transform}>
        <DrawingItems drawing={item.children} />
      </G>
    ) : (
      <Path key={index} {...item} />
    ),
  );
});

interface IllustrationProps {
  drawing: Drawing;
  viewBox: string;
  preserveAspectRatio?: string;
  /** Must give the illustration its size. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: hidden from screen readers and transparent to touches. */
export const Illustration = memo(function Illustration({
  drawing,
  style,
  ...svgProps
}: IllustrationProps): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} {...svgProps}>
        <G strokeLinecap="round" strokeLinejoin="round">
          <DrawingItems drawing={drawing} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
