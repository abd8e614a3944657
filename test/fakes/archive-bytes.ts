import { openArchive, type Archive } from '@social-story/core/export/archive/open-archive.ts';
import { writeStoryFile } from '@social-story/core/export/archive/write-archive.ts';
import { listMediaFileNames } from '@social-story/core/story/media-files.ts';
import type { MediaStory } from './create-media-story.ts';

export async function writeStoryFileBytes({ story, media }: MediaStory, createdAt = new Date()): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await writeStoryFile(story, {
    createdAt,
    readMedia: async (_storyId, fileName) => media.get(fileName) ?? null,
    writeChunk: async (chunk) => void chunks.push(chunk),
  });
  return new Uint8Array(Buffer.concat(chunks));
}

export function openArchiveBytes(bytes: Uint8Array): Promise<Archive> {
  return openArchive({ size: bytes.length, readRange: async (offset, length) => bytes.slice(offset, offset + length) });
}

/** The story of a story file, with those of its media files that can be read. */
export async function readStoryFileBytes(bytes: Uint8Array): Promise<MediaStory> {
  const archive = await openArchiveBytes(bytes);
  if (archive.kind !== 'story') {
    throw new Error(`archive.kind is ${archive.kind}, expected story`);
  }
  const media = new Map<string, Uint8Array>();
  for (const fileName of listMediaFileNames(archive.story)) {
    const content = await archive.readMedia(fileName);
    if (content) {
      media.set(fileName, content);
    }
  }
  return { story: archive.story, media };
}
