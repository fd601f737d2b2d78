import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSystemFontScale } from '@/platform/font-scale';
import { FONT_SOURCES } from '@/platform/fonts';
import { FontScaleContext } from './font-scale';
import { DarkModeContext } from './theme';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';
import { WindowWidthContext } from './window-width';

export function UiRoot({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const fontScale = useSystemFontScale();
  const { width } = useWindowDimensions();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const backgroundColor = (isDark ? DARK_COLORS : LIGHT_COLORS).background;
  return (
    <DarkModeContext value={isDark}>
      {/* Every screen has an enamel colour behind the status bar. */}
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
        <FontScaleContext value={fontScale}>
          <WindowWidthContext value={width}>
            {(areFontsLoaded || fontError !== null) && children}
          </WindowWidthContext>
        </FontScaleContext>
      </GestureHandlerRootView>
    </DarkModeContext>
  );
}
