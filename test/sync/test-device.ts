import { randomUUID } from 'node:crypto';
import type { Session } from '@social-story/core/api/auth.ts';
import { updatePage, type PageContent } from '@social-story/core/story/edit-pages.ts';
import { setSentenceText } from '@social-story/core/story/edit-sentences.ts';
import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import type { Page } from '@social-story/core/story/page-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import type { Stores } from '@social-story/mobile/storage/load-stores.ts';
import { SyncEngine } from '@social-story/mobile/sync/sync-engine.ts';
import { getSyncState, type SyncState } from '@social-story/mobile/sync/sync-state.ts';
import { loadDependencies, type Dependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import { startSession } from '@social-story/mobile/use-cases/start-session.ts';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services.ts';
import { createTestPage, createTestStory, getSentenceLocation, listPageTexts } from '../fakes/create-test-story.ts';
import { createJpegBytes } from '../server/media-requests.ts';

/** The services of the device's next launch, with a copy of its records and files. */
export function copyServices(original: FakeServices): FakeServices {
  const { apiUrl, clock, network, secureStorage, keyValueStorage, fileSystem } = original;
  const services = createFakeServices({ apiUrl, clock, network, secureStorage });
  keyValueStorage.items.forEach((value, key) => services.keyValueStorage.items.set(key, value));
  fileSystem.files.forEach((bytes, path) => services.fileSystem.files.set(path, bytes));
  return services;
}

/** The app's stores and sync engine on a fake device, with no scheduler: it syncs only when a test says so. */
export class TestDevice {
  services: FakeServices;
  dependencies: Dependencies;
  engine: SyncEngine;

  constructor(services: FakeServices, dependencies: Dependencies) {
    this.services = services;
    this.dependencies = dependencies;
    this.engine = new SyncEngine(dependencies);
  }

  get stores(): Stores {
    return this.dependencies.stores;
  }

  get accountId(): string {
    const { account } = this.stores.session;
    if (!account) {
      throw new Error('session.account is null');
    }
    return account.id;
  }

  async signIn(session: Session, { isSyncEnabled = true } = {}): Promise<void> {
    await startSession(this.dependencies, session);
    if (isSyncEnabled) {
      this.stores.sync.setSwitch(session.account.id, true);
    }
  }

  /** As if the app were killed: writes that were not flushed are lost. */
  async restartApp({ failingReadKey }: { failingReadKey?: string } = {}): Promise<void> {
    await this.engine.stop();
    const services = copyServices(this.services);
    services.keyValueStorage.failingReadKey = failingReadKey;
    this.services = services;
    this.dependencies = await loadDependencies(services);
    this.engine = new SyncEngine(this.dependencies);
  }

  /** Adds a story with one page per text, and returns its id. */
  addStory(pageTexts = ['One.', 'Two.'], fields: Partial<Story> = {}): string {
    const story = createTestStory({ pages: pageTexts.map((text) => createTestPage([text])), ...fields });
    this.stores.stories.addStory(story);
    return story.id;
  }

  listStories(): Story[] {
    return this.stores.stories.listRecords().map(({ local }) => local);
  }

  getStory(storyId: string): Story {
    const story = this.stores.stories.findStory(storyId);
    if (!story) {
      throw new Error(`storyId ${storyId} not found`);
    }
    return story;
  }

  getPage(storyId: string, pageIndex: number): Page {
    const page = this.getStory(storyId).pages[pageIndex];
    if (!page) {
      throw new Error(`pageIndex ${pageIndex} is out of range`);
    }
    return page;
  }

  /** The sentences of every story on the device, conflict copies included. */
  listTexts(): string[] {
    return this.listStories().flatMap((story) => listPageTexts(story)?.flat() ?? []);
  }

  listSyncStates(): SyncState[] {
    return this.stores.stories.listRecords().map((record) => getSyncState(this.stores, record));
  }

  listNoticeKinds(): string[] {
    return this.stores.sync.listNotices(this.accountId).map(({ kind }) => kind);
  }

  listRequests(): string[] {
    return this.services.requests.map(({ method, path }) => `${method} ${path}`);
  }

  setPageText(storyId: string, pageIndex: number, text: string): void {
    const location = getSentenceLocation(this.getPage(storyId, pageIndex), 0);
    this.stores.stories.editStory(storyId, (story) => setSentenceText(story, location, text));
  }

  updatePage(storyId: string, pageIndex: number, changes: Partial<PageContent>): void {
    this.stores.stories.editStory(storyId, (story) => updatePage(story, this.getPage(storyId, pageIndex).id, changes));
  }

  /** Returns the name of the photo's file. */
  async addPhoto(storyId: string, pageIndex = 0, bytes: Uint8Array = createJpegBytes()): Promise<string> {
    const id = randomUUID();
    const fileName = getMediaFileName('image', id);
    await this.services.fileSystem.writeBytes(this.stores.media.getPath(storyId, fileName), bytes);
    this.updatePage(storyId, pageIndex, { image: { source: 'photo', id, width: 4, height: 3 } });
    return fileName;
  }
}

export async function createDevice(
  server: { url: string },
  session: Session,
  options?: { isSyncEnabled: boolean },
): Promise<TestDevice> {
  const services = createFakeServices({ apiUrl: server.url });
  const device = new TestDevice(services, await loadDependencies(services));
  await device.signIn(session, options);
  return device;
}

/** Runs one sync on each device in turn, and throws if one fails. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const { engine } of devices) {
    await engine.runSync();
    if (engine.status.error) {
      throw engine.status.error;
    }
  }
}
