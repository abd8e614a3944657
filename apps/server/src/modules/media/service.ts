import type { Readable } from 'node:stream';
import { API_LIMITS } from '@social-story/core/api/limits.ts';
import type { MediaUrl } from '@social-story/core/api/media.ts';
import { getMediaFormat } from '@social-story/core/story/media-files.ts';
import type { AppContext } from '../../context.ts';
import { runTransaction, type Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { signUrl, verifySignedUrl, type SignedQuery } from '../../security/signed-url.ts';
import { lockAccount } from '../accounts/queries.ts';
import { ALL_ROLES, requireRole } from '../stories/access.ts';
import { findStoryAccess } from '../stories/queries.ts';
import { getMediaKey } from './media-keys.ts';
import type { StagedFile } from './media-storage.ts';
import {
  deleteMediaRow,
  insertMediaRow,
  listRecordedFileNames,
  sumMediaBytes,
  type MediaFileId,
  type StoryMediaId,
} from './queries.ts';
import { validateUpload } from './validate-upload.ts';

interface SignedMediaRequest {
  storyId: string;
  fileName: string;
  query: SignedQuery;
}

interface FileState {
  fileName: string;
  isRecorded: boolean;
  isInStorage: boolean;
}

function getMediaPath(storyId: string, fileName: string): string {
  return `/stories/${storyId}/media/${fileName}`;
}

/** Returns the id of the account that stores the media. A new story's media is uploaded before the story is pushed. */
async function requireUploadAccess(db: Database, accountId: string, storyId: string): Promise<string> {
  const access = await findStoryAccess(db, accountId, storyId);
  const isNewStory = access.ownerId === null && access.membership === null;
  return isNewStory ? accountId : requireRole(access, ['owner', 'editor']);
}

async function requireDownloadAccess(db: Database, accountId: string, storyId: string): Promise<string> {
  return requireRole(await findStoryAccess(db, accountId, storyId), ALL_ROLES);
}

/**
 * After a restore, the database and the storage can disagree. Deleting the row of a lost file makes the manifest
 * list it as missing, so that a device that has it uploads it again.
 */
async function reconcileFiles(
  { db, mediaStorage }: AppContext,
  story: StoryMediaId,
  fileNames: string[],
): Promise<FileState[]> {
  const recordedFileNames = new Set(await listRecordedFileNames(db, story));
  const states: FileState[] = [];
  for (const fileName of new Set(fileNames)) {
    const isRecorded = recordedFileNames.has(fileName);
    const isInStorage = (await mediaStorage.findByteCount(getMediaKey({ ...story, fileName }))) !== null;
    if (isRecorded && !isInStorage) {
      await deleteMediaRow(db, { ...story, fileName });
    }
    states.push({ fileName, isRecorded, isInStorage });
  }
  return states;
}

export async function createUploadUrls(
  context: AppContext,
  accountId: string,
  storyId: string,
  fileNames: string[],
): Promise<MediaUrl[]> {
  const ownerId = await requireUploadAccess(context.db, accountId, storyId);
  const states = await reconcileFiles(context, { ownerId, storyId }, fileNames);
  return states
    .filter(({ isRecorded, isInStorage }) => !isRecorded || !isInStorage)
    .map(({ fileName }) => ({ fileName, url: signUrl(context, 'PUT', getMediaPath(storyId, fileName), accountId) }));
}

export async function createDownloadUrls(
  context: AppContext,
  accountId: string,
  storyId: string,
  fileNames: string[],
): Promise<MediaUrl[]> {
  const ownerId = await requireDownloadAccess(context.db, accountId, storyId);
  const states = await reconcileFiles(context, { ownerId, storyId }, fileNames);
  return states
    .filter(({ isInStorage }) => isInStorage)
    .map(({ fileName }) => ({ fileName, url: signUrl(context, 'GET', getMediaPath(storyId, fileName), accountId) }));
}

function commitUpload(
  context: AppContext,
  accountId: string,
  file: MediaFileId,
  stagedFile: StagedFile,
): Promise<void> {
  return runTransaction(context.pool, async (transaction) => {
    // Access may have ended during the upload. Under the owner's lock, it cannot end before the commit.
    const owner = await lockAccount(transaction, file.ownerId);
    if (owner?.id !== (await requireUploadAccess(transaction, accountId, file.storyId))) {
      throw new ApiError('not_found', 'story not found');
    }
    const key = getMediaKey(file);
    await insertMediaRow(transaction, file, (await context.mediaStorage.findByteCount(key)) ?? stagedFile.byteCount);
    if ((await sumMediaBytes(transaction, file.ownerId)) > API_LIMITS.mediaBytesPerAccount) {
      throw new ApiError(
        'media_quota_exceeded',
        `the owner's media is limited to ${API_LIMITS.mediaBytesPerAccount} bytes`,
      );
    }
    await stagedFile.commit(key);
  });
}

export async function storeUpload(
  context: AppContext,
  { storyId, fileName, query }: SignedMediaRequest,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  const accountId = verifySignedUrl(context, 'PUT', getMediaPath(storyId, fileName), query);
  const ownerId = await requireUploadAccess(context.db, accountId, storyId);
  const stagedFile = await context.mediaStorage.stageFile(validateUpload(chunks, getMediaFormat(fileName)));
  try {
    await commitUpload(context, accountId, { ownerId, storyId, fileName }, stagedFile);
  } finally {
    await stagedFile.discard();
  }
}

export async function openDownload(
  context: AppContext,
  { storyId, fileName, query }: SignedMediaRequest,
): Promise<{ content: Readable; byteCount: number }> {
  const accountId = verifySignedUrl(context, 'GET', getMediaPath(storyId, fileName), query);
  const ownerId = await requireDownloadAccess(context.db, accountId, storyId);
  const key = getMediaKey({ ownerId, storyId, fileName });
  const byteCount = await context.mediaStorage.findByteCount(key);
  if (byteCount === null) {
    throw new ApiError('not_found', `fileName ${fileName} not found`);
  }
  return { content: context.mediaStorage.readFile(key), byteCount };
}
