import { fireEvent, screen } from '@testing-library/react-native';
import { createReadingDevice, type ReadingDevice, type ReadingDeviceOptions } from './create-reading-device.ts';
import { launchApp, type RenderedApp } from './render-app.tsx';
import { pressButton } from './user-actions.ts';

export type RenderedStoryScreen = RenderedApp & ReadingDevice;

/** Launches the app at `/story/<id>/<subpath>`. */
export async function renderStoryScreen(subpath: string, options?: ReadingDeviceOptions): Promise<RenderedStoryScreen> {
  const device = await createReadingDevice(options);
  const app = await launchApp(device.services, `/story/${device.story.id}/${subpath}`);
  return { ...device, ...app };
}

/** Turns through the open story and waits for its end screen. */
export async function finishStory(): Promise<void> {
  await screen.findByRole('button', { name: 'Hold to exit' });
  while (screen.queryByRole('button', { name: 'Next page' })) {
    await pressButton('Next page');
  }
  await pressButton('Finish');
  await screen.findByRole('button', { name: 'Close' });
}

export async function holdExitButton(): Promise<void> {
  await fireEvent(await screen.findByRole('button', { name: 'Hold to exit' }), 'longPress');
}
