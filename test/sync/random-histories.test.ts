import { insertPages, movePage, updatePage } from '@social-story/core/story/edit-pages.ts';
import { setSentenceText } from '@social-story/core/story/edit-sentences.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { deletePageKeepingCopies, hasConflicts, resolveConflict } from '@social-story/core/sync/conflicts.ts';
import { difference } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestPage, getSentenceLocation } from '../fakes/create-test-story.ts';
import { createTestServer, type TestServer } from '../server/create-test-server.ts';
import { addMember, backUpServerStories, createSession, deleteServerStories } from './sync-fixtures.ts';
import { createDevice, syncDevices, type TestDevice } from './test-device.ts';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 40);
const PARAMETERS = { seed: 20270108, numRuns: HISTORY_COUNT };
const TEST_OPTIONS = { timeout: 60_000 + HISTORY_COUNT * 2000 };
const DAY_MS = 86_400_000;

const editArbitrary = fc.record({
  kind: fc.constantFrom('text', 'text', 'text', 'activity', 'addPage', 'deletePage', 'movePage', 'resolveConflict'),
  pageIndex: fc.nat(5),
  targetIndex: fc.nat(5),
  resolution: fc.constantFrom('winner', 'copy', 'both'),
});
type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What happens to one request of a run. */
const faultArbitrary = fc.record({
  requestIndex: fc.nat(3),
  loss: fc.constantFrom('none', 'request', 'response'),
  concurrentEdit: fc.option(editArbitrary, { freq: 2 }),
});
type Fault = typeof faultArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const deviceStepArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.record({ type: fc.constant('edit'), edit: editArbitrary }) },
  { weight: 8, arbitrary: fc.record({ type: fc.constant('sync'), fault: faultArbitrary }) },
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constantFrom('restart', 'restart', 'goOffline', 'goOnline', 'goOnline') }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('shiftClock'), dayCount: fc.integer({ min: -9, max: 9 }) }) },
);
const stepArbitrary = fc.oneof(
  { weight: 15, arbitrary: deviceStepArbitrary },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('backUpServer', 'restoreServer') }) },
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Each edit writes a text that no other edit writes. */
function listEditTexts(value: unknown): string[] {
  return JSON.stringify(value).match(/edit-\d+/g) ?? [];
}

/** One text can be both on a page and on its conflict copy. */
function listOccurrences(story: Story): string[] {
  return story.pages.flatMap((page) => listEditTexts(page).map((text) => `${page.id} ${text}`));
}

class History {
  readonly writtenTexts: string[] = [];
  /** The texts that users saw and then replaced or deleted, on every page that had them. */
  readonly overwrittenTexts: string[] = [];

  readonly #removedOccurrences: string[] = [];
  readonly #server: TestServer;
  readonly #storyId: string;
  #restoreServer: (() => Promise<void>) | undefined;

  constructor(server: TestServer, storyId: string) {
    this.#server = server;
    this.#storyId = storyId;
  }

  async runStep(device: TestDevice, step: Step): Promise<void> {
    switch (step.type) {
      case 'edit':
        return this.#runEdit(device, step.edit);
      case 'sync':
        return this.#runFaultySync(device, step.fault);
      case 'restart':
        return device.restartApp();
      case 'goOffline':
      case 'goOnline':
        return device.services.network.setOnline(step.type === 'goOnline');
      case 'shiftClock':
        return device.services.clock.advance(step.dayCount * DAY_MS);
      case 'backUpServer':
        this.#restoreServer = await backUpServerStories(this.#server);
        return;
      case 'restoreServer':
        return this.#restoreServer?.();
    }
  }

