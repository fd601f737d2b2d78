import '@expo/metro-runtime';
import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { messages } from './src/locales/en.po';

i18n.loadAndActivate({ locale: 'en', messages });

function App(): ReactNode {
  return (
    <I18nProvider i18n={i18n}>
      <ExpoRoot context={require.context('./src/app')} />
    </I18nProvider>
  );
}

registerRootComponent(App);
