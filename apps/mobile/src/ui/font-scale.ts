import { createContext, use } from 'react';
import { useWindowWidth } from './window-width';

/** The width, in points at the default text size, that the phone layouts need for their rows. */
const MIN_ROW_LAYOUT_WIDTH = 280;
const MAX_TEXT_WIDTH_RATIO = 0.75;

/** The user's text size, as a multiple of the default. */
export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return use(FontScaleContext);
}

/** Scales `defaultWidth` with the text size, as far as the window has room for it. */
export function useTextWidth(defaultWidth: number): number {
  return Math.min(defaultWidth * useFontScale(), useWindowWidth() * MAX_TEXT_WIDTH_RATIO);
}

/** True when text is so large for the window that items which share a row must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowWidth() / useFontScale() < MIN_ROW_LAYOUT_WIDTH;
}
