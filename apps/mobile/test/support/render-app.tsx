import path from 'node:path';
import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesProvider } from '@/services/services-provider';
import { createMemoryServer } from '../memory-server';
import { createLearner, signInDevice } from './accounts';
import { createTestDevice, type TestDevice } from './device';

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app');

/** Starts the whole app on `device` and enables Jest's fake timers. Unmount it to kill the app. */
export function renderApp(device: TestDevice, initialUrl = '/') {
  return renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <I18nProvider i18n={i18n}>
        <ServicesProvider deviceServices={device}>{children}</ServicesProvider>
      </I18nProvider>
    ),
  });
}

/** Starts the app at `initialUrl` as a new learner, on a new device and a new in-memory server. */
export async function renderAsLearner(
  initialUrl: string,
  options?: Parameters<typeof createLearner>[1],
) {
  const server = createMemoryServer();
  const device = createTestDevice(server);
  const learner = await createLearner(server, options);
  await signInDevice(device, learner);
  const app = await renderApp(device, initialUrl);
  return { server, device, learner, app };
}

export function setOnline(device: TestDevice, isOnline: boolean): Promise<void> {
  return act(async () => device.setOnline(isOnline));
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
