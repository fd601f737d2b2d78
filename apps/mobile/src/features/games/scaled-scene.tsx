import { createContext, memo, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView, type AnimatedViewStyle } from '@/ui/animated-view';
import { DrawingLayer } from '@/ui/drawing/drawing-layer';
import type { Drawing } from '@/ui/drawing/shapes';
import { Text } from '@/ui/text';
import { PAINT } from '@/ui/tokens';

/** A rectangle in scene units. */
export interface SceneRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

const SceneScaleContext = createContext(1);

/** Returns the number of points per scene unit. */
export function useSceneScale(): number {
  return use(SceneScaleContext);
}

interface ScaledSceneProps extends PropsWithChildren {
  /** The text alternative of the whole scene. */
  label: string;
  width: number;
  height: number;
}

/** Scales a `width` by `height` coordinate system to the width of its parent. */
export function ScaledScene({ label, width, height, children }: ScaledSceneProps): ReactNode {
  const [layoutWidth, setLayoutWidth] = useState(0);
  // A hidden scene has no width, and Android throws on a font size of 0.
  const scale = layoutWidth > 0 ? layoutWidth / width : 1;
  return (
    <View accessible role="img" aria-label={label}>
      <View
        aria-hidden
        style={{ aspectRatio: width / height, overflow: 'hidden', pointerEvents: 'none' }}
        onLayout={(event) => setLayoutWidth(event.nativeEvent.layout.width)}
      >
        <SceneScaleContext value={scale}>{children}</SceneScaleContext>
      </View>
    </View>
  );
}

interface SpriteProps extends SceneRect, PropsWithChildren {
  /** Drawn behind `children`, with its origin at the sprite's top left corner. */
  drawing?: Drawing;
  style?: AnimatedViewStyle;
}

/** An animatable part of a ScaledScene. It centres its children. */
export const Sprite = memo(function Sprite({
  x,
  y,
  width,
  height,
  drawing,
  style,
  children,
}: SpriteProps): ReactNode {
  const scale = useSceneScale();
  const rect = { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
  const content = (
    <>
      {drawing && <DrawingLayer drawing={drawing} viewBox={`0 0 ${width} ${height}`} />}
      {children}
    </>
  );
  if (style === undefined) return <View style={[styles.sprite, rect]}>{content}</View>;
  return <AnimatedView style={[styles.sprite, rect, style]}>{content}</AnimatedView>;
});

interface SceneTextProps extends PropsWithChildren {
  fontSize: number;
  color?: string;
}

/** Lettering that is part of the picture. It scales with the scene instead of the font setting. */
export function SceneText({ fontSize, color = PAINT.ink, children }: SceneTextProps): ReactNode {
  const scaledSize = fontSize * useSceneScale();
  return (
    <Text
      variant="heading"
      color={color}
      allowFontScaling={false}
      style={{ fontSize: scaledSize, lineHeight: scaledSize * 1.3, flexShrink: 0 }}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  sprite: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
