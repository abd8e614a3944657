import { listMediaFileNames } from '../../story/media-files.ts';
import { storySchema, type Story } from '../../story/story-schema.ts';
import { ArchiveError, hasArchiveErrorCode } from '../archive-error.ts';
import type { ByteSource } from '../zip/byte-source.ts';
import { listZipEntries } from '../zip/list-zip-entries.ts';
import { ArchiveEntries } from './archive-entries.ts';
import {
  HISTORY_ENTRY_NAME,
  historySchema,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_ARCHIVED_PAGE_COUNT,
  MEDIA_DIRECTORY,
  STORY_ENTRY_NAME,
  type StoryHistory,
} from './archive-format.ts';

export interface ArchivedStory {
  story: Story;
  /** Resolves to null if the file is absent or corrupt. */
  readMedia: (fileName: string) => Promise<Uint8Array | null>;
}

export interface StoryFile extends ArchivedStory {
  kind: 'story';
}

export interface BackupStory extends ArchivedStory {
  /** Null if the entry is absent or corrupt. */
  history: StoryHistory | null;
}

export interface Backup {
  kind: 'backup';
  createdAt: string | null;
  stories: BackupStory[];
  /** The readings and reminders of the bundled starter stories. Null if the entry is absent or corrupt. */
  starterHistory: StoryHistory | null;
  corruptStoryCount: number;
}

export type Archive = StoryFile | Backup;

/** Damage to one entry must not cost the user all the others. */
function ignoreCorruption(error: unknown): null {
  if (hasArchiveErrorCode(error, 'corrupt', 'invalid_encoding', 'invalid_json', 'invalid_field')) {
    return null;
  }
  throw error;
}

async function openStory(entries: ArchiveEntries, directory: string): Promise<ArchivedStory> {
  const story = await entries.readJson(directory + STORY_ENTRY_NAME, storySchema);
  if (!story) {
    throw new ArchiveError('no_story');
  }
  if (story.pages.length > MAX_ARCHIVED_PAGE_COUNT) {
    throw new ArchiveError('story_too_large', story.title);
  }
  const mediaDirectory = directory + MEDIA_DIRECTORY;
  for (const fileName of listMediaFileNames(story)) {
    entries.assertReadable(mediaDirectory + fileName);
  }
  return { story, readMedia: (fileName) => entries.readBytes(mediaDirectory + fileName).catch(ignoreCorruption) };
}

function readHistory(entries: ArchiveEntries, directory: string): Promise<StoryHistory | null> {
  return entries.readJson(directory + HISTORY_ENTRY_NAME, historySchema).catch(ignoreCorruption);
}

async function openBackup(entries: ArchiveEntries, rootDirectory: string, storyDirectories: string[]): Promise<Backup> {
  const manifest = await entries.readJson(rootDirectory + MANIFEST_ENTRY_NAME, manifestSchema).catch(ignoreCorruption);
  const stories: BackupStory[] = [];
  for (const directory of storyDirectories) {
    const archivedStory = await openStory(entries, directory).catch(ignoreCorruption);
    if (archivedStory) {
      stories.push({ ...archivedStory, history: await readHistory(entries, directory) });
    }
  }
  if (stories.length === 0) {
    throw new ArchiveError(storyDirectories.length === 0 ? 'no_story' : 'corrupt');
  }
  const corruptStoryCount = storyDirectories.length - stories.length;
  const starterHistory = await readHistory(entries, rootDirectory);
  return { kind: 'backup', createdAt: manifest?.createdAt ?? null, stories, starterHistory, corruptStoryCount };
}

/**
 * Recognizes a story file or a backup by its content, and validates everything but the bytes of its media.
 * @throws ArchiveError
 */
export async function openArchive(source: ByteSource): Promise<Archive> {
  const entries = new ArchiveEntries(source, await listZipEntries(source));
  const storyDirectories = entries.listDirectoriesWith(STORY_ENTRY_NAME);
  const [manifestDirectory] = entries.listDirectoriesWith(MANIFEST_ENTRY_NAME);
  if (manifestDirectory !== undefined || storyDirectories.length > 1) {
    return openBackup(entries, manifestDirectory ?? '', storyDirectories);
  }
  return { kind: 'story', ...(await openStory(entries, storyDirectories[0] ?? '')) };
}
