import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useForegroundColor, type TextTone } from './text';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Decorative. The text or label beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, tone, color }: IconProps): ReactNode {
  const foregroundColor = useForegroundColor(tone);
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? foregroundColor} strokeWidth={2.4} />
    </View>
  );
}
