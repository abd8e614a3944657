import { findPage, updatePage } from '@social-story/core/story/edit-pages.ts';
import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import type { Recording, RecordOptions } from '../platform/audio-recorder.ts';
import type { Dependencies } from './dependencies.ts';
import { addStoryFile, findEditableStory } from './page-images.ts';
import { requestPermission } from './permissions.ts';

/** A shorter recording is a double tap on Record, and must not replace the page's clip. */
const MIN_DURATION_MS = 500;

export interface PageLocation {
  storyId: string;
  pageId: string;
}

/** A `stopReason` means that the clip was saved. */
export type NarrationOutcome = Recording['stopReason'] | 'too-short' | 'permission-denied';

async function saveRecording(
  dependencies: Dependencies,
  { storyId, pageId }: PageLocation,
  recording: Recording,
): Promise<void> {
  const { services, stores } = dependencies;
  const narration = { id: services.createUuid(), durationMs: recording.durationMs };
  const fileName = getMediaFileName('narration', narration.id);
  await addStoryFile(dependencies, storyId, fileName, (path) => services.fileSystem.move(recording.path, path));
  const story = findEditableStory(dependencies, storyId);
  if (!story || !findPage(story, pageId)) {
    throw new Error(`pageId ${pageId} of storyId ${storyId} was deleted or became read-only during the recording`);
  }
  stores.stories.editStory(storyId, (current) => updatePage(current, pageId, { narration }));
  // After an interruption the app may be in the background, where a delayed write would not run.
  await stores.storage.flush();
}

/** Records until `options.stopSignal` aborts or the recorder stops, then replaces the page's clip. */
export async function recordNarration(
  dependencies: Dependencies,
  location: PageLocation,
  options: RecordOptions,
): Promise<NarrationOutcome> {
  const { audioRecorder, keepAwake } = dependencies.services;
  if (!(await requestPermission(dependencies, 'audioRecorder'))) {
    return 'permission-denied';
  }
  // A screen that locks itself would interrupt the recording.
  const deactivateKeepAwake = keepAwake.activate();
  const recording = await audioRecorder.record(options).finally(deactivateKeepAwake);
  if (recording.durationMs < MIN_DURATION_MS) {
    return 'too-short';
  }
  await saveRecording(dependencies, location, recording);
  return recording.stopReason;
}
