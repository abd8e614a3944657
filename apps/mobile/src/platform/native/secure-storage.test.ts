import { setItemAsync } from 'expo-secure-store';
import { createNativeSecureStorage } from './secure-storage.ts';

jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only' }));

test('stores a secret for this device only, not tied to biometrics', async () => {
  await createNativeSecureStorage().setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 'this-device-only' });
});
