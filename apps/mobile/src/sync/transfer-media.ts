import { getMediaFormat, listMediaFileNames } from '@social-story/core/story/media-files.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { chunk, difference, intersection, sumBy } from 'es-toolkit';
import { hasErrorCode } from '../api/api-error.ts';
import { fetchMediaUrls, type StoryFiles, type TransferDirection } from '../api/media.ts';
import type { Manifest } from '../api/sync.ts';
import { TransferError } from '../platform/file-system.ts';
import type { SyncRun } from './sync-run.ts';

const PARALLEL_TRANSFER_COUNT = 4;
const TRANSFER_TIMEOUT_MS = 10 * 60_000;
/** The file is too large, is over the owner's quota, or is not in the format of its extension. */
const REJECTED_UPLOAD_STATUSES = [413, 415];

interface FileTransfer {
  storyId: string;
  fileName: string;
  url: string;
  signal: AbortSignal;
}

async function uploadFile(run: SyncRun, { storyId, fileName, url, signal }: FileTransfer): Promise<void> {
  const { contentType } = getMediaFormat(fileName);
  const path = run.stores.media.getPath(storyId, fileName);
  try {
    await run.dependencies.services.fileSystem.upload(path, url, { contentType, signal });
  } catch (error) {
    if (!(error instanceof TransferError && REJECTED_UPLOAD_STATUSES.includes(error.status))) {
      throw error;
    }
    // The document is still pushed. The manifest then lists the file as missing, so it is tried again later.
    run.rejectStory(storyId, 'media_rejected');
  }
}

async function downloadFile(run: SyncRun, { storyId, fileName, url, signal }: FileTransfer): Promise<void> {
  const { media, stories } = run.stores;
  await media.downloadFile(storyId, fileName, url, signal);
  // The story was removed during the download, and nothing collects a directory that has no record.
  if (!stories.findRecordIncludingHidden(storyId)) {
    await media.removeStoryFiles(storyId);
  }
}

async function transferBatch(run: SyncRun, direction: TransferDirection, batch: StoryFiles): Promise<void> {
  const files = await fetchMediaUrls(run.api, direction, batch, run.signal).catch((error: unknown) => {
    // The account has lost access. The push result or the manifest says how.
    if (hasErrorCode(error, 'not_found', 'forbidden')) {
      return [];
    }
    throw error;
  });
  run.signal.throwIfAborted();
  const transferFile = direction === 'upload' ? uploadFile : downloadFile;
  const signal = AbortSignal.any([run.signal, AbortSignal.timeout(TRANSFER_TIMEOUT_MS)]);
  const { apiUrl } = run.dependencies.services;
  // allSettled, so that no transfer outlives its run.
  const results = await Promise.allSettled(
    files.map(({ fileName, url }) =>
      transferFile(run, { storyId: batch.storyId, fileName, url: apiUrl + url, signal }),
    ),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

/** `shouldPause` is checked after each batch. */
async function transferFiles(
  run: SyncRun,
  direction: TransferDirection,
  stories: StoryFiles[],
  shouldPause?: () => boolean,
): Promise<void> {
  const totalCount = sumBy(stories, ({ fileNames }) => fileNames.length);
  const batches = stories.flatMap(({ storyId, fileNames }) =>
    chunk(fileNames, PARALLEL_TRANSFER_COUNT).map((batchFileNames) => ({ storyId, fileNames: batchFileNames })),
  );
  let completedCount = 0;
  try {
    for (const batch of batches) {
      run.status.setMediaProgress({ direction, completedCount, totalCount });
      if (run.findRecord(batch.storyId)) {
        await run.isolateFailure(batch.storyId, () => transferBatch(run, direction, batch));
      }
      completedCount += batch.fileNames.length;
      if (shouldPause?.()) {
        return;
      }
    }
  } finally {
    run.status.setMediaProgress(null);
  }
}

/** Uploads those of the files that the device has. */
export async function uploadFiles(run: SyncRun, stories: StoryFiles[]): Promise<void> {
  const uploads: StoryFiles[] = [];
  for (const { storyId, fileNames } of stories.filter((story) => story.fileNames.length > 0)) {
    uploads.push({ storyId, fileNames: intersection(fileNames, await run.stores.media.listFileNames(storyId)) });
  }
  await transferFiles(run, 'upload', uploads);
}

/** Uploads the files that the server has lost or has rejected earlier. */
export async function uploadMissingFiles(run: SyncRun, manifest: Manifest): Promise<void> {
  const stories = run
    .listSyncedRecords()
    .filter(({ local, sync }) => sync.role !== 'viewer' && run.findRejectionReason(local.id) === undefined)
    .map(({ local }) => ({ storyId: local.id, fileNames: manifest.entries.get(local.id)?.missingFileNames ?? [] }));
  await uploadFiles(run, stories);
}

interface DownloadOptions {
  /** The documents whose files are all on the device, so that a run with no change lists no directory. */
  completeStories: WeakSet<Story>;
  shouldPause: () => boolean;
}

export async function downloadMissingFiles(
  run: SyncRun,
  manifest: Manifest,
  { completeStories, shouldPause }: DownloadOptions,
): Promise<void> {
  const downloads: StoryFiles[] = [];
  // A document that is on the device gets its files even if it no longer syncs.
  for (const { local } of run.stores.stories.listLinkedRecords(run.accountId)) {
    const entry = manifest.entries.get(local.id);
    if (entry?.state !== 'active' || completeStories.has(local)) {
      continue;
    }
    const absentFileNames = difference(listMediaFileNames(local), await run.stores.media.listFileNames(local.id));
    if (absentFileNames.length === 0) {
      completeStories.add(local);
    }
    downloads.push({ storyId: local.id, fileNames: difference(absentFileNames, entry.missingFileNames) });
  }
  await transferFiles(run, 'download', downloads, shouldPause);
}
