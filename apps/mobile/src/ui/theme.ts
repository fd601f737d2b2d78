import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useFontScale } from './font-scale';
import {
  CONTENT_WIDTHS,
  DARK_COLORS,
  ENAMELS,
  LIGHT_COLORS,
  WIDE_LAYOUT_MIN_WIDTH,
  type Colors,
  type Enamel,
  type EnamelName,
} from './tokens';
import { useWindowWidth } from './window-width';

export const DarkModeContext = createContext(false);

/** The enamel of the surrounding Quest. */
export const EnamelContext = createContext<EnamelName>('teal');

const QUEST_ENAMELS: readonly EnamelName[] = ['red', 'green', 'plum', 'blue'];

export function getQuestEnamelName(questId: number): EnamelName {
  return QUEST_ENAMELS[questId - 1] ?? 'teal';
}

export function useEnamel(name?: EnamelName): Enamel {
  const contextName = use(EnamelContext);
  return ENAMELS[name ?? contextName];
}

export function useColors(): Colors {
  return use(DarkModeContext) ? DARK_COLORS : LIGHT_COLORS;
}

/** Larger text needs a proportionally wider window for two columns. */
export function useIsWideLayout(): boolean {
  const contentWidth = Math.min(useWindowWidth(), CONTENT_WIDTHS.wide);
  return contentWidth / useFontScale() >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Builds the style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(getStyles: (colors: Colors) => Styles): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    return use(DarkModeContext) ? darkStyles : lightStyles;
  };
}
