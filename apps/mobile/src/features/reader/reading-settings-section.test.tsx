import { createReadingDevice } from '@social-story/test/app/create-reading-device.ts';
import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { pressButton, pressControl, setSwitch } from '@social-story/test/app/user-actions.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { DARK_COLORS } from '../../components/theme.ts';

test('the Reader uses the chosen text size and theme after a restart', async () => {
  const { services, story } = await createReadingDevice();
  await launchApp(services, '/settings');
  await pressButton('Text size and theme');
  await pressControl('radio', '40 pt');
  await pressControl('radio', 'Night');

  await launchApp(services, `/story/${story.id}/read`);

  expect(screen.getByText('Mom will come with me.')).toHaveStyle({ fontSize: 40, color: DARK_COLORS.textPrimary });
});

test('sets the voice speed once read aloud is on', async () => {
  const { stores } = await renderApp({ url: '/settings' });

  await setSwitch('Read aloud', true);
  await pressButton('Voice speed, Normal');
  await pressControl('radio', 'Slow');

  expect(stores.readerSettings.get()).toMatchObject({ isReadAloudEnabled: true, speechRate: 0.8 });
});

test.each([
  ['Keep reading history', false, { isHistoryEnabled: false }],
  ['Passcode to leave a story', true, { isExitPasscodeRequired: true }],
])('stores "%s" as %s', async (label, value, expected) => {
  const { stores } = await renderApp({ url: '/settings' });

  await setSwitch(label, value);

  await waitFor(() => expect(stores.readerSettings.get()).toMatchObject(expected));
});

test('says that the passcode setting needs a screen lock', async () => {
  const { services } = await renderApp({ url: '/settings' });
  services.deviceAuthentication.result = 'unavailable';

  await setSwitch('Passcode to leave a story', true);

  expect(await screen.findByText('Set a passcode for this device in system settings first.')).toBeOnTheScreen();
});

test('links to the system settings while the microphone is denied', async () => {
  const services = createFakeServices();
  services.audioRecorder.permission = 'denied';
  const openSettings = jest.spyOn(services.systemLinks, 'openSettings');
  await renderApp({ url: '/settings', services });

  await pressButton(/^Turn on the microphone/);

  expect(openSettings).toHaveBeenCalledTimes(1);
});
