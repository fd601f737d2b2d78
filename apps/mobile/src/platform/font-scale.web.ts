import { useSyncExternalStore } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

function getFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** No event reports a change of the browser's font size, so this observes a 1rem element. */
function subscribeToFontScale(onChange: () => void): () => void {
  const element = document.createElement('div');
  element.style.cssText = 'position:fixed;top:0;width:1rem;height:1rem;visibility:hidden';
  document.body.append(element);
  const observer = new ResizeObserver(onChange);
  observer.observe(element);
  return () => {
    observer.disconnect();
    element.remove();
  };
}

/** Follows the font size in the browser's settings, which react-native-web always reports as 1. */
export function useSystemFontScale(): number {
  return useSyncExternalStore(subscribeToFontScale, getFontScale);
}

/** Browsers do not apply their font size setting to text that is sized in pixels. */
export function scaleTextStyle(
  style: StyleProp<TextStyle>,
  fontScale: number,
): StyleProp<TextStyle> {
  if (fontScale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    {
      fontSize: fontSize && fontSize * fontScale,
      lineHeight: lineHeight && lineHeight * fontScale,
    },
  ];
}
