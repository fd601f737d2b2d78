import { createContext, memo, use, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { scaleTextStyle } from '@/platform/font-scale';
import { useFontScale } from './font-scale';
import { createStyleLookup } from './style-lookup';
import { useColors } from './theme';
import { DARK_COLORS, LIGHT_COLORS, PAINT, TEXT_VARIANTS, type TextVariant } from './tokens';

export type TextTone = 'text' | 'textMuted' | 'link' | 'positive' | 'negative' | 'warning';

interface Foreground {
  color: string;
  /** The drop shade of slab text. */
  shadowColor?: string;
}

/** Set by surfaces whose colour does not follow the theme, such as a Sign. It overrides `tone`. */
export const ForegroundContext = createContext<Foreground | null>(null);

/** For a surface that is light in both themes, such as paper. */
export const INK_FOREGROUND: Foreground = { color: PAINT.ink };

export function useForegroundColor(tone: TextTone = 'text'): string {
  const colors = useColors();
  return use(ForegroundContext)?.color ?? colors[tone];
}

const SHADOW_OFFSETS: Partial<Record<TextVariant, number>> = { display: 3, title: 2, heading: 1.5 };

/** Large lettering takes this share of an increase in text size, as in the systems' type scales. */
const FONT_GROWTH_RATES: Partial<Record<TextVariant, number>> = {
  display: 0.2,
  title: 0.4,
  heading: 0.6,
};

export interface TextProps extends NativeTextProps {
  ref?: Ref<ComponentRef<typeof NativeText>>;
  variant?: TextVariant;
  tone?: TextTone;
  color?: string;
  align?: 'left' | 'center' | 'right';
  headingLevel?: 1 | 2 | 3;
}

/** Memoized for list items, which the React Compiler does not cache one by one. */
export const Text = memo(function Text({
  variant = 'body',
  tone,
  color,
  align,
  headingLevel,
  allowFontScaling = true,
  maxFontSizeMultiplier = Infinity,
  style,
  ...props
}: TextProps): ReactNode {
  const foregroundColor = useForegroundColor(tone);
  const textShadowColor = use(ForegroundContext)?.shadowColor;
  const offset = SHADOW_OFFSETS[variant];
  const systemScale = useFontScale();
  const variantScale = 1 + Math.max(0, systemScale - 1) * (FONT_GROWTH_RATES[variant] ?? 1);
  const maxScale = Math.min(variantScale, maxFontSizeMultiplier);
  const textStyle: TextProps['style'] = [
    styles.base,
    styles[variant],
    getColorStyle(color ?? foregroundColor),
    getAlignStyle(align),
    textShadowColor !== undefined &&
      offset !== undefined && {
        textShadowColor,
        textShadowOffset: { width: offset, height: offset },
        // Android draws no shadow at radius 0.
        textShadowRadius: 0.1,
      },
    style,
  ];
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxScale}
      style={scaleTextStyle(textStyle, allowFontScaling ? Math.min(systemScale, maxScale) : 1)}
    />
  );
});

const getColorStyle = createStyleLookup(
  'color',
  [PAINT, LIGHT_COLORS, DARK_COLORS].flatMap((palette) => Object.values(palette)),
);
const getAlignStyle = createStyleLookup('textAlign', ['left', 'center', 'right']);

const styles = StyleSheet.create({
  // Without minWidth, a browser lets a long word overflow its row, where a phone wraps it.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  ...TEXT_VARIANTS,
});
