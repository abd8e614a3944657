import { openArchiveBytes, readStoryFileBytes, writeStoryFileBytes } from '@social-story/test/fakes/archive-bytes.ts';
import { createMediaStory, omitMedia } from '@social-story/test/fakes/create-media-story.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { readFixture } from '@social-story/test/fixtures/read-fixture.ts';
import { mapKeys, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { ArchiveError } from '../archive-error.ts';

const mediaStory = createMediaStory();
const { story, media } = mediaStory;
const [photoName = '', narrationName = ''] = media.keys();
const ENTRIES: Record<string, Uint8Array> = {
  'story.json': encodeJson(story),
  ...Object.fromEntries([...media].map(([fileName, content]) => [`media/${fileName}`, content])),
};
const MANIFEST = encodeJson({ schemaVersion: 1, createdAt: '2027-01-04T09:00:00.000Z' });
/** Offsets in a central directory header. */
const FIELD_OFFSETS = { flags: 8, compressionMethod: 10, crc32: 16, sizeHighBytes: 26 };

function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

function zipWith(changedEntries: Record<string, Uint8Array>): Uint8Array {
  return zipSync({ ...ENTRIES, ...changedEntries });
}

function zipRenamed(renamePath: (path: string) => string): Uint8Array {
  return zipSync(mapKeys(ENTRIES, (_content, path) => renamePath(path)));
}

/** Overwrites two bytes of the central directory header of `path`. */
function patchHeader(zip: Uint8Array, path: string, field: keyof typeof FIELD_OFFSETS, value: number): Uint8Array {
  const bytes = Buffer.from(zip);
  bytes.writeUInt16LE(value, bytes.lastIndexOf(path) - 46 + FIELD_OFFSETS[field]);
  return new Uint8Array(bytes);
}

test.each([
  ['deflated entries', zipWith({})],
  ['stored entries', zipSync(ENTRIES, { level: 0 })],
  ['entries in reverse order', zipSync(Object.fromEntries(Object.entries(ENTRIES).reverse()))],
  ['a top directory with its own entry', zipSync({ 'Zoë at the dentist (2)': ENTRIES })],
  ['two top directories', zipSync({ Downloads: { Dentist: ENTRIES } })],
  [
    'macOS metadata',
    zipSync({
      __MACOSX: { Dentist: { '._story.json': strToU8('attributes') } },
      Dentist: { '.DS_Store': strToU8('view'), '._story.json': strToU8('attributes'), ...ENTRIES },
    }),
  ],
  ['backslashes in paths', zipRenamed((path) => `Dentist\\${path.replace('/', '\\')}`)],
  ['paths that start with ./', zipRenamed((path) => `./${path}`)],
  ['paths in upper case', zipRenamed((path) => path.toUpperCase())],
  ['a large unrelated file', zipWith({ 'notes.pdf': new Uint8Array(6_000_000) })],
  [
    'a reformatted story.json',
    zipWith({ 'story.json': strToU8(JSON.stringify(story, null, '\t').replaceAll('\n', '\r\n')) }),
  ],
  ['a BOM in story.json', zipWith({ 'story.json': strToU8(`\ufeff${JSON.stringify(story)}`) })],
  ['padding after the archive', Buffer.concat([zipWith({}), new Uint8Array(512)])],
])('opens a story file with %s', async (_name, bytes) => {
  expect(await readStoryFileBytes(bytes)).toEqual(mediaStory);
});

test.each(['zip64.zip', 'deflated-data-descriptors.zip', 'stored-data-descriptors.zip'])(
  "opens Info-ZIP's %s",
  async (fileName) => {
    const expected = await readStoryFileBytes(readFixture('v1/story.zip'));

    expect(await readStoryFileBytes(readFixture(`rezipped/${fileName}`))).toEqual(expected);
  },
);

test('keeps media whose bytes are themselves a zip', async () => {
  const innerZip = await writeStoryFileBytes(mediaStory);

  const opened = await readStoryFileBytes(
    await writeStoryFileBytes({ story, media: new Map([[photoName, innerZip]]) }),
  );

  expect(opened.media.get(photoName)).toEqual(innerZip);
});

test('inflates a picture of exactly the size limit', async () => {
  const photo = new Uint8Array(1_500_000).map((_byte, index) => Math.floor(Math.abs(Math.sin(index)) * 1e6));

  const opened = await readStoryFileBytes(zipWith({ [`media/${photoName}`]: photo }));

  expect(Buffer.compare(opened.media.get(photoName) ?? new Uint8Array(), photo)).toBe(0);
});

test('treats media with a wrong checksum as missing', async () => {
  const bytes = Buffer.from(zipSync({ ...ENTRIES, [`media/${narrationName}`]: strToU8('original') }, { level: 0 }));
  bytes.write('modified', bytes.indexOf('original'));

  expect(await readStoryFileBytes(bytes)).toEqual(omitMedia(mediaStory, '.m4a'));
});

test.each([
  ['a truncated zip', 'truncated', zipWith({}).slice(0, -30)],
  ['an empty file', 'truncated', new Uint8Array()],
  ['a PDF', 'not_zip', strToU8('%PDF-1.7')],
  ['a bare story.json', 'not_zip', encodeJson(story)],
  ['a Word document', 'no_story', zipSync({ 'word/document.xml': strToU8('<w:document/>') })],
  ['an empty zip', 'no_story', zipSync({})],
  ['a newer schemaVersion', 'newer_version', zipWith({ 'story.json': encodeJson({ schemaVersion: 2 }) })],
  ['a newer backup', 'newer_version', zipWith({ 'backup.json': encodeJson({ schemaVersion: 2 }) })],
  ['a ../ path', 'unsafe_path', zipWith({ 'media/../../settings': strToU8('') })],
  ['a ..\\ path', 'unsafe_path', zipWith({ '..\\settings': strToU8('') })],
  ['a story.json over 1 MB', 'entry_too_large', zipWith({ 'story.json': new Uint8Array(1_000_001) })],
  ['a picture over 1.5 MB', 'entry_too_large', zipWith({ [`media/${photoName}`]: new Uint8Array(1_500_001) })],
  ['a narration over 5 MB', 'entry_too_large', zipWith({ [`media/${narrationName}`]: new Uint8Array(5_000_001) })],
  [
    'a story of 241 pages',
    'story_too_large',
    zipWith({ 'story.json': encodeJson({ ...story, pages: range(241).map(() => createTestPage([])) }) }),
  ],
  ['an encrypted entry', 'encrypted', patchHeader(zipWith({}), 'story.json', 'flags', 1)],
  ['an LZMA entry', 'unsupported_compression', patchHeader(zipWith({}), 'story.json', 'compressionMethod', 14)],
  [
    'a story.json with a wrong checksum',
    'corrupt',
    patchHeader(zipWith({ 'story.json': MANIFEST }), 'story.json', 'crc32', 0),
  ],
  ['a story.json in Latin-1', 'invalid_encoding', zipWith({ 'story.json': strToU8(JSON.stringify(story), true) })],
  ['a story.json with a syntax error', 'invalid_json', zipWith({ 'story.json': strToU8('{"title": ') })],
  ['a story.json with no title', 'invalid_field', zipWith({ 'story.json': encodeJson({ ...story, title: null }) })],
])('rejects %s with code %s', async (_name, code, bytes) => {
  await expect(openArchiveBytes(bytes)).rejects.toMatchObject({ code });
});

test('counts the limit while inflating an entry that understates its size', async () => {
  const path = `media/${photoName}`;
  const bytes = patchHeader(zipWith({ [path]: new Uint8Array(20_000_000) }), path, 'sizeHighBytes', 0);

  await expect(readStoryFileBytes(bytes)).rejects.toMatchObject({ code: 'entry_too_large', subject: path });
});

test('rejects more than 100,000 entries without reading them', async () => {
  const bytes = Buffer.from(readFixture('rezipped/zip64.zip'));
  const entryCountOffset = bytes.lastIndexOf('PK\x06\x06') + 32;
  bytes.writeUInt32LE(100_001, entryCountOffset);

  await expect(openArchiveBytes(bytes)).rejects.toMatchObject({ code: 'too_many_entries' });
});

test('any changed byte gives an ArchiveError or unchanged content', async () => {
  const zip = zipWith({});
  const property = fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (offset, byte) => {
    const outcome = await readStoryFileBytes(zip.with(offset, byte)).catch((error: Error) => error);

    if (outcome instanceof Error) {
      expect(outcome).toBeInstanceOf(ArchiveError);
    } else {
      expect({ story: outcome.story, media: new Map([...media, ...outcome.media]) }).toEqual(mediaStory);
    }
  });

  await fc.assert(property, { seed: 6, numRuns: 500 });
});

test.each([
  ['one story and backup.json', zipSync({ Backup: { 'backup.json': MANIFEST, first: ENTRIES } })],
  ['two stories and no backup.json', zipSync({ first: ENTRIES, 'second/story.json': encodeJson(createTestStory()) })],
])('recognizes a zip with %s as a backup', async (_name, bytes) => {
  expect(await openArchiveBytes(bytes)).toMatchObject({ kind: 'backup' });
});

test('opens the other stories of a backup that has a corrupt one', async () => {
  const bytes = zipSync({ 'backup.json': MANIFEST, 'first/story.json': strToU8('{'), second: ENTRIES });

  expect(await openArchiveBytes(bytes)).toMatchObject({ stories: [{ story }], corruptStoryCount: 1 });
});
