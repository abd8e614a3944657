import { readStoryFileBytes, writeStoryFileBytes } from '@social-story/test/fakes/archive-bytes.ts';
import { createMediaStory } from '@social-story/test/fakes/create-media-story.ts';
import { createTestPage } from '@social-story/test/fakes/create-test-story.ts';
import { range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

test('a story file is a zip of story.json and media/', async () => {
  const mediaStory = createMediaStory();

  const entries = unzipSync(await writeStoryFileBytes(mediaStory));

  const mediaPaths = [...mediaStory.media.keys()].map((fileName) => `media/${fileName}`);
  expect(Object.keys(entries)).toEqual(['story.json', ...mediaPaths]);
});

test('a story file has no account id', async () => {
  const ownerId = crypto.randomUUID();

  const entries = unzipSync(await writeStoryFileBytes(createMediaStory({ ownerId })));

  expect(
    Object.values(entries)
      .map((content) => strFromU8(content))
      .join(),
  ).not.toContain(ownerId);
});

test('a story file has no private answer', async () => {
  const { story } = await readStoryFileBytes(await writeStoryFileBytes(createMediaStory()));

  expect(story.answers).toEqual({
    place: '',
    people: [],
    steps: [],
    hard: '',
    helps: '',
    readerName: 'Zoë',
    ageBand: '3-5',
  });
});

test('a story file has neither a conflict copy nor its media', async () => {
  const page = createTestPage(['Newer.']);
  const narration = { id: crypto.randomUUID(), durationMs: 1000 };
  const conflictCopy = createTestPage(['Older.'], { conflictOfPageId: page.id, narration });

  const bytes = await writeStoryFileBytes(createMediaStory({ pages: [page, conflictCopy] }));

  expect((await readStoryFileBytes(bytes)).story.pages).toEqual([page]);
  expect(Object.keys(unzipSync(bytes))).toEqual(['story.json']);
});

test('a story that could not be imported again is refused', async () => {
  const mediaStory = createMediaStory({ pages: range(241).map(() => createTestPage(['One.'])) });

  await expect(writeStoryFileBytes(mediaStory)).rejects.toMatchObject({ code: 'story_too_large' });
});

test('a device clock in 1970 does not prevent an export', async () => {
  const bytes = await writeStoryFileBytes(createMediaStory(), new Date(0));

  expect((await readStoryFileBytes(bytes)).story.title).toBe('Going to the dentist');
});

test('a media file past its limit is left out, so that the rest can be imported', async () => {
  const mediaStory = createMediaStory();
  const [photoName = '', ...otherNames] = mediaStory.media.keys();
  mediaStory.media.set(photoName, new Uint8Array(1_500_001));

  const { media } = await readStoryFileBytes(await writeStoryFileBytes(mediaStory));

  expect([...media.keys()]).toEqual(otherNames);
});
