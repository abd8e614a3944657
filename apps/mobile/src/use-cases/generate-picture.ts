import { PICTURE_SIZE, pictureResponseSchema, type PictureRequest } from '@social-story/core/api/generation.ts';
import { addGeneratedImage, getImageFileId, type GeneratedImage } from '@social-story/core/pictures/story-pictures.ts';
import { STORY_LIMITS, StoryLimitError } from '@social-story/core/story/limits.ts';
import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import type { Page } from '@social-story/core/story/page-schema.ts';
import { runInAction } from 'mobx';
import { ApiError } from '../api/api-error.ts';
import { cancelGeneration, GENERATION_TIMEOUT_MS } from '../api/generations.ts';
import type { PageTarget, PendingPicture } from '../storage/pending-picture-store.ts';
import { completeGeneration } from './complete-generation.ts';
import type { Dependencies } from './dependencies.ts';
import { addStoryFile, findEditableStory } from './page-images.ts';

const DOWNLOAD_TIMEOUT_MS = 60_000;

function listPendingPictures({ stores }: Dependencies): PendingPicture[] {
  return stores.pendingPictures.listAccountGenerations(stores.session.account?.id);
}

export function findPendingPicture(dependencies: Dependencies, target: PageTarget): PendingPicture | undefined {
  return listPendingPictures(dependencies).find(
    ({ storyId, pageId }) => storyId === target.storyId && pageId === target.pageId,
  );
}

/** Null if the story can no longer be edited. */
async function savePicture(
  dependencies: Dependencies,
  { idempotencyKey: id, storyId, pageId, replacedImageId, request }: PendingPicture,
  imageUrl: string,
): Promise<GeneratedImage | null> {
  const { services, stores } = dependencies;
  await addStoryFile(dependencies, storyId, getMediaFileName('image', id), (path) =>
    services.fileSystem.download(services.apiUrl + imageUrl, path, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    }),
  );
  if (!findEditableStory(dependencies, storyId)) {
    return null;
  }
  const { prompt } = request;
  const image: GeneratedImage = { source: 'generated', id, width: PICTURE_SIZE, height: PICTURE_SIZE, prompt };
  stores.stories.editStory(storyId, (story) => addGeneratedImage(story, { pageId, replacedImageId, image }, services));
  return image;
}

/** Sends `pending` and saves its picture, or joins the request that is already doing so. Uses at most one credit. */
function completePendingPicture(dependencies: Dependencies, pending: PendingPicture): Promise<GeneratedImage | null> {
  const { pendingPictures } = dependencies.stores;
  const { idempotencyKey } = pending;
  const activeRequest = pendingPictures.activeRequests.get(idempotencyKey);
  if (activeRequest) {
    return activeRequest.result;
  }

  async function requestPicture(signal: AbortSignal): Promise<GeneratedImage | null> {
    try {
      return await completeGeneration(dependencies, {
        request: { path: '/picture', body: pending.request, idempotencyKey, signal },
        resultSchema: pictureResponseSchema,
        // Read again: the story may have a new id by now.
        saveResult: ({ imageUrl }) =>
          savePicture(dependencies, pendingPictures.generations.get(idempotencyKey) ?? pending, imageUrl),
        removePendingRecord: () => pendingPictures.generations.delete(idempotencyKey),
      });
    } finally {
      runInAction(() => pendingPictures.activeRequests.delete(idempotencyKey));
    }
  }

  const controller = new AbortController();
  const result = requestPicture(controller.signal);
  runInAction(() => pendingPictures.activeRequests.set(idempotencyKey, { result, controller }));
  return result;
}

/** Generates the picture of `page`. If one is already pending for the page, that request is repeated instead. */
export async function generatePicture(
  dependencies: Dependencies,
  { storyId, page, request }: { storyId: string; page: Page; request: PictureRequest },
): Promise<GeneratedImage | null> {
  const { services, stores } = dependencies;
  const { account } = stores.session;
  if (!account) {
    throw new ApiError('unauthorized', 'A generated picture needs a session');
  }
  const earlierPicture = findPendingPicture(dependencies, { storyId, pageId: page.id });
  if (earlierPicture) {
    return completePendingPicture(dependencies, earlierPicture);
  }
  if (request.prompt.length > STORY_LIMITS.picturePromptLength) {
    throw new StoryLimitError('picturePromptLength');
  }
  const pending: PendingPicture = {
    idempotencyKey: services.createUuid(),
    accountId: account.id,
    storyId,
    pageId: page.id,
    request,
    requestedAt: services.clock.now().toISOString(),
    replacedImageId: getImageFileId(page),
  };
  stores.pendingPictures.generations.set(pending.idempotencyKey, pending);
  return completePendingPicture(dependencies, pending);
}

/** Cancels `pending`. If it had already finished and used its credit, saves and returns its picture. */
export async function cancelPendingPicture(
  dependencies: Dependencies,
  pending: PendingPicture,
): Promise<GeneratedImage | null> {
  const { generations, activeRequests } = dependencies.stores.pendingPictures;
  try {
    if ((await cancelGeneration(dependencies.api, pending.idempotencyKey)) === 'succeeded') {
      // The picture's own request may have saved it while the cancel was in flight.
      return generations.get(pending.idempotencyKey) ? await completePendingPicture(dependencies, pending) : null;
    }
    generations.delete(pending.idempotencyKey);
    return null;
  } finally {
    activeRequests.get(pending.idempotencyKey)?.controller.abort();
  }
}

/**
 * Saves the paid pictures that never arrived, before the server purges them, and resolves to their number.
 * It uses no credit: cancelling a generation that is past its deadline only asks for its outcome.
 */
export async function recoverPendingPictures(dependencies: Dependencies): Promise<number> {
  const { services, stores } = dependencies;
  const overduePictures = listPendingPictures(dependencies).filter(
    ({ idempotencyKey, requestedAt }) =>
      !stores.pendingPictures.activeRequests.has(idempotencyKey) &&
      services.clock.now().getTime() - Date.parse(requestedAt) > GENERATION_TIMEOUT_MS,
  );
  // A picture that fails stays pending for the next call.
  const results = await Promise.allSettled(
    overduePictures.map((pending) => cancelPendingPicture(dependencies, pending)),
  );
  return results.filter((result) => result.status === 'fulfilled' && result.value !== null).length;
}
