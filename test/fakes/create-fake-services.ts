import { randomUUID } from 'node:crypto';
import type { Services } from '@social-story/mobile/platform/services.ts';
import { createFakeFetch, type RecordedRequest } from './create-fake-fetch.ts';
import { FakeAppLifecycle } from './fake-app-lifecycle.ts';
import { FakeClock } from './fake-clock.ts';
import { FakeFileSystem } from './fake-file-system.ts';
import { FakeKeyValueStorage } from './fake-key-value-storage.ts';
import { FakeLanguageModel } from './fake-language-model.ts';
import { FakeNetwork } from './fake-network.ts';

/** One fake device. Mount the app again with the same object to simulate a restart. */
export interface FakeServices extends Services {
  /** Every request attempted through `fetch`, uploads and downloads included. */
  requests: RecordedRequest[];
  clock: FakeClock;
  appLifecycle: FakeAppLifecycle;
  fileSystem: FakeFileSystem;
  keyValueStorage: FakeKeyValueStorage;
  languageModel: FakeLanguageModel;
  network: FakeNetwork;
  secureStorage: FakeKeyValueStorage;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const network = overrides.network ?? new FakeNetwork();
  const requests = overrides.requests ?? [];
  const services: FakeServices = {
    apiUrl: process.env.TEST_API_URL ?? 'http://api.invalid',
    fetch: createFakeFetch(network, requests),
    requests,
    createUuid: () => randomUUID(),
    clock: new FakeClock(),
    appLifecycle: new FakeAppLifecycle(),
    // Reads `services.fetch` per call, so that a test that replaces it also intercepts media transfers.
    fileSystem: new FakeFileSystem((input, init) => services.fetch(input, init)),
    keyValueStorage: new FakeKeyValueStorage(),
    languageModel: new FakeLanguageModel(),
    network,
    secureStorage: new FakeKeyValueStorage(),
    ...overrides,
  };
  return services;
}