  #createText(): string {
    const text = `edit-${this.writtenTexts.length}`;
    this.writtenTexts.push(text);
    return text;
  }

  #applyEdit(story: Story, { kind, pageIndex, targetIndex, resolution }: Edit): Story {
    const page = story.pages[pageIndex % story.pages.length];
    if (!page || kind === 'addPage') {
      return insertPages(story, targetIndex, [createTestPage([this.#createText()])]);
    }
    switch (kind) {
      case 'text':
        return setSentenceText(story, getSentenceLocation(page, 0), this.#createText());
      case 'activity':
        return updatePage(story, page.id, { activity: { type: 'question', prompt: this.#createText() } });
      case 'deletePage':
        return deletePageKeepingCopies(story, page.id);
      case 'movePage':
        return movePage(story, page.id, targetIndex % story.pages.length);
      case 'resolveConflict': {
        const copy = story.pages.find(({ conflictOfPageId }) => conflictOfPageId !== null);
        return copy?.conflictOfPageId
          ? resolveConflict(story, { winnerId: copy.conflictOfPageId, copyId: copy.id }, resolution)
          : story;
      }
    }
  }

  async #runEdit(device: TestDevice, edit: Edit): Promise<void> {
    const previousOccurrences = listOccurrences(device.getStory(this.#storyId));
    device.stores.stories.editStory(this.#storyId, (story) => this.#applyEdit(story, edit));
    const occurrences = listOccurrences(device.getStory(this.#storyId));
    this.#removedOccurrences.push(...difference(previousOccurrences, occurrences));
    const keptTexts = listEditTexts(difference(occurrences, this.#removedOccurrences));
    this.overwrittenTexts.push(...difference(listEditTexts(previousOccurrences), keptTexts));
    await device.stores.storage.flush();
  }

  async #runFaultySync(device: TestDevice, { requestIndex, loss, concurrentEdit }: Fault): Promise<void> {
    const { fetch } = device.services;
    let requestCount = 0;
    device.services.fetch = async (input, init) => {
      if (requestCount++ !== requestIndex) {
        return fetch(input, init);
      }
      const response = loss === 'request' ? null : await fetch(input, init);
      if (concurrentEdit) {
        await this.#runEdit(device, concurrentEdit);
      }
      if (response && loss === 'none') {
        return response;
      }
      await response?.text();
      throw new Error(`fetch failed: the ${loss} was lost`);
    };
    await device.engine.runSync();
    device.services.fetch = fetch;
  }
}

async function syncUntilConverged(devices: TestDevice[]): Promise<void> {
  devices.forEach(({ services }) => services.network.setOnline(true));
  await syncDevices(...devices, ...devices);
}

test('three devices converge, and keep every edit that nobody overwrote knowingly', TEST_OPTIONS, async () => {
  const server = await createTestServer();
  const ownerSession = await createSession(server);
  const editorSession = await createSession(server);
  const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom('phone', 'tablet', 'editor'), stepArbitrary), {
    maxLength: 60,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await deleteServerStories(server);
      const phone = await createDevice(server, ownerSession);
      const tablet = await createDevice(server, ownerSession, { isSyncEnabled: false });
      const editor = await createDevice(server, editorSession, { isSyncEnabled: false });
      const devices = { phone, tablet, editor };
      const storyId = phone.addStory(['One.', 'Two.', 'Three.']);
      await addMember(phone, editor, storyId, 'editor');
      await syncDevices(tablet);
      await Promise.all(Object.values(devices).map(({ stores }) => stores.storage.flush()));
      const history = new History(server, storyId);
      await history.runStep(phone, { type: 'backUpServer' });

      for (const [deviceName, step] of steps) {
        await history.runStep(devices[deviceName], step);
      }
      await syncUntilConverged([phone, tablet, editor]);

      const story = phone.getStory(storyId);
      expect([tablet.listStories(), editor.listStories()]).toEqual([[story], [story]]);
      const expectedTexts = difference(history.writtenTexts, history.overwrittenTexts);
      expect(difference(expectedTexts, listEditTexts(story))).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('one person on one device never gets a conflict copy', TEST_OPTIONS, async () => {
  const server = await createTestServer();
  const session = await createSession(server);

  await fc.assert(
    fc.asyncProperty(fc.array(deviceStepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      await deleteServerStories(server);
      const phone = await createDevice(server, session);
      const storyId = phone.addStory();
      await phone.stores.storage.flush();
      const history = new History(server, storyId);

      for (const step of steps) {
        await history.runStep(phone, step);
        expect(hasConflicts(phone.getStory(storyId))).toBe(false);
      }
      const { pages } = phone.getStory(storyId);
      await syncUntilConverged([phone]);

      expect(phone.getStory(storyId).pages).toEqual(pages);
    }),
    PARAMETERS,
  );
});
