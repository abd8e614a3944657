import { deletePage } from '@social-story/core/story/edit-pages.ts';
import { StoryLimitError } from '@social-story/core/story/limits.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { dropNextResponse, interceptNextRequest } from '@social-story/test/app/intercept-request.ts';
import type { FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { fetchAccount } from '../api/account.ts';
import { StorageWriteError } from '../storage/record-storage.ts';
import { SyncEngine } from '../sync/sync-engine.ts';
import { deleteAccount } from './delete-account.ts';
import { loadDependencies, type Dependencies } from './dependencies.ts';
import {
  cancelPendingPicture,
  findPendingPicture,
  generatePicture,
  recoverPendingPictures,
} from './generate-picture.ts';
import { reassignStoryId } from './reassign-story-id.ts';
import { removeStoryData } from './remove-story-data.ts';
import { signOut } from './sign-out.ts';

const HOUR_MS = 3_600_000;
const firstPage = createTestPage(['I sit down.']);
const secondPage = createTestPage(['We go home.']);
const story = createTestStory({ pages: [firstPage, secondPage] });

let services: FakeServices;
let dependencies: Dependencies;

beforeEach(async () => {
  services = await createTestDevice({ stories: [story], account: { cloudConsent: true } });
  dependencies = await loadDependencies(services);
});

afterEach(() => dependencies.stores.storage.close());

function getAccountId(): string {
  return String(dependencies.stores.session.account?.id);
}

function requestPicture(page = firstPage, prompt = 'A park'): Promise<unknown> {
  return generatePicture(dependencies, { storyId: story.id, page, request: { prompt, style: 'flat' } });
}

async function requestPictureWithDroppedResponse(): Promise<void> {
  dropNextResponse(services, '/picture');
  await expect(requestPicture()).rejects.toMatchObject({ code: 'unreachable' });
}

/** Runs `action` after the server has made the next picture, and before the device has the response. */
function runBeforeNextResponse(action: () => unknown): void {
  interceptNextRequest(services, '/picture', async (sendRequest) => {
    const response = await sendRequest();
    await action();
    return response;
  });
}

async function cancelPicture(): Promise<unknown> {
  const pending = findPendingPicture(dependencies, { storyId: story.id, pageId: firstPage.id });
  return pending && cancelPendingPicture(dependencies, pending);
}

async function getOutcome(): Promise<{ sources: unknown; credits: number }> {
  const { pictureCredits } = await fetchAccount(dependencies.api, new AbortController().signal);
  const sources = dependencies.stores.stories.findStory(story.id)?.pages.map(({ image }) => image?.source ?? null);
  return { sources, credits: pictureCredits };
}

test('the picture is downloaded into the media of its story', async () => {
  await requestPicture();

  expect(await dependencies.stores.media.listFileNames(story.id)).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test("the server's copy is deleted once the picture is saved", async () => {
  await requestPicture();

  expect(services.requests.at(-1)).toMatchObject({ method: 'DELETE', path: expect.stringContaining('/generations/') });
});

test('a double tap uses one credit', async () => {
  await Promise.all([requestPicture(), requestPicture()]);

  expect(await getOutcome()).toEqual({ sources: ['generated', null], credits: 9 });
});

test('two pages can be generated at the same time', async () => {
  await Promise.all([requestPicture(firstPage), requestPicture(secondPage)]);

  expect(await getOutcome()).toEqual({ sources: ['generated', 'generated'], credits: 8 });
});

test('a retry after a lost response and a restart uses no second credit', async () => {
  await requestPictureWithDroppedResponse();
  dependencies = await loadDependencies(services);

  await requestPicture(firstPage, 'An edited prompt');

  expect(await getOutcome()).toEqual({ sources: ['generated', null], credits: 9 });
});

test('a retry after a failed download uses no second credit', async () => {
  runBeforeNextResponse(() => services.network.setOnline(false));
  await expect(requestPicture()).rejects.toThrow('offline');
  services.network.setOnline(true);

  await requestPicture();

  expect(await getOutcome()).toEqual({ sources: ['generated', null], credits: 9 });
});

test('a full disk leaves the story unchanged', async () => {
  services.fileSystem.isDiskFull = true;

  await expect(requestPicture()).rejects.toThrow('no space');

  expect(dependencies.stores.stories.findStory(story.id)).toEqual(story);
});

test('a retry after a full disk uses no second credit', async () => {
  services.fileSystem.isDiskFull = true;
  await expect(requestPicture()).rejects.toThrow('no space');
  services.fileSystem.isDiskFull = false;

  await requestPicture();

  expect(await getOutcome()).toEqual({ sources: ['generated', null], credits: 9 });
});

test('a retry after a failed save and a restart uses no second credit', async () => {
  runBeforeNextResponse(() => (services.keyValueStorage.isFailingWrites = true));
  await requestPicture();
  await dependencies.stores.storage.close();
  services.keyValueStorage.isFailingWrites = false;
  dependencies = await loadDependencies(services);

  await requestPicture();

  expect(await getOutcome()).toEqual({ sources: ['generated', null], credits: 9 });
});

test('nothing is sent if the idempotency key cannot be persisted', async () => {
  services.keyValueStorage.isFailingWrites = true;

  await expect(requestPicture()).rejects.toThrow(StorageWriteError);

  expect(services.requests).toEqual([]);
});

test('a prompt past its limit is refused', async () => {
  await expect(requestPicture(firstPage, 'p'.repeat(8001))).rejects.toThrow(StoryLimitError);
});

test('the picture of a page that was deleted meanwhile gets a new last page', async () => {
  runBeforeNextResponse(() =>
    dependencies.stores.stories.editStory(story.id, (current) => deletePage(current, firstPage.id)),
  );

  await requestPicture();

  expect(await getOutcome()).toEqual({ sources: [null, 'generated'], credits: 9 });
});

test('the picture of a story that was deleted meanwhile leaves no file', async () => {
  runBeforeNextResponse(() => removeStoryData(dependencies, story.id));

  await requestPicture();

  expect(services.fileSystem.files.size).toBe(0);
});

test('cancelling before the picture has finished uses no credit', async () => {
  interceptNextRequest(services, '/picture', (sendRequest) => cancelPicture().then(sendRequest));

  await expect(requestPicture()).rejects.toMatchObject({ code: 'aborted' });

  expect(await getOutcome()).toEqual({ sources: [null, null], credits: 10 });
});

test('cancelling while the response is in flight saves the picture once', async () => {
  let cancellation: Promise<unknown> | undefined;
  runBeforeNextResponse(() => {
    cancellation = cancelPicture();
  });

  await requestPicture();
  await cancellation;

  expect(await getOutcome()).toEqual({ sources: ['generated', null], credits: 9 });
});

test('cancelling a picture whose response was lost saves it', async () => {
  await requestPictureWithDroppedResponse();

  await cancelPicture();

  expect(await getOutcome()).toEqual({ sources: ['generated', null], credits: 9 });
});

test('recovery uses no credit for a request that never reached the server', async () => {
  interceptNextRequest(services, '/picture', () => Promise.reject(new Error('fetch failed')));
  await expect(requestPicture()).rejects.toMatchObject({ code: 'unreachable' });
  services.clock.advance(HOUR_MS);

  await recoverPendingPictures(dependencies);

  expect(await getOutcome()).toEqual({ sources: [null, null], credits: 10 });
});

test('recovery does not cancel a generation that may still be running', async () => {
  await requestPictureWithDroppedResponse();

  await recoverPendingPictures(dependencies);

  expect(services.requests.map(({ path }) => path)).toEqual(['/picture']);
});

test("another account does not see the first account's pending picture", async () => {
  await requestPictureWithDroppedResponse();

  dependencies = await loadDependencies(await createTestDevice({ services, account: {} }));

  expect(findPendingPicture(dependencies, { storyId: story.id, pageId: firstPage.id })).toBeUndefined();
});

test('the picture follows a story that got a new id meanwhile', async () => {
  runBeforeNextResponse(() => reassignStoryId(dependencies, story.id, getAccountId()));

  await requestPicture();

  expect(dependencies.stores.stories.listRecords()[0]?.local.pages[0]?.image?.source).toBe('generated');
});

test('sign-out keeps a synced story whose paid picture has not arrived', async () => {
  dependencies.stores.sync.setSwitch(getAccountId(), true);
  await new SyncEngine(dependencies).syncStory(story.id);
  await requestPictureWithDroppedResponse();

  await signOut(dependencies, { shouldRemoveSyncedStories: true });

  expect(dependencies.stores.stories.findStory(story.id)).toBeDefined();
});

test.each([
  ['story', () => removeStoryData(dependencies, story.id)],
  ['account', () => deleteAccount(dependencies, getAccountId())],
])("deleting the %s removes a pending picture's prompt from the device", async (_name, deleteOwner) => {
  await requestPictureWithDroppedResponse();

  await deleteOwner();

  expect([...services.keyValueStorage.items].join()).not.toContain('A park');
});
