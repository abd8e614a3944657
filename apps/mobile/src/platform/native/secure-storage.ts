import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { SecureStorage } from '../secure-storage.ts';

// No `requireAuthentication`: it invalidates an entry when the user's biometrics change.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createNativeSecureStorage(): SecureStorage {
  return {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
  };
}
