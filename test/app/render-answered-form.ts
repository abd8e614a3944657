import { loadStores } from '@social-story/mobile/storage/load-stores.ts';
import { createTestDevice, type TestDeviceOptions } from './create-test-device.ts';
import { launchApp, type RenderedApp } from './render-app.tsx';

/** Opens a later screen of New Story on a device where the questions are already answered. */
export async function renderAnsweredForm(url: string, options: TestDeviceOptions = {}): Promise<RenderedApp> {
  const services = await createTestDevice(options);
  const { newStoryForm, storage } = await loadStores(services);
  newStoryForm.update({
    situation: 'Going to the dentist',
    readerName: 'Sam',
    people: ['Mom', ''],
    steps: [' I sit in the big chair '],
    helps: "Sam's teddy",
  });
  await storage.close();
  return launchApp(services, url);
}
