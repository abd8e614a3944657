import { createNativeAppLifecycle } from '@social-story/mobile/platform/native/app-lifecycle.ts';
import type { Services } from '@social-story/mobile/platform/services.ts';
import { createBrowserFileSystem } from './file-system.ts';
import { createBrowserKeyValueStorage } from './key-value-storage.ts';
import { createBrowserNetwork } from './network.ts';

export async function createBrowserServices(apiUrl: string): Promise<Services> {
  const fileSystem = await createBrowserFileSystem();
  return {
    apiUrl,
    fetch: (input, init) => fetch(input, init),
    createUuid: () => crypto.randomUUID(),
    clock: { now: () => new Date() },
    // react-native-web implements AppState with the page's visibility.
    appLifecycle: createNativeAppLifecycle(),
    fileSystem,
    keyValueStorage: createBrowserKeyValueStorage('app:'),
    languageModel: {
      getAvailability: () => 'unsupported',
      generateJson: () => Promise.reject(new Error('a browser has no language model')),
    },
    network: createBrowserNetwork(),
    secureStorage: createBrowserKeyValueStorage('secure:'),
  };
}
