import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useForegroundColor, type TextTone } from './text';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Decorative. The text or label beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone,
  color,
}: IconProps): ReactNode {
  const foregroundColor = useForegroundColor(tone);
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color ?? foregroundColor}
      strokeWidth={2.4}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({
  // The defaults of a View, which an SVG element lacks in a browser.
  icon: { position: 'relative', flexShrink: 0 },
});
