import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import type { FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import type { Stores } from '../storage/load-stores.ts';
import { loadDependencies } from '../use-cases/dependencies.ts';
import { SyncEngine } from './sync-engine.ts';
import { startSyncScheduler } from './sync-scheduler.ts';

/** Records the time of each run, and sends no request. */
class RecordingEngine extends SyncEngine {
  readonly runTimesMs: number[] = [];

  override async runSync(): Promise<void> {
    this.runTimesMs.push(Date.now());
  }
}

async function startScheduler({ isSyncEnabled = true } = {}): Promise<{
  engine: RecordingEngine;
  services: FakeServices;
  stores: Stores;
}> {
  const services = await createTestDevice({ account: {} });
  const dependencies = await loadDependencies(services);
  const { stores } = dependencies;
  jest.useFakeTimers({ now: 0 });
  stores.sync.setSwitch(stores.session.account?.id ?? '', isSyncEnabled);
  stores.deviceStatus.subscribe(services);
  const engine = new RecordingEngine(dependencies);
  startSyncScheduler(stores, engine);
  return { engine, services, stores };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('runs at the start and every 30 seconds', async () => {
  const { engine } = await startScheduler();

  await jest.advanceTimersByTimeAsync(70_000);

  expect(engine.runTimesMs).toEqual([0, 30_000, 60_000]);
});

test.each([
  ['runs 2 seconds after the last edit', true, [0, 3500]],
  ['does not run for an edit of a story that does not sync', false, [0]],
])('%s', async (_name, isSyncEnabled, expected) => {
  const { engine, stores } = await startScheduler({ isSyncEnabled });

  stores.stories.addStory(createTestStory());
  await jest.advanceTimersByTimeAsync(1500);
  stores.stories.addStory(createTestStory());
  await jest.advanceTimersByTimeAsync(10_000);

  expect(engine.runTimesMs).toEqual(expected);
});

test.each([
  ['the foreground', (services: FakeServices, isOn: boolean) => services.appLifecycle.setForeground(isOn)],
  ['a connection', (services: FakeServices, isOn: boolean) => services.network.setOnline(isOn)],
])('waits for %s and then runs at once', async (_name, setCondition) => {
  const { engine, services } = await startScheduler();

  setCondition(services, false);
  await jest.advanceTimersByTimeAsync(100_000);
  setCondition(services, true);

  expect(engine.runTimesMs).toEqual([0, 100_000]);
});

test('sends an edit at once when the app leaves the foreground', async () => {
  const { engine, services, stores } = await startScheduler();
  stores.stories.addStory(createTestStory());
  await jest.advanceTimersByTimeAsync(500);

  services.appLifecycle.setForeground(false);

  expect(engine.runTimesMs).toEqual([0, 500]);
});

test.each([
  [0, [30_000, 32_000, 36_000, 44_000]],
  [1, [30_000, 34_000, 42_000, 58_000]],
])('after failures the delay doubles, with jitter (Math.random %d)', async (randomValue, expected) => {
  const { engine } = await startScheduler();
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  await jest.advanceTimersByTimeAsync(0);

  engine.status.setError(new Error('fetch failed'));
  await jest.advanceTimersByTimeAsync(59_000);

  expect(engine.runTimesMs.slice(1)).toEqual(expected);
});
