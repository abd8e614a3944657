import { randomUUID } from 'node:crypto';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import {
  createJpegBytes,
  getMediaUrl,
  listMediaUrls,
  PHOTO_FILE_NAME,
  photoStoryFields,
  putBytes,
  startPartialUpload,
  uploadPhoto,
} from '@social-story/test/server/media-requests.ts';
import { addMember, createStoryFixture, getManifest, pushStory } from '@social-story/test/server/sync-requests.ts';
import { countStatuses, runInParallel } from '@social-story/test/server/test-client.ts';
import { listMediaFiles } from '@social-story/test/server/test-storage.ts';
import { waitUntil } from '@social-story/test/server/wait-until.ts';
import { describe, expect, test } from 'vitest';

describe.each([
  { extension: 'jpg', contentType: 'image/jpeg', headerHex: 'ffd8ffe0', maxBytes: 1_500_000 },
  { extension: 'png', contentType: 'image/png', headerHex: '89504e470d0a1a0a', maxBytes: 1_500_000 },
  { extension: 'm4a', contentType: 'audio/mp4', headerHex: '0000001c66747970', maxBytes: 5_000_000 },
])('a $extension file', ({ extension, contentType, headerHex, maxBytes }) => {
  const fileName = `${randomUUID()}.${extension}`;
  const header = Buffer.from(headerHex, 'hex');

  test('of the maximum size is downloaded unchanged, with a fixed content type and nosniff', async () => {
    const { owner, story } = await createStoryFixture();
    const bytes = Buffer.concat([header], maxBytes);
    await putBytes(owner, await getMediaUrl(owner, 'upload', story.id, fileName), bytes);

    const response = await owner.get(await getMediaUrl(owner, 'download', story.id, fileName));

    expect(response.bytes.equals(bytes)).toBe(true);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': contentType,
      'x-content-type-options': 'nosniff',
    });
  });

  test.each([
    { fault: 'one byte too many', status: 413, bytes: Buffer.concat([header], maxBytes + 1) },
    { fault: 'three times the maximum size', status: 413, bytes: Buffer.concat([header], maxBytes * 3) },
    { fault: 'HTML content', status: 415, bytes: Buffer.from('<script>alert(1)</script>') },
    { fault: 'no content', status: 415, bytes: Buffer.alloc(0) },
  ])('with $fault gives $status and is not stored', async ({ status, bytes }) => {
    const { server, owner, story } = await createStoryFixture();

    const response = await putBytes(owner, await getMediaUrl(owner, 'upload', story.id, fileName), bytes);

    expect(response.status).toBe(status);
    expect(await listMediaFiles(server)).toEqual([]);
  });
});

