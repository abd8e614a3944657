import AsyncStorage from '@react-native-async-storage/async-storage';
import { PLUS_PRODUCT_ID } from '@social-story/core/api/billing.ts';
import { randomUUID } from 'expo-crypto';
import { createNativeAppLifecycle } from './native/app-lifecycle.ts';
import { createNativeAudioPlayer } from './native/audio-player.ts';
import { createNativeAudioRecorder } from './native/audio-recorder.ts';
import { createNativeClipboard } from './native/clipboard.ts';
import { NativeDatePicker } from './native/native-date-picker.tsx';
import { createNativeDeviceAuthentication } from './native/device-authentication.ts';
import { createNativeDocumentPicker } from './native/document-picker.ts';
import { createNativeFileSystem } from './native/file-system.ts';
import { createNativeImageResizer } from './native/image-resizer.ts';
import { createNativeKeepAwake } from './native/keep-awake.ts';
import { createNativeLanguageModel } from './native/language-model.ts';
import { createNativeLocale } from './native/locale.ts';
import { createNativeNetwork } from './native/network.ts';
import { createNativeNotifications } from './native/notifications.ts';
import { createNativePhotoPicker } from './native/photo-picker.ts';
import { createNativePrinter } from './native/printer.ts';
import { createNativePurchases } from './native/purchases.ts';
import { createNativeSecureStorage } from './native/secure-storage.ts';
import { createNativeShareSheet } from './native/share-sheet.ts';
import { createNativeSpeech } from './native/speech.ts';
import { createNativeSystemLinks } from './native/system-links.ts';
import { NativeTimePicker } from './native/native-time-picker.tsx';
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
    appLifecycle: createNativeAppLifecycle(),
    audioPlayer: createNativeAudioPlayer(),
    audioRecorder: createNativeAudioRecorder(),
    clipboard: createNativeClipboard(),
    clock: { now: () => new Date() },
    deviceAuthentication: createNativeDeviceAuthentication(),
    documentPicker: createNativeDocumentPicker(),
    fileSystem: createNativeFileSystem(),
    imageResizer: createNativeImageResizer(),
    keepAwake: createNativeKeepAwake(),
    keyValueStorage: AsyncStorage,
    languageModel: createNativeLanguageModel(),
    locale: createNativeLocale(),
    network: createNativeNetwork(),
    notifications: createNativeNotifications(),
    photoPicker: createNativePhotoPicker(),
    printer: createNativePrinter(),
    purchases: createNativePurchases(PLUS_PRODUCT_ID),
    secureStorage: createNativeSecureStorage(),
    shareSheet: createNativeShareSheet(),
    speech: createNativeSpeech(),
    systemLinks: createNativeSystemLinks(),
    DatePicker: NativeDatePicker,
    TimePicker: NativeTimePicker,
  };
}
