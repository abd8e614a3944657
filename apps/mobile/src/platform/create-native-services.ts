import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createNativeAppLifecycle } from './native/app-lifecycle.ts';
import { createNativeFileSystem } from './native/file-system.ts';
import { createNativeLanguageModel } from './native/language-model.ts';
import { createNativeNetwork } from './native/network.ts';
import { createNativeSecureStorage } from './native/secure-storage.ts';
import type { Services } from './services.ts';

/** `.invalid` never resolves (RFC 2606), so a build without a server works locally and sends nothing anywhere. */
const UNCONFIGURED_API_URL = 'https://api.invalid';

export function createNativeServices(
  apiUrl: string = process.env.EXPO_PUBLIC_API_URL || UNCONFIGURED_API_URL,
): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (input, init) => fetch(input, init),
    createUuid: randomUUID,
    clock: { now: () => new Date() },
    appLifecycle: createNativeAppLifecycle(),
    fileSystem: createNativeFileSystem(),
    keyValueStorage: AsyncStorage,
    languageModel: createNativeLanguageModel(),
    network: createNativeNetwork(),
    secureStorage: createNativeSecureStorage(),
  };
}
