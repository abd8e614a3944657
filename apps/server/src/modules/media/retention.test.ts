import { rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  listMediaUrls,
  PHOTO_FILE_NAME,
  photoStoryFields,
  uploadPhoto,
} from '@social-story/test/server/media-requests.ts';
import {
  createStoryFixture,
  getManifest,
  pushStory,
  type StoryFixture,
} from '@social-story/test/server/sync-requests.ts';
import { listMediaFiles } from '@social-story/test/server/test-storage.ts';
import { describe, expect, test } from 'vitest';

async function createPhotoFixture(): Promise<StoryFixture> {
  const fixture = await createStoryFixture(photoStoryFields);
  await uploadPhoto(fixture.owner, fixture.story.id);
  return fixture;
}

describe('the job that removes unused media', () => {
  test.each([
    { days: 29, fileCount: 1 },
    { days: 30, fileCount: 0 },
  ])('leaves $fileCount files after $days days without a reference', async ({ days, fileCount }) => {
    const { server, owner, story, version } = await createPhotoFixture();
    await pushStory(owner, { ...story, pages: [] }, version);
    await server.runJobs();

    server.clock.advanceTime({ days });
    await server.runJobs();

    expect(await listMediaFiles(server)).toHaveLength(fileCount);
  });

  test('keeps a file that is referenced again', async () => {
    const { server, owner, story, version } = await createPhotoFixture();
    const removal = await pushStory(owner, { ...story, pages: [] }, version);
    await server.runJobs();
    await pushStory(owner, story, removal.version);

    server.clock.advanceTime({ days: 60 });
    await server.runJobs();

    expect(await listMediaFiles(server)).toHaveLength(1);
  });

  test.each([
    { hours: 1, fileCount: 1 },
    { hours: 25, fileCount: 0 },
  ])('leaves $fileCount files of an upload that stopped $hours hours ago', async ({ hours, fileCount }) => {
    const { server } = await createStoryFixture();
    const path = join(server.mediaDirectory, 'staging', 'partial');
    await writeFile(path, 'partial');
    await utimes(path, server.clock.now(), server.clock.now());

    server.clock.advanceTime({ hours });
    await server.runJobs();

    expect(await listMediaFiles(server)).toHaveLength(fileCount);
  });
});

describe('after a restore', () => {
  test('of an older database, the manifest lists the file until it is uploaded again', async () => {
    const { server, owner, story } = await createPhotoFixture();
    await server.pool.query('delete from media_files');
    expect(await getManifest(owner)).toMatchObject([{ missingFileNames: [PHOTO_FILE_NAME] }]);

    await uploadPhoto(owner, story.id);

    expect(await getManifest(owner)).toMatchObject([{ missingFileNames: [] }]);
  });

  test('of an older media directory, the lost file gets an upload URL', async () => {
    const { server, owner, story } = await createPhotoFixture();

    await rm(join(server.mediaDirectory, 'users'), { recursive: true });

    expect(await listMediaUrls(owner, 'upload', story.id)).toHaveLength(1);
  });

  test('of an older media directory, the manifest lists the lost file once a device has asked for it', async () => {
    const { server, owner, story } = await createPhotoFixture();
    await rm(join(server.mediaDirectory, 'users'), { recursive: true });

    await listMediaUrls(owner, 'download', story.id);

    expect(await getManifest(owner)).toMatchObject([{ missingFileNames: [PHOTO_FILE_NAME] }]);
  });
});
