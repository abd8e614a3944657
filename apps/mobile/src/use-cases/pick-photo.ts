import { findPage } from '@social-story/core/story/edit-pages.ts';
import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import type { ImageFile } from '@social-story/core/story/page-schema.ts';
import type { Photo, PhotoRequest } from '../platform/photo-picker.ts';
import type { PhotoTarget } from '../storage/pending-picture-store.ts';
import type { Dependencies } from './dependencies.ts';
import { addStoryFile, findEditableStory, setPageImage } from './page-images.ts';

export class CameraDeniedError extends Error {
  constructor() {
    super('The camera permission is denied');
    this.name = 'CameraDeniedError';
  }
}

/** Null if the target's page is gone. */
async function storePhoto(dependencies: Dependencies, target: PhotoTarget, photo: Photo): Promise<ImageFile | null> {
  const { createUuid, fileSystem } = dependencies.services;
  const file = { id: createUuid(), width: photo.width, height: photo.height };
  const fileName = getMediaFileName('image', file.id);
  await addStoryFile(dependencies, target.storyId, fileName, (path) => fileSystem.move(photo.path, path));
  const story = findEditableStory(dependencies, target.storyId);
  if (!story || !findPage(story, target.pageId)) {
    return null;
  }
  if (target.purpose === 'page') {
    setPageImage(dependencies, target, { source: 'photo', ...file });
  }
  return file;
}

/**
 * Opens the picker and moves the photo into the story's media. For the purpose `page`, it becomes the page's picture.
 * Null if the user cancels.
 */
export async function pickPhoto(
  dependencies: Dependencies,
  target: PhotoTarget,
  request: PhotoRequest,
): Promise<ImageFile | null> {
  const { services, stores } = dependencies;
  stores.pendingPictures.photoTarget.set(target);
  await stores.storage.flush();
  try {
    const result = await services.photoPicker.pickPhoto(request);
    if (result.status === 'denied') {
      throw new CameraDeniedError();
    }
    return result.status === 'picked' ? await storePhoto(dependencies, target, result.photo) : null;
  } finally {
    stores.pendingPictures.photoTarget.set(null);
  }
}

/** Finishes a `pickPhoto` during which Android destroyed the app. Null if there was none. */
export async function completeInterruptedPick(
  dependencies: Dependencies,
): Promise<{ target: PhotoTarget; file: ImageFile } | null> {
  const { photoTarget } = dependencies.stores.pendingPictures;
  const target = photoTarget.get();
  if (!target) {
    return null;
  }
  photoTarget.set(null);
  const photo = await dependencies.services.photoPicker.getPendingPhoto();
  const file = photo && (await storePhoto(dependencies, target, photo));
  return file && { target, file };
}
