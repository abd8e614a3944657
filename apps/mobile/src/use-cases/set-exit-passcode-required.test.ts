import { createReadingDevice } from '@social-story/test/app/create-reading-device.ts';
import type { AuthenticationResult } from '../platform/device-authentication.ts';
import { loadDependencies } from './dependencies.ts';
import { setExitPasscodeRequired } from './set-exit-passcode-required.ts';

test.each<[boolean, AuthenticationResult, boolean]>([
  [true, 'authenticated', true],
  [true, 'unavailable', false],
  [false, 'authenticated', false],
  [false, 'cancelled', true],
  [false, 'failed', true],
  [false, 'unavailable', false],
])('a change to %s with the result %s leaves the setting %s', async (isRequired, result, expected) => {
  const { services } = await createReadingDevice({ settings: { isExitPasscodeRequired: !isRequired } });
  const dependencies = await loadDependencies(services);
  services.deviceAuthentication.result = result;

  await setExitPasscodeRequired(dependencies, isRequired);

  expect(dependencies.stores.readerSettings.get().isExitPasscodeRequired).toBe(expected);
});
