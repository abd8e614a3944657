import type { AppLifecycle } from './app-lifecycle.ts';
import type { Clock } from './clock.ts';
import type { FileSystem } from './file-system.ts';
import type { KeyValueStorage } from './key-value-storage.ts';
import type { LanguageModel } from './language-model.ts';
import type { Network } from './network.ts';
import type { SecureStorage } from './secure-storage.ts';

/** Everything that the app needs from the device. An entry point creates it and passes it to `registerApp`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** Has no timeout, and its errors have no reliable name: classify a failure by `signal.aborted`. */
  fetch: typeof fetch;
  createUuid: () => string;
  clock: Clock;
  appLifecycle: AppLifecycle;
  fileSystem: FileSystem;
  keyValueStorage: KeyValueStorage;
  languageModel: LanguageModel;
  network: Network;
  secureStorage: SecureStorage;
}
