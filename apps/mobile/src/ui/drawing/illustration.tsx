import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DrawingLayer, type DrawingLayerProps } from './drawing-layer';

interface IllustrationProps extends DrawingLayerProps {
  /** Must give the illustration its size. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: hidden from screen readers and transparent to touches. */
export const Illustration = memo(function Illustration({
  style,
  drawing,
  viewBox,
  preserveAspectRatio,
}: IllustrationProps): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <DrawingLayer drawing={drawing} viewBox={viewBox} preserveAspectRatio={preserveAspectRatio} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
