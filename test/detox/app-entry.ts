// The production app, with stand-ins for what Detox cannot operate: airplane mode, the picker and the share sheet.
import { ImageFormat } from '@shopify/react-native-skia';
import { createNativeServices } from '@social-story/mobile/platform/create-native-services.ts';
import { TEMPORARY_DIRECTORY, type FilePath } from '@social-story/mobile/platform/file-system.ts';
import type { PhotoResult } from '@social-story/mobile/platform/photo-picker.ts';
import { registerApp } from '@social-story/mobile/register-app.tsx';
import { Settings } from 'react-native';
import { createSolidImage, RED } from '../app/test-images.ts';
import { FakeKeyValueStorage } from '../fakes/fake-key-value-storage.ts';
import { FakeNetwork } from '../fakes/fake-network.ts';
import { launchOptionsSchema, REQUEST_LOG_FILE_NAME, SHARED_FILE_NAME } from './launch-options.ts';

const options = launchOptionsSchema.parse(JSON.parse(decodeURIComponent(Settings.get('testOptions'))));
const services = createNativeServices(options.apiUrl);
const requestPaths: string[] = [];
const network = new FakeNetwork();
network.setOnline(options.isOnline);

function createSeededStorage(items: [string, string][]): FakeKeyValueStorage {
  const storage = new FakeKeyValueStorage();
  items.forEach(([key, value]) => storage.items.set(key, value));
  return storage;
}

async function logAndFetch(...[input, init]: Parameters<typeof fetch>): Promise<Response> {
  requestPaths.push(new URL(String(input)).pathname);
  await services.fileSystem.writeBytes(
    `documents/${REQUEST_LOG_FILE_NAME}`,
    new TextEncoder().encode(requestPaths.join('\n')),
  );
  if (!options.isOnline) {
    throw new Error('fetch failed: isOnline is false');
  }
  return services.fetch(input, init);
}

async function pickPhoto(): Promise<PhotoResult> {
  const [width, height] = [800, 600];
  const path: FilePath = `${TEMPORARY_DIRECTORY}/photo.jpg`;
  await services.fileSystem.writeBytes(path, createSolidImage(RED, width, height).encodeToBytes(ImageFormat.JPEG));
  return { status: 'picked', photo: { path, width, height } };
}

registerApp({
  ...services,
  network,
  fetch: logAndFetch,
  // A test that starts from a first launch uses the native storage.
  ...(options.keyValueItems.length > 0 && {
    keyValueStorage: createSeededStorage(options.keyValueItems),
    secureStorage: createSeededStorage(options.secureItems),
  }),
  photoPicker: { ...services.photoPicker, pickPhoto },
  shareSheet: {
    ...services.shareSheet,
    shareFile: (path) => services.fileSystem.copy(path, `documents/${SHARED_FILE_NAME}`),
  },
});
