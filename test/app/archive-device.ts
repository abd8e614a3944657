import { TEMPORARY_DIRECTORY } from '@social-story/mobile/platform/file-system.ts';
import { loadDependencies, type Dependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import { exportBackup, type ProgressOptions } from '@social-story/mobile/use-cases/export-archive.ts';
import { importStoryFile, type ImportResult } from '@social-story/mobile/use-cases/import-story-file.ts';
import { restoreBackup, type RestoreResult } from '@social-story/mobile/use-cases/restore-backup.ts';
import { openArchiveBytes } from '../fakes/archive-bytes.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import type { MediaStory } from '../fakes/create-media-story.ts';
import { createTestDevice } from './create-test-device.ts';

export interface ArchiveDevice extends Dependencies {
  services: FakeServices;
}

/** A device that holds `mediaStories` and their files. */
export async function loadArchiveDevice(...mediaStories: MediaStory[]): Promise<ArchiveDevice> {
  const services = await createTestDevice({ stories: mediaStories.map(({ story }) => story) });
  const dependencies = await loadDependencies(services);
  for (const { story, media } of mediaStories) {
    for (const [fileName, content] of media) {
      await services.fileSystem.writeBytes(dependencies.stores.media.getPath(story.id, fileName), content);
    }
  }
  return { ...dependencies, services };
}

/** Every story on the device, with the files in its directory. */
export async function listMediaStories({ services, stores }: Dependencies): Promise<MediaStory[]> {
  const mediaStories: MediaStory[] = [];
  for (const { local: story } of stores.stories.listRecords()) {
    const media = new Map<string, Uint8Array>();
    for (const fileName of await stores.media.listFileNames(story.id)) {
      media.set(fileName, await services.fileSystem.readBytes(stores.media.getPath(story.id, fileName)));
    }
    mediaStories.push({ story, media });
  }
  return mediaStories;
}

export function listTemporaryPaths({ fileSystem }: FakeServices): string[] {
  return [...fileSystem.files.keys()].filter((path) => path.startsWith(TEMPORARY_DIRECTORY));
}

/** Holds every `readBytes` and `readRange` of the device until the returned function is called. */
export function pauseFileReads({ fileSystem }: FakeServices): () => void {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  const readBytes = fileSystem.readBytes.bind(fileSystem);
  const readRange = fileSystem.readRange.bind(fileSystem);
  fileSystem.readBytes = (path) => promise.then(() => readBytes(path));
  fileSystem.readRange = (path, offset, length) => promise.then(() => readRange(path, offset, length));
  return () => resolve(undefined);
}

export async function exportBackupBytes(
  device: Dependencies,
  options: Partial<ProgressOptions> = {},
): Promise<Uint8Array> {
  const { path } = await exportBackup(device, { signal: new AbortController().signal, ...options });
  return device.services.fileSystem.readBytes(path);
}

export async function restoreBackupBytes(
  device: Dependencies,
  bytes: Uint8Array,
  options: Partial<ProgressOptions> = {},
): Promise<RestoreResult> {
  const archive = await openArchiveBytes(bytes);
  if (archive.kind !== 'backup') {
    throw new Error(`archive.kind is ${archive.kind}, expected backup`);
  }
  return restoreBackup(device, archive, { signal: new AbortController().signal, ...options });
}

export async function importStoryFileBytes(
  device: Dependencies,
  bytes: Uint8Array,
  signal = new AbortController().signal,
): Promise<ImportResult> {
  const archive = await openArchiveBytes(bytes);
  if (archive.kind !== 'story') {
    throw new Error(`archive.kind is ${archive.kind}, expected story`);
  }
  return importStoryFile(device, archive, signal);
}