describe('an upload', () => {
  test("of an editor is stored in the owner's directory", async () => {
    const fixture = await createStoryFixture();
    const { member } = await addMember(fixture, 'editor');

    await uploadPhoto(member, fixture.story.id);

    expect(await listMediaFiles(fixture.server)).toEqual([
      `users/${fixture.owner.accountId}/stories/${fixture.story.id}/${PHOTO_FILE_NAME}`,
    ]);
  });

  test("for an upper-case story id is stored in the story's directory", async () => {
    const { server, owner, story } = await createStoryFixture({ id: 'abcdef00-0000-4000-8000-000000000000' });

    await uploadPhoto(owner, story.id.toUpperCase());

    expect(await listMediaFiles(server)).toEqual([`users/${owner.accountId}/stories/${story.id}/${PHOTO_FILE_NAME}`]);
  });

  test('can precede the first push of its story', async () => {
    const { owner } = await createStoryFixture();
    const story = createTestStory(photoStoryFields);

    await uploadPhoto(owner, story.id);
    await pushStory(owner, story);

    expect(await getManifest(owner)).toContainEqual(
      expect.objectContaining({ storyId: story.id, missingFileNames: [] }),
    );
  });

  test('is not requested for a file that the server has', async () => {
    const { owner, story } = await createStoryFixture();

    await uploadPhoto(owner, story.id);

    expect(await listMediaUrls(owner, 'upload', story.id)).toEqual([]);
  });

  test('never overwrites', async () => {
    const { owner, story } = await createStoryFixture();
    const url = await getMediaUrl(owner, 'upload', story.id);
    await putBytes(owner, url, createJpegBytes(100));

    const response = await putBytes(owner, url, createJpegBytes(200));

    expect(response.status).toBe(204);
    expect((await owner.get(await getMediaUrl(owner, 'download', story.id))).bytes).toHaveLength(100);
  });

  test("counts against the owner's quota, also beside simultaneous ones", async () => {
    const fixture = await createStoryFixture();
    const { member } = await addMember(fixture, 'editor');
    await fixture.server.pool.query(
      `insert into media_files select $1, gen_random_uuid(), 'large.m4a', 999999970 from generate_series(1, 5)`,
      [fixture.owner.accountId],
    );

    const responses = await runInParallel(3, async () =>
      putBytes(
        member,
        await getMediaUrl(member, 'upload', fixture.story.id, `${randomUUID()}.jpg`),
        createJpegBytes(100),
      ),
    );

    expect(countStatuses(responses)).toEqual({ 204: 1, 413: 2 });
    expect(await listMediaFiles(fixture.server)).toHaveLength(1);
  });

  test('is not available until it is complete', async () => {
    const { server, owner, story } = await createStoryFixture();

    const upload = await startPartialUpload(server, await getMediaUrl(owner, 'upload', story.id));

    expect(await listMediaUrls(owner, 'download', story.id)).toEqual([]);
    expect(await upload.finishUpload()).toBe(204);
  });

  test('that is interrupted can be repeated', async () => {
    const { server, owner, story } = await createStoryFixture();
    const upload = await startPartialUpload(server, await getMediaUrl(owner, 'upload', story.id));

    upload.abortUpload();
    await waitUntil(async () => (await listMediaFiles(server)).length === 0);

    expect((await uploadPhoto(owner, story.id)).status).toBe(204);
  });

  test.each([
    { event: 'the story is deleted', pathSuffix: '' },
    { event: 'the edition is revoked', pathSuffix: '/members' },
  ])('is discarded if $event meanwhile', async ({ pathSuffix }) => {
    const fixture = await createStoryFixture();
    const { member } = await addMember(fixture, 'editor');
    const upload = await startPartialUpload(fixture.server, await getMediaUrl(member, 'upload', fixture.story.id));

    await fixture.owner.delete(`/stories/${fixture.story.id}${pathSuffix}`);

    expect(await upload.finishUpload()).toBe(404);
    expect(await listMediaFiles(fixture.server)).toEqual([]);
  });
});

describe('a signed URL', () => {
  test('is bound to its method', async () => {
    const { owner, story } = await createStoryFixture();

    const response = await owner.get(await getMediaUrl(owner, 'upload', story.id));

    expect(response).toMatchObject({ status: 403, body: { code: 'invalid_signature' } });
  });

  test.each([
    { part: 'story', pattern: /(?<=stories\/)[^/]+/, replacement: randomUUID() },
    { part: 'file name', pattern: /(?<=media\/)[^.]+/, replacement: randomUUID() },
    { part: 'account', pattern: /(?<=accountId=)[^&]+/, replacement: randomUUID() },
    { part: 'expiry', pattern: /(?<=expires=)/, replacement: '9' },
  ])('is bound to its $part', async ({ pattern, replacement }) => {
    const { owner, story } = await createStoryFixture();
    const url = await getMediaUrl(owner, 'upload', story.id);

    expect((await putBytes(owner, url.replace(pattern, replacement))).status).toBe(403);
  });

  test.each([
    { minutes: 14, status: 204 },
    { minutes: 15, status: 403 },
  ])('gives $status after $minutes minutes', async ({ minutes, status }) => {
    const { server, owner, story } = await createStoryFixture();
    const url = await getMediaUrl(owner, 'upload', story.id);

    server.clock.advanceTime({ minutes });

    expect((await putBytes(owner, url)).status).toBe(status);
  });

  test.each([`../${PHOTO_FILE_NAME}`, `${PHOTO_FILE_NAME}.html`, 'photo.jpg'])(
    'is not issued for fileName %s',
    async (fileName) => {
      const { owner, story } = await createStoryFixture();

      expect((await owner.post(`/stories/${story.id}/upload-urls`, { fileNames: [fileName] })).status).toBe(400);
    },
  );
});
