import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { deleteStory } from '@social-story/mobile/use-cases/delete-story.ts';
import { range, uniq } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { dropNextResponse, interceptNextRequest } from '../app/intercept-request.ts';
import { createJpegBytes } from '../server/media-requests.ts';
import { createOwnDevices } from './sync-fixtures.ts';
import { syncDevices, type TestDevice } from './test-device.ts';

async function addStoryWithSixPhotos(device: TestDevice): Promise<string> {
  const storyId = device.addStory(range(6).map(String));
  for (const pageIndex of range(6)) {
    await device.addPhoto(storyId, pageIndex);
  }
  return storyId;
}

test('a photo arrives with the same bytes', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  const fileName = await phone.addPhoto(storyId);

  await syncDevices(phone, tablet);

  const bytes = await tablet.services.fileSystem.readBytes(tablet.stores.media.getPath(storyId, fileName));
  expect(Buffer.from(bytes)).toEqual(createJpegBytes());
});

test('a text edit transfers no file again', async () => {
  const { phone, storyId } = await createOwnDevices();
  await phone.addPhoto(storyId);
  await syncDevices(phone);
  phone.services.requests.length = 0;

  phone.setPageText(storyId, 0, 'Edited.');
  await syncDevices(phone);

  expect(phone.listRequests()).toEqual(['POST /sync/push', 'GET /sync/manifest']);
});

test('a failed upload keeps its story pending and does not block the others', async () => {
  const { phone, storyId } = await createOwnDevices();
  dropNextResponse(phone.services, `/stories/${storyId}/media/${await phone.addPhoto(storyId)}`);
  phone.addStory();

  await phone.engine.runSync();

  expect(phone.listSyncStates()).toEqual(['pending', 'synced']);
});

test.each(['phone', 'tablet'] as const)(
  'a transfer that failed on the %s resumes after a restart',
  async (deviceName) => {
    const fixture = await createOwnDevices();
    const { phone, tablet, storyId } = fixture;
    const fileName = await phone.addPhoto(storyId);
    const device = fixture[deviceName];
    interceptNextRequest(
      device.services,
      `/stories/${storyId}/media/${fileName}`,
      async () => new Response(null, { status: 500 }),
    );
    await expect(syncDevices(phone, tablet)).rejects.toThrow('status 500');
    await device.stores.storage.flush();

    await device.restartApp();
    await syncDevices(phone, tablet);

    expect(await tablet.stores.media.listFileNames(storyId)).toEqual([fileName]);
  },
);

test('a file that the server refuses is reported, and the text still syncs', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  await phone.addPhoto(storyId, 0, new Uint8Array([1, 2, 3]));
  phone.setPageText(storyId, 0, 'Edited.');

  await syncDevices(phone, tablet);

  expect(tablet.listTexts()).toEqual(['Edited.', 'Two.']);
  expect([phone.listSyncStates(), phone.engine.status.rejections.get(storyId)?.reason]).toEqual([
    ['pending'],
    'media_rejected',
  ]);
});

test('a file that the server lost is uploaded again by a device that has it', async () => {
  const { server, phone, tablet, storyId } = await createOwnDevices();
  const fileName = await phone.addPhoto(storyId);
  await syncDevices(phone);
  await rm(join(server.mediaDirectory, 'users'), { recursive: true });

  await syncDevices(tablet, phone, tablet);

  expect(await tablet.stores.media.listFileNames(storyId)).toEqual([fileName]);
});

test('a story that is deleted during a download leaves no file', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  const fileName = await phone.addPhoto(storyId);
  interceptNextRequest(tablet.services, `/stories/${storyId}/media/${fileName}`, async (sendRequest) => {
    await deleteStory(tablet.dependencies, storyId);
    return sendRequest();
  });

  await syncDevices(phone, tablet);

  expect([tablet.listStories(), tablet.services.fileSystem.files.size]).toEqual([[], 0]);
});

test('progress is reported during a transfer', async () => {
  const { phone } = await createOwnDevices();
  await addStoryWithSixPhotos(phone);
  const setMediaProgress = vi.spyOn(phone.engine.status, 'setMediaProgress');

  await syncDevices(phone);

  expect(uniq(setMediaProgress.mock.calls.flat())).toEqual([
    { direction: 'upload', completedCount: 0, totalCount: 6 },
    { direction: 'upload', completedCount: 4, totalCount: 6 },
    null,
  ]);
});

test('an edit is pushed before a long download ends', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  const photoStoryId = await addStoryWithSixPhotos(phone);
  interceptNextRequest(tablet.services, `/stories/${photoStoryId}/download-urls`, (sendRequest) => {
    tablet.setPageText(storyId, 0, 'Edited.');
    void tablet.engine.runSync();
    return sendRequest();
  });

  await syncDevices(phone, tablet, tablet);

  const requests = tablet.listRequests();
  const laterRequests = requests.slice(requests.indexOf('POST /sync/push'));
  expect(laterRequests.filter((request) => request.includes('/media/'))).toHaveLength(2);
});
