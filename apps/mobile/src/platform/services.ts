import type { ComponentType } from 'react';
import type { AppLifecycle } from './app-lifecycle.ts';
import type { AudioPlayer } from './audio-player.ts';
import type { AudioRecorder } from './audio-recorder.ts';
import type { Clipboard } from './clipboard.ts';
import type { Clock } from './clock.ts';
import type { DatePickerProps, TimePickerProps } from './date-time-pickers.ts';
import type { DeviceAuthentication } from './device-authentication.ts';
import type { DocumentPicker } from './document-picker.ts';
import type { FileSystem } from './file-system.ts';
import type { ImageResizer } from './image-resizer.ts';
import type { KeepAwake } from './keep-awake.ts';
import type { KeyValueStorage } from './key-value-storage.ts';
import type { LanguageModel } from './language-model.ts';
import type { Locale } from './locale.ts';
import type { Network } from './network.ts';
import type { Notifications } from './notifications.ts';
import type { PhotoPicker } from './photo-picker.ts';
import type { Printer } from './printer.ts';
import type { Purchases } from './purchases.ts';
import type { SecureStorage } from './secure-storage.ts';
import type { ShareSheet } from './share-sheet.ts';
import type { Speech } from './speech.ts';
import type { SystemLinks } from './system-links.ts';

/** Everything that the app needs from the device. An entry point creates it and passes it to `registerApp`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** Has no timeout, and its errors have no reliable name: classify a failure by `signal.aborted`. */
  fetch: typeof fetch;
  /** A version 4 UUID from a cryptographically secure source. */
  createUuid: () => string;
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  clipboard: Clipboard;
  clock: Clock;
  deviceAuthentication: DeviceAuthentication;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  imageResizer: ImageResizer;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  languageModel: LanguageModel;
  locale: Locale;
  network: Network;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  printer: Printer;
  purchases: Purchases;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  speech: Speech;
  systemLinks: SystemLinks;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
