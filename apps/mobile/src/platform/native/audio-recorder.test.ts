import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { emitAppState } from '@social-story/test/app/setup/emit-app-state.ts';
import { File } from 'expo-file-system';
import type { Recording } from '../audio-recorder.ts';
import { createNativeAudioRecorder } from './audio-recorder.ts';
import { resolveUri } from './file-uris.ts';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock('@siteed/audio-studio', () => ({
  AudioStudioModule: { startRecording: jest.fn(), stopRecording: jest.fn(), addListener: jest.fn() },
}));

const studio = jest.requireMock('@siteed/audio-studio').AudioStudioModule;
const expoAudio = jest.requireMock('expo-audio');
// Android writes a single slash after the scheme.
const CLIP_URI = 'file:/mock/document/clip.m4a';
const nativeEvents = new EventEmitter();
const onProgress = jest.fn();
const recorder = createNativeAudioRecorder();

async function startRecording(): Promise<{ result: Promise<Recording>; stop: () => Promise<Recording> }> {
  const controller = new AbortController();
  const result = recorder.record({ stopSignal: controller.signal, onProgress });
  await setImmediate();
  return {
    result,
    stop: () => {
      controller.abort();
      return result;
    },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  studio.startRecording.mockImplementation(() => new File(CLIP_URI).write('audio'));
  studio.stopRecording.mockResolvedValue({ fileUri: CLIP_URI, durationMs: 2500.4 });
  studio.addListener.mockImplementation((name: string, listener: () => void) => {
    nativeEvents.on(name, listener);
    return { remove: () => nativeEvents.off(name, listener) };
  });
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  expoAudio.getRecordingPermissionsAsync.mockResolvedValue(response);

  expect(await recorder.getPermission()).toBe(expected);
});

test('records AAC only, with a meter and a 3-minute limit, and without the native auto-stop', async () => {
  await (await startRecording()).stop();

  expect(studio.startRecording).toHaveBeenCalledWith({
    sampleRate: 44100,
    channels: 1,
    output: { primary: { enabled: false }, compressed: { enabled: true, format: 'aac', bitrate: 64000 } },
    maxDurationMs: 180000,
    keepAwake: false,
    enableProcessing: true,
    intervalAnalysis: 100,
  });
});

test('records even if deactivating the playback session reports an error', async () => {
  expoAudio.setIsAudioActiveAsync.mockRejectedValueOnce(new Error('session is busy'));

  expect(await (await startRecording()).stop()).toMatchObject({ stopReason: 'requested' });
  expect(expoAudio.setIsAudioActiveAsync).toHaveBeenCalledWith(false);
});

test('resolves with the clip when it is stopped', async () => {
  const recording = await (await startRecording()).stop();

  expect(recording).toMatchObject({ durationMs: 2500, stopReason: 'requested' });
  expect(await new File(resolveUri(recording.path)).text()).toBe('audio');
});

test('keeps the clip at the time limit', async () => {
  studio.stopRecording.mockResolvedValue({ fileUri: CLIP_URI, durationMs: 180_040 });
  const { result } = await startRecording();

  nativeEvents.emit('MaxDurationReached');

  expect(await result).toMatchObject({ durationMs: 180_000, stopReason: 'time-limit' });
});

test('keeps the clip when an interruption pauses the recorder', async () => {
  const { result } = await startRecording();

  nativeEvents.emit('onRecordingInterrupted', { reason: 'phoneCall', isPaused: true });

  expect(await result).toMatchObject({ stopReason: 'interrupted' });
});

test('keeps the clip when the app moves to the background', async () => {
  const { result } = await startRecording();

  emitAppState('background');

  expect(await result).toMatchObject({ stopReason: 'interrupted' });
});

test('continues through events that do not pause the recorder', async () => {
  const { stop } = await startRecording();

  emitAppState('inactive');
  nativeEvents.emit('onRecordingInterrupted', { reason: 'deviceConnected', isPaused: false });

  expect(await stop()).toMatchObject({ stopReason: 'requested' });
});

test('stops if stopSignal aborted before the recorder started', async () => {
  expect(await recorder.record({ stopSignal: AbortSignal.abort(), onProgress })).toMatchObject({
    stopReason: 'requested',
  });
});

test.each([
  [[-Infinity], 0],
  [[], 0],
  [[-50, -30], 0.5],
  [[6], 1],
])('reports %p dB as level %p', async (decibels, level) => {
  const { stop } = await startRecording();

  nativeEvents.emit('AudioAnalysis', { dataPoints: decibels.map((dB) => ({ dB })) });
  await stop();

  expect(onProgress).toHaveBeenCalledWith(expect.objectContaining({ level }));
});

test('rejects an empty fileUri', async () => {
  studio.stopRecording.mockResolvedValue({ fileUri: '', durationMs: 0 });

  await expect((await startRecording()).stop()).rejects.toThrow('stored no audio');
});

test('removes its listeners when the start fails', async () => {
  studio.startRecording.mockRejectedValue(new Error('microphone is busy'));

  await expect(recorder.record({ stopSignal: new AbortController().signal, onProgress })).rejects.toThrow('busy');
  expect(nativeEvents.eventNames()).toEqual([]);
});

test('starts the next recording only after the previous one has stopped', async () => {
  const first = await startRecording();
  const second = await startRecording();
  expect(studio.startRecording).toHaveBeenCalledTimes(1);

  await first.stop();
  await second.stop();

  expect(studio.startRecording).toHaveBeenCalledTimes(2);
});
