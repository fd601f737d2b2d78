import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** Returns the text size that the user chose in the system settings, as a multiple of the default. */
export function useSystemFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** iOS and Android apply the font scale to text themselves. */
export const scaleTextStyle: (
  style: StyleProp<TextStyle>,
  fontScale: number,
) => StyleProp<TextStyle> = (style) => style;
