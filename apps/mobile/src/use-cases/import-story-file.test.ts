import { listMediaFileNames } from '@social-story/core/story/media-files.ts';
import { sentenceTypeSchema, type Page } from '@social-story/core/story/page-schema.ts';
import { removeUnstorableCharacters } from '@social-story/core/story/text-schema.ts';
import { importStoryFileBytes, listMediaStories, loadArchiveDevice } from '@social-story/test/app/archive-device.ts';
import { writeStoryFileBytes } from '@social-story/test/fakes/archive-bytes.ts';
import { createMediaStory, omitMedia, type MediaStory } from '@social-story/test/fakes/create-media-story.ts';
import { createTestStory, listPageTexts } from '@social-story/test/fakes/create-test-story.ts';
import { zip } from 'es-toolkit';
import * as fc from 'fast-check';
import { loadStores } from '../storage/load-stores.ts';
import { exportStoryFile } from './export-archive.ts';

const idArbitrary = fc.uuid({ version: 4 });
const textArbitrary = fc.string({ unit: 'binary', maxLength: 70 }).map(removeUnstorableCharacters);
const imageFileModel = { id: idArbitrary, width: fc.integer({ min: 1 }), height: fc.integer({ min: 1 }) };
const pageArbitrary: fc.Arbitrary<Page> = fc.record({
  id: idArbitrary,
  sentences: fc.array(
    fc.record({
      id: idArbitrary,
      text: textArbitrary,
      type: fc.constantFrom(...sentenceTypeSchema.options),
      typeSource: fc.constantFrom('auto', 'user'),
    }),
    { maxLength: 10 },
  ),
  image: fc.oneof(
    fc.constant(null),
    fc.record({
      source: fc.constant('symbol'),
      symbolIds: fc.subarray(['tooth', 'bus'], { minLength: 1 }),
      tint: fc.constant('sky'),
    }),
    fc.record({ source: fc.constant('photo'), ...imageFileModel }),
    fc.record({ source: fc.constant('generated'), prompt: textArbitrary, ...imageFileModel }),
    fc.record({ source: fc.constant('cutout'), cutout: fc.record(imageFileModel), ...imageFileModel }),
  ),
  narration: fc.option(fc.record({ id: idArbitrary, durationMs: fc.nat() })),
  activity: fc.option(fc.record({ type: fc.constantFrom('question', 'find'), prompt: textArbitrary })),
  updatedAt: fc.constant('2027-01-04T09:00:00.000Z'),
  conflictOfPageId: fc.constant(null),
});
/** A repeated pattern, at lengths on both sides of a chunk boundary. */
const contentArbitrary = fc
  .tuple(fc.oneof(fc.nat(300), fc.constantFrom(131_071, 131_072, 131_073)), fc.uint8Array({ minLength: 7 }))
  .map(([length, pattern]) => Buffer.alloc(length, pattern));
const mediaStoryArbitrary = fc.uniqueArray(pageArbitrary, { selector: ({ id }) => id, maxLength: 6 }).chain((pages) => {
  const fileNames = listMediaFileNames({ pages });
  return fc
    .tuple(...fileNames.map(() => contentArbitrary))
    .map((contents) => ({ story: createTestStory({ pages }), media: new Map(zip(fileNames, contents)) }));
});

/** jest compares long strings much faster than long arrays. */
function getComparableContent({ story, media }: MediaStory): unknown {
  return {
    pages: story.pages,
    files: [...media].map(([name, content]) => [name, Buffer.from(content).toString('hex')]),
  };
}

test('export then import preserves every page and media byte', async () => {
  const property = fc.asyncProperty(mediaStoryArbitrary, async (mediaStory) => {
    const sender = await loadArchiveDevice(mediaStory);
    const receiver = await loadArchiveDevice();

    const { path } = await exportStoryFile(sender, mediaStory.story, new AbortController().signal);
    await importStoryFileBytes(receiver, await sender.services.fileSystem.readBytes(path));

    expect((await listMediaStories(receiver)).map(getComparableContent)).toEqual([getComparableContent(mediaStory)]);
  });

  await fc.assert(property, { seed: 6, numRuns: 50 });
});

test('an import of a story that the device has creates a second story', async () => {
  const original = createMediaStory();
  const device = await loadArchiveDevice(original);

  await importStoryFileBytes(
    device,
    await writeStoryFileBytes({ ...original, story: { ...original.story, title: 'Sent' } }),
  );

  expect(await listMediaStories(device)).toMatchObject([original, { story: { title: 'Sent', ownerId: null } }]);
});

test('an imported story is on disk when the import resolves', async () => {
  const device = await loadArchiveDevice();

  const { story } = await importStoryFileBytes(device, await writeStoryFileBytes(createMediaStory()));

  expect((await loadStores(device.services)).stories.findStory(story.id)).toEqual(story);
});

test('a file without media imports the text and lists what is missing', async () => {
  const { story } = createMediaStory();

  const result = await importStoryFileBytes(
    await loadArchiveDevice(),
    await writeStoryFileBytes({ story, media: new Map() }),
  );

  expect(listPageTexts(result.story)).toEqual(listPageTexts(story));
  expect(listMediaFileNames(result.story)).toEqual([]);
  expect(result.missingMedia).toMatchObject([
    { kind: 'picture', pageNumbers: [1, 2, 3] },
    { kind: 'narration', pageNumbers: [1] },
  ]);
});

test('a cutout that lacks only its traced object becomes a photo', async () => {
  const bytes = await writeStoryFileBytes(omitMedia(createMediaStory(), '.png'));

  const { story } = await importStoryFileBytes(await loadArchiveDevice(), bytes);

  expect(story.pages[2]?.image?.source).toBe('photo');
});

test('a cancelled import leaves nothing behind', async () => {
  const device = await loadArchiveDevice();

  const result = importStoryFileBytes(device, await writeStoryFileBytes(createMediaStory()), AbortSignal.abort());

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect([device.stores.stories.listRecords().length, device.services.fileSystem.files.size]).toEqual([0, 0]);
});

test('an import whose record cannot be saved leaves nothing behind', async () => {
  const device = await loadArchiveDevice();
  device.services.keyValueStorage.isFailingWrites = true;

  const result = importStoryFileBytes(device, await writeStoryFileBytes(createMediaStory()));

  await expect(result).rejects.toMatchObject({ name: 'StorageWriteError' });
  expect([device.stores.stories.listRecords().length, device.services.fileSystem.files.size]).toEqual([0, 0]);
  await device.stores.storage.close();
});
