import { randomUUID } from 'node:crypto';
import { listMediaFileNames } from '@social-story/core/story/media-files.ts';
import type { Page } from '@social-story/core/story/page-schema.ts';
import type { Reading } from '@social-story/core/story/reading-schema.ts';
import type { Reminder } from '@social-story/core/story/reminder-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import type { FilePath } from '@social-story/mobile/platform/file-system.ts';
import { loadStores } from '@social-story/mobile/storage/load-stores.ts';
import type { ReaderSettings } from '@social-story/mobile/storage/reader-settings.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createTestPage, createTestStory } from '../fakes/create-test-story.ts';
import { createTestDevice } from './create-test-device.ts';

export interface ReadingDeviceOptions {
  services?: FakeServices;
  story?: Story;
  settings?: Partial<ReaderSettings>;
  readings?: Reading[];
  reminders?: Reminder[];
}

export interface ReadingDevice {
  services: FakeServices;
  story: Story;
  /** The story's media files, in page order. */
  mediaPaths: FilePath[];
}

export function createNarratedPage(text: string): Page {
  return createTestPage([text], { narration: { id: randomUUID(), durationMs: 4000 } });
}

/** By default on Mondays at 18:00. */
export function createTestReminder(storyId: string, overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    storyId,
    recurrence: { kind: 'weekly', weekdays: [1] },
    time: '18:00',
    enabled: true,
    ...overrides,
  };
}

export function createTestReading(storyId: string, finishedAt: Date): Reading {
  return { id: randomUUID(), storyId, finishedAt: finishedAt.toISOString(), pagesViewed: 3, activitiesDone: 1 };
}

/** A device that holds one story with its media files. */
export async function createReadingDevice(options: ReadingDeviceOptions = {}): Promise<ReadingDevice> {
  const { story = createTestStory(), settings = {}, readings = [], reminders = [] } = options;
  const services = await createTestDevice({ services: options.services, stories: [story] });
  const stores = await loadStores(services);
  stores.readerSettings.update(settings);
  readings.forEach((reading) => stores.readings.saveItem(reading));
  reminders.forEach((reminder) => stores.reminders.saveItem(reminder));
  await stores.storage.close();
  const mediaPaths = listMediaFileNames(story).map((fileName) => stores.media.getPath(story.id, fileName));
  await Promise.all(mediaPaths.map((path) => services.fileSystem.writeBytes(path, new Uint8Array([1]))));
  return { services, story, mediaPaths };
}
