import '@expo/metro-runtime';
import '@/platform/runtime-setup';
import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { getDeferredChunk } from '@/deferred/chunk-loader';
import { getClientOptions } from '@/platform/client-options';
import { network } from '@/platform/network';
import { createId, createSeed } from '@/platform/random';
import { connectToSqlite } from '@/platform/sqlite';
import { tokenStore } from '@/platform/token-store';
import { systemClock } from '@/services/clock';
import type { DeviceServices } from '@/services/device-services';
import { ServicesProvider } from '@/services/services-provider';
import { preloadSession } from '@/session/preload-session';
import { createDatabase } from '@/storage/database';
import { messages } from './src/locales/en.po';

i18n.loadAndActivate({ locale: 'en', messages });

const deviceServices: DeviceServices = {
  database: createDatabase(connectToSqlite),
  tokenStore,
  network,
  clock: systemClock,
  createSharedStore: (tokenStorage) =>
    getDeferredChunk().createRestSharedStore(getClientOptions(), tokenStorage),
  createId,
  createSeed,
};

void preloadSession(deviceServices);

function App(): ReactNode {
  return (
    <I18nProvider i18n={i18n}>
      <ServicesProvider deviceServices={deviceServices}>
        <ExpoRoot context={require.context('./src/app')} />
      </ServicesProvider>
    </I18nProvider>
  );
}

registerRootComponent(App);
