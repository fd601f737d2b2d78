import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Drawing } from './shapes';

function renderDrawing(drawing: Drawing): ReactNode {
  return drawing.map((item, index) =>
    'children' in item ? (
      <G key={index} transform={item.transform}>
        {renderDrawing(item.children)}
      </G>
    ) : (
      <Path key={index} {...item} />
    ),
  );
}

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
          {renderDrawing(drawing)}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
