import { createNativeAppLifecycle } from '@social-story/mobile/platform/native/app-lifecycle.ts';
import { createNativeClipboard } from '@social-story/mobile/platform/native/clipboard.ts';
import { createNativeKeepAwake } from '@social-story/mobile/platform/native/keep-awake.ts';
import { createNativeLocale } from '@social-story/mobile/platform/native/locale.ts';
import type { Services } from '@social-story/mobile/platform/services.ts';
import { FakeDeviceAuthentication } from '../fake-device-authentication.ts';
import { FakePurchases } from '../fake-purchases.ts';
import { createBrowserAudioPlayer } from './audio-player.ts';
import { createBrowserAudioRecorder } from './audio-recorder.ts';
import { BrowserPicker } from './browser-picker.tsx';
import { createBrowserDocumentPicker } from './document-picker.ts';
import { createBrowserFileSystem } from './file-system.ts';
import { createBrowserImageResizer } from './image-resizer.ts';
import { createBrowserKeyValueStorage } from './key-value-storage.ts';
import { createBrowserNetwork } from './network.ts';
import { createBrowserNotifications } from './notifications.ts';
import { createBrowserPhotoPicker } from './photo-picker.ts';
import { createBrowserPrinter } from './printer.ts';
import { createBrowserShareSheet } from './share-sheet.ts';
import { createBrowserSpeech } from './speech.ts';

/** A native adapter is used as it is where its library also supports browsers. */
export async function createBrowserServices(apiUrl: string): Promise<Services> {
  const clock = { now: (): Date => new Date() };
  const fileSystem = await createBrowserFileSystem();
  return {
    apiUrl,
    fetch: (input, init) => fetch(input, init),
    createUuid: () => crypto.randomUUID(),
    appLifecycle: createNativeAppLifecycle(),
    audioPlayer: createBrowserAudioPlayer(fileSystem),
    audioRecorder: createBrowserAudioRecorder(fileSystem),
    clipboard: createNativeClipboard(),
    clock,
    deviceAuthentication: new FakeDeviceAuthentication(),
    documentPicker: createBrowserDocumentPicker(fileSystem),
    fileSystem,
    imageResizer: createBrowserImageResizer(fileSystem),
    keepAwake: createNativeKeepAwake(),
    keyValueStorage: createBrowserKeyValueStorage('app:'),
    languageModel: {
      getAvailability: () => 'unsupported',
      generateJson: () => Promise.reject(new Error('a browser has no language model')),
    },
    locale: createNativeLocale(),
    network: createBrowserNetwork(),
    notifications: createBrowserNotifications(),
    photoPicker: createBrowserPhotoPicker(fileSystem),
    printer: createBrowserPrinter(fileSystem),
    purchases: new FakePurchases(clock),
    secureStorage: createBrowserKeyValueStorage('secure:'),
    shareSheet: createBrowserShareSheet(fileSystem),
    speech: createBrowserSpeech(),
    systemLinks: {
      openSettings: async () => alert('In the preview, permissions are in the browser’s site settings.'),
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    },
    DatePicker: (props) => <BrowserPicker {...props} type="date" />,
    TimePicker: (props) => <BrowserPicker {...props} type="time" />,
  };
}
