import { createFakeServices, type FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { z } from 'zod';
import { RecordStorage } from './record-storage.ts';

let keyValueStorage: FakeServices['keyValueStorage'];
let storage: RecordStorage;

beforeEach(() => {
  jest.useFakeTimers();
  const services = createFakeServices();
  keyValueStorage = services.keyValueStorage;
  storage = new RecordStorage(services);
});

afterEach(() => jest.useRealTimers());

test('writes during continuous typing, without a flush', async () => {
  storage.write('key', 'a');
  await jest.advanceTimersByTimeAsync(200);
  storage.write('key', 'ab');
  await jest.advanceTimersByTimeAsync(200);

  expect(keyValueStorage.items.get('key')).toBe('"ab"');
});

test('keeps a value that is written during a flush', async () => {
  storage.write('key', 'first');
  jest.spyOn(keyValueStorage, 'setItem').mockImplementationOnce(async () => storage.write('key', 'second'));

  await storage.flush();
  await storage.flush();

  expect(keyValueStorage.items.get('key')).toBe('"second"');
});

test('retries a failed write', async () => {
  keyValueStorage.isFailingWrites = true;
  storage.write('key', 'value');
  await storage.flush();

  keyValueStorage.isFailingWrites = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect(keyValueStorage.items.get('key')).toBe('"value"');
});

test.each(['{"truncated', '"wrong type"'])('reports the unreadable record %s and leaves it untouched', async (json) => {
  keyValueStorage.items.set('key', json);

  await storage.read('key', z.number());
  await storage.flush();

  expect([...storage.unreadableKeys]).toEqual(['key']);
  expect(keyValueStorage.items.get('key')).toBe(json);
});

test('copies an unreadable record before overwriting it', async () => {
  keyValueStorage.items.set('key', '{"truncated');
  await storage.read('key', z.number());

  storage.write('key', 1);
  await storage.flush();

  expect([...keyValueStorage.items.values()]).toEqual(['1', '{"truncated']);
});
