import { strToU8 } from 'fflate';
import { listMediaFileNames } from '../../story/media-files.ts';
import { redactAnswers } from '../../story/redact-answers.ts';
import { listOrdinaryPages } from '../../story/story-content.ts';
import { STORY_SCHEMA_VERSION, type Story } from '../../story/story-schema.ts';
import { ArchiveError } from '../archive-error.ts';
import { ZipWriter } from '../zip/zip-writer.ts';
import {
  getMaxEntryBytes,
  HISTORY_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  MAX_ARCHIVED_PAGE_COUNT,
  MEDIA_DIRECTORY,
  STORY_ENTRY_NAME,
  type Manifest,
  type StoryHistory,
  type StoryWithHistory,
} from './archive-format.ts';
import { describeMissingMedia, type MissingMedia } from './missing-media.ts';

export interface ArchiveWriteOptions {
  createdAt: Date;
  /** Resolves to null if the device lacks the file. */
  readMedia: (storyId: string, fileName: string) => Promise<Uint8Array | null>;
  writeChunk: (chunk: Uint8Array) => Promise<void>;
}

/** Refuses a story that could not be imported again. */
function encodeStory(story: Story): Uint8Array {
  const content = strToU8(JSON.stringify({ ...story, ownerId: null }));
  if (content.length > getMaxEntryBytes(STORY_ENTRY_NAME) || story.pages.length > MAX_ARCHIVED_PAGE_COUNT) {
    throw new ArchiveError('story_too_large', story.title);
  }
  return content;
}

async function addStoryDirectory(
  zip: ZipWriter,
  directory: string,
  story: Story,
  { readMedia }: ArchiveWriteOptions,
): Promise<MissingMedia[]> {
  await zip.addFile(directory + STORY_ENTRY_NAME, encodeStory(story));
  const missingFileNames: string[] = [];
  for (const fileName of listMediaFileNames(story)) {
    const content = await readMedia(story.id, fileName);
    // An entry past its limit would make the whole archive unreadable.
    if (content && content.length <= getMaxEntryBytes(fileName)) {
      await zip.addFile(directory + MEDIA_DIRECTORY + fileName, content);
    } else {
      missingFileNames.push(fileName);
    }
  }
  return describeMissingMedia(story, missingFileNames);
}

/** Writes `story` for another person: without its owner, private answers and conflict copies. */
export async function writeStoryFile(story: Story, options: ArchiveWriteOptions): Promise<MissingMedia[]> {
  const pages = listOrdinaryPages(story).map((page) => ({ ...page, conflictOfPageId: null }));
  const zip = new ZipWriter(options.writeChunk, options.createdAt);
  const missingMedia = await addStoryDirectory(zip, '', { ...redactAnswers(story), pages }, options);
  await zip.finish();
  return missingMedia;
}

export async function writeBackup(
  { stories, starterHistory }: { stories: StoryWithHistory[]; starterHistory: StoryHistory },
  options: ArchiveWriteOptions,
  onProgress: (completedCount: number) => void,
): Promise<MissingMedia[]> {
  const zip = new ZipWriter(options.writeChunk, options.createdAt);
  const manifest: Manifest = { schemaVersion: STORY_SCHEMA_VERSION, createdAt: options.createdAt.toISOString() };
  await zip.addFile(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest)));
  await zip.addFile(HISTORY_ENTRY_NAME, strToU8(JSON.stringify(starterHistory)));
  const missingMedia: MissingMedia[] = [];
  for (const [storyIndex, { story, readings, reminders }] of stories.entries()) {
    const directory = `${story.id}/`;
    await zip.addFile(directory + HISTORY_ENTRY_NAME, strToU8(JSON.stringify({ readings, reminders })));
    missingMedia.push(...(await addStoryDirectory(zip, directory, story, options)));
    onProgress(storyIndex + 1);
  }
  await zip.finish();
  return missingMedia;
}
