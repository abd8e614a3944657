import { randomUUID } from 'node:crypto';
import { FakeDeviceAuthentication } from '@social-story/dev-mobile/fake-device-authentication.ts';
import { FakePurchases } from '@social-story/dev-mobile/fake-purchases.ts';
import type { Services } from '@social-story/mobile/platform/services.ts';
import { createFakeFetch, type RecordedRequest } from './create-fake-fetch.ts';
import { FakeAppLifecycle } from './fake-app-lifecycle.ts';
import { FakeAudioPlayer } from './fake-audio-player.ts';
import { FakeAudioRecorder } from './fake-audio-recorder.ts';
import { FakeClipboard } from './fake-clipboard.ts';
import { FakeClock } from './fake-clock.ts';
import { FakeDocumentPicker } from './fake-document-picker.ts';
import { FakeFileSystem } from './fake-file-system.ts';
import { FakeImageResizer } from './fake-image-resizer.ts';
import { FakeKeepAwake } from './fake-keep-awake.ts';
import { FakeKeyValueStorage } from './fake-key-value-storage.ts';
import { FakeLanguageModel } from './fake-language-model.ts';
import { FakeLocale } from './fake-locale.ts';
import { FakeNetwork } from './fake-network.ts';
import { FakeNotifications } from './fake-notifications.ts';
import { FakePhotoPicker } from './fake-photo-picker.ts';
import { FakePicker } from './fake-picker.ts';
import { FakePrinter } from './fake-printer.ts';
import { FakeShareSheet } from './fake-share-sheet.ts';
import { FakeSpeech } from './fake-speech.ts';
import { FakeSystemLinks } from './fake-system-links.ts';

/** One fake device. Mount the app again with the same object to simulate a restart. */
export interface FakeServices extends Services {
  /** Every request attempted through `fetch`, uploads and downloads included. */
  requests: RecordedRequest[];
  appLifecycle: FakeAppLifecycle;
  audioPlayer: FakeAudioPlayer;
  audioRecorder: FakeAudioRecorder;
  clipboard: FakeClipboard;
  clock: FakeClock;
  deviceAuthentication: FakeDeviceAuthentication;
  documentPicker: FakeDocumentPicker;
  fileSystem: FakeFileSystem;
  imageResizer: FakeImageResizer;
  keepAwake: FakeKeepAwake;
  keyValueStorage: FakeKeyValueStorage;
  languageModel: FakeLanguageModel;
  locale: FakeLocale;
  network: FakeNetwork;
  notifications: FakeNotifications;
  photoPicker: FakePhotoPicker;
  printer: FakePrinter;
  purchases: FakePurchases;
  secureStorage: FakeKeyValueStorage;
  shareSheet: FakeShareSheet;
  speech: FakeSpeech;
  systemLinks: FakeSystemLinks;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const {
    requests = [],
    clock = new FakeClock(),
    network = new FakeNetwork(),
    // Reads `services.fetch` per call, so that a test that replaces it also intercepts media transfers.
    fileSystem = new FakeFileSystem((input, init) => services.fetch(input, init)),
  } = overrides;
  const services: FakeServices = {
    apiUrl: process.env.TEST_API_URL ?? 'http://api.invalid',
    fetch: createFakeFetch(network, requests),
    requests,
    createUuid: () => randomUUID(),
    appLifecycle: new FakeAppLifecycle(),
    audioPlayer: new FakeAudioPlayer(fileSystem),
    audioRecorder: new FakeAudioRecorder(fileSystem),
    clipboard: new FakeClipboard(),
    clock,
    deviceAuthentication: new FakeDeviceAuthentication(),
    documentPicker: new FakeDocumentPicker(fileSystem),
    fileSystem,
    imageResizer: new FakeImageResizer(fileSystem),
    keepAwake: new FakeKeepAwake(),
    keyValueStorage: new FakeKeyValueStorage(),
    languageModel: new FakeLanguageModel(),
    locale: new FakeLocale(),
    network,
    notifications: new FakeNotifications(),
    photoPicker: new FakePhotoPicker(fileSystem),
    printer: new FakePrinter(fileSystem),
    purchases: new FakePurchases(clock),
    secureStorage: new FakeKeyValueStorage(),
    shareSheet: new FakeShareSheet(fileSystem),
    speech: new FakeSpeech(),
    systemLinks: new FakeSystemLinks(),
    DatePicker: FakePicker,
    TimePicker: FakePicker,
    ...overrides,
  };

  // The native adapters end all audio in the background.
  services.appLifecycle.subscribe((isForeground) => {
    if (!isForeground) {
      services.audioRecorder.interrupt();
      services.audioPlayer.finish();
      services.speech.finish();
    }
  });
  return services;
}
