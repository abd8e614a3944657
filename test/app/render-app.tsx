import path from 'node:path';
import { AppProviders } from '@social-story/mobile/app-providers.tsx';
import { startApp, type AppRuntime } from '@social-story/mobile/start-app.ts';
import { render, userEvent, type UserEventInstance } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
// expo-router/testing-library installs fake timers, which a real server outlasts. Recheck this import on upgrade.
import { requireContext } from 'expo-router/internal/testing';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createTestDevice, type TestDeviceOptions } from './create-test-device.ts';

const ROUTES_DIRECTORY = path.join(__dirname, '../../apps/mobile/src/app');

export interface RenderedApp extends AppRuntime {
  services: FakeServices;
  user: UserEventInstance;
}

let closeOpenApp: (() => Promise<void>) | undefined;

export async function closeApp(): Promise<void> {
  const close = closeOpenApp;
  closeOpenApp = undefined;
  await close?.();
}

afterEach(closeApp);

/** Starts the app with its real routes on the device `services`. An app that is already open is closed first. */
export async function launchApp(services: FakeServices, url = '/'): Promise<RenderedApp> {
  await closeApp();
  const runtime = await startApp(services);
  // Garbage collection timers would keep jest from exiting.
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  const { mutations, ...otherDefaults } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({ ...otherDefaults, mutations: { ...mutations, gcTime: Infinity } });
  const { unmount } = await render(
    <AppProviders runtime={runtime}>
      <ExpoRoot context={requireContext(ROUTES_DIRECTORY)} location={url} />
    </AppProviders>,
  );
  closeOpenApp = async () => {
    await unmount();
    await runtime.stop();
  };
  return { ...runtime, services, user: userEvent.setup() };
}

/** Launches the app on a new device. */
export async function renderApp({ url, ...options }: TestDeviceOptions & { url?: string } = {}): Promise<RenderedApp> {
  return launchApp(await createTestDevice(options), url);
}
