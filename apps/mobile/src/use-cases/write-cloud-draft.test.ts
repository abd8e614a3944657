import type { Story } from '@social-story/core/story/story-schema.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { dropNextResponse, interceptNextRequest } from '@social-story/test/app/intercept-request.ts';
import type { FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { fetchAccount } from '../api/account.ts';
import { createEmptyForm } from '../storage/new-story-form.ts';
import { StorageWriteError } from '../storage/record-storage.ts';
import { deleteAccount } from './delete-account.ts';
import { loadDependencies, type Dependencies } from './dependencies.ts';
import { cancelPendingDraft, findPendingDraft, writeCloudDraft } from './write-cloud-draft.ts';

let services: FakeServices;
let dependencies: Dependencies;

beforeEach(async () => {
  services = await createTestDevice({ account: { cloudConsent: true } });
  dependencies = await loadDependencies(services);
});

afterEach(() => dependencies.stores.storage.close());

function writeDraft(situation = 'Going to the dentist'): Promise<Story> {
  return writeCloudDraft(dependencies, { ...createEmptyForm(), situation }, new AbortController().signal);
}

async function writeDraftWithDroppedResponse(): Promise<void> {
  dropNextResponse(services, '/draft');
  await expect(writeDraft()).rejects.toMatchObject({ code: 'unreachable' });
}

async function getStoryCredits(): Promise<number> {
  return (await fetchAccount(dependencies.api, new AbortController().signal)).storyCredits;
}

function listTitles(): string[] {
  return dependencies.stores.stories.listRecords().map(({ local }) => local.title);
}

test('a retry after a lost response and a restart uses no second credit', async () => {
  await writeDraftWithDroppedResponse();
  dependencies = await loadDependencies(services);

  await writeDraft();

  expect(await getStoryCredits()).toBe(2);
});

test('a paid draft whose response was lost is saved when other answers are sent', async () => {
  await writeDraftWithDroppedResponse();

  await writeDraft('Getting a haircut');

  expect(listTitles()).toEqual(['Going to the dentist', 'Getting a haircut']);
});

test('cancelling a draft that has already finished saves its story', async () => {
  await writeDraftWithDroppedResponse();

  await cancelPendingDraft(dependencies);

  expect(listTitles()).toEqual(['Going to the dentist']);
});

test('cancelling before the draft has finished uses no credit', async () => {
  interceptNextRequest(services, '/draft', async (sendRequest) => {
    await cancelPendingDraft(dependencies);
    return sendRequest();
  });

  await expect(writeDraft()).rejects.toMatchObject({ code: 'generation_cancelled' });

  expect(await getStoryCredits()).toBe(3);
});

test('nothing is sent if the idempotency key cannot be persisted', async () => {
  services.keyValueStorage.isFailingWrites = true;

  await expect(writeDraft()).rejects.toThrow(StorageWriteError);

  expect(services.requests).toEqual([]);
});

test('a retry sends nothing while the idempotency key is still not persisted', async () => {
  services.keyValueStorage.isFailingWrites = true;
  await expect(writeDraft()).rejects.toThrow(StorageWriteError);

  await expect(writeDraft()).rejects.toThrow(StorageWriteError);

  expect(services.requests).toEqual([]);
});

test("a cancelled draft's late failure keeps the next draft's idempotency key", async () => {
  interceptNextRequest(services, '/draft', async (sendRequest) => {
    await writeDraftWithDroppedResponse();
    return sendRequest();
  });

  await expect(writeDraft('Getting a haircut')).rejects.toMatchObject({ code: 'generation_cancelled' });

  expect(findPendingDraft(dependencies)?.form.situation).toBe('Going to the dentist');
});

test('a pending draft is masked with the reader name that it was sent with', async () => {
  const form = { ...createEmptyForm(), situation: 'Noor goes swimming', readerName: 'Noor' };
  dropNextResponse(services, '/draft');
  await expect(writeCloudDraft(dependencies, form, new AbortController().signal)).rejects.toThrow();
  dependencies.stores.newStoryForm.set({ ...form, readerName: 'Oliver' });

  await cancelPendingDraft(dependencies);

  expect(JSON.stringify(services.requests)).not.toContain('Noor');
});

test("deleting the account removes a pending draft's answers from the device", async () => {
  await writeDraftWithDroppedResponse();

  await deleteAccount(dependencies, String(dependencies.stores.session.account?.id));

  expect([...services.keyValueStorage.items].join()).not.toContain('dentist');
});

test('the stored result is deleted once the story is saved', async () => {
  const story = await writeDraft();

  expect(services.requests).toContainEqual({ method: 'DELETE', path: `/generations/${story.id}` });
});

test('the stored result is kept while the story is not on disk', async () => {
  interceptNextRequest(services, '/draft', (sendRequest) => {
    services.keyValueStorage.isFailingWrites = true;
    return sendRequest();
  });

  await writeDraft();

  expect(services.requests.map(({ method }) => method)).toEqual(['POST']);
});
