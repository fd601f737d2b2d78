import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSystemFontScale } from '@/platform/font-scale';
import { FONT_SOURCES } from '@/platform/fonts';
import { FontScaleContext } from './font-scale';
import { DarkModeContext } from './theme';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';
import { WindowWidthProvider } from './window-width';

export function UiRoot({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const fontScale = useSystemFontScale();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const backgroundColor = (isDark ? DARK_COLORS : LIGHT_COLORS).background;
  return (
    <DarkModeContext value={isDark}>
      {/* Every screen has an enamel colour behind the status bar. */}
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
        <FontScaleContext value={fontScale}>
          <WindowWidthProvider>
            {(areFontsLoaded || fontError !== null) && children}
          </WindowWidthProvider>
        </FontScaleContext>
      </GestureHandlerRootView>
    </DarkModeContext>
  );
}
