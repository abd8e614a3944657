import {
  createNarratedPage,
  createReadingDevice,
  type ReadingDevice,
} from '@social-story/test/app/create-reading-device.ts';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { waitFor } from '@testing-library/react-native';
import { loadStores } from '../../storage/load-stores.ts';
import { loadDependencies, type Dependencies } from '../../use-cases/dependencies.ts';
import { removeStoryData } from '../../use-cases/remove-story-data.ts';
import { PageRecorder } from './page-recorder.ts';

const page = createNarratedPage('I sit in the chair.');
const story = createTestStory({ pages: [page] });

type RecordingFixture = Dependencies & ReadingDevice & { recorder: PageRecorder; completion: Promise<void> };

/** Starts a new take on a page that already has a clip, and records `durationMs` of it. */
async function startRecording(durationMs: number): Promise<RecordingFixture> {
  const device = await createReadingDevice({ story });
  const dependencies = await loadDependencies(device.services);
  const recorder = new PageRecorder(dependencies, { storyId: story.id, pageId: page.id });
  const completion = recorder.recordClip();
  await waitFor(() => expect(device.services.audioRecorder.isRecording).toBe(true));
  device.services.audioRecorder.advance(durationMs);
  return { ...dependencies, ...device, recorder, completion };
}

test('keeps the previous clip during a new take', async () => {
  const { recorder } = await startRecording(7000);

  expect(recorder.narration).toEqual(page.narration);
});

test('replaces the previous clip when the take is stopped', async () => {
  const { recorder } = await startRecording(7000);

  await recorder.stop();

  expect(recorder.narration?.durationMs).toBe(7000);
});

test('keeps the previous clip if the take cannot be saved', async () => {
  const { recorder, services, completion } = await startRecording(7000);
  jest.spyOn(services.fileSystem, 'move').mockRejectedValue(new Error('no space left on device'));

  void recorder.stop();

  await expect(completion).rejects.toThrow('no space');
  expect(recorder.narration).toEqual(page.narration);
});

test('keeps the previous clip after a double tap on Record', async () => {
  const { recorder } = await startRecording(150);

  await recorder.stop();

  expect(recorder.narration).toEqual(page.narration);
});

test('stops at 3 minutes and keeps the clip', async () => {
  const { recorder, completion } = await startRecording(200_000);

  await completion;

  expect(recorder.narration?.durationMs).toBe(180_000);
});

test('writes an interrupted take to storage at once', async () => {
  const { services, completion } = await startRecording(7000);

  services.audioRecorder.interrupt();
  await completion;

  const { stories } = await loadStores(services);
  expect(stories.findStory(story.id)?.pages[0]?.narration?.durationMs).toBe(7000);
});

test('replay during a take saves it and plays it', async () => {
  const { recorder, services, mediaPaths } = await startRecording(7000);

  await recorder.replayClip();

  expect(services.audioPlayer.playingPaths).toHaveLength(1);
  expect(services.audioPlayer.playingPaths).not.toEqual(mediaPaths);
});

test('keeps the screen awake only during the take', async () => {
  const { recorder, services } = await startRecording(7000);
  expect(services.keepAwake.isActive).toBe(true);

  await recorder.stop();

  expect(services.keepAwake.isActive).toBe(false);
});

test('stores no file for a story that was deleted during the take', async () => {
  const fixture = await startRecording(7000);
  await removeStoryData(fixture, story.id);

  void fixture.recorder.stop();

  await expect(fixture.completion).rejects.toThrow('was deleted');
  expect(await fixture.stores.media.listFileNames(story.id)).toEqual([]);
});
