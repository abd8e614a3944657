import { setImmediate } from 'node:timers/promises';
import { emitAppState } from '@social-story/test/app/setup/emit-app-state.ts';
import type { AudioStatus } from 'expo-audio';
import { createNativeAudioPlayer } from './audio-player.ts';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const expoAudio = jest.requireMock('expo-audio');
const player = {
  addListener: jest.fn(),
  removeAllListeners: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};
let controller: AbortController;

function playClip(): Promise<void> {
  return createNativeAudioPlayer().play('documents/clip.m4a', { signal: controller.signal });
}

function emitStatus(status: Partial<AudioStatus>): void {
  player.addListener.mock.lastCall[1](status);
}

beforeEach(() => {
  jest.clearAllMocks();
  controller = new AbortController();
  expoAudio.createAudioPlayer.mockReturnValue(player);
});

test('sets the whole audio mode before it creates the player', () => {
  void playClip();

  expect(expoAudio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: 'doNotMix',
  });
  expect(expoAudio.createAudioPlayer).not.toHaveBeenCalled();
});

test('plays the file in an active session', async () => {
  void playClip();
  await setImmediate();

  expect(expoAudio.setIsAudioActiveAsync).toHaveBeenCalledWith(true);
  expect(expoAudio.createAudioPlayer).toHaveBeenCalledWith({ uri: 'file:///mock/document/clip.m4a' });
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('never plays a clip that is aborted while it loads', async () => {
  const playback = playClip();

  controller.abort();
  await playback;

  expect(expoAudio.createAudioPlayer).not.toHaveBeenCalled();
});

test.each([
  ['the clip ends', () => emitStatus({ didJustFinish: true })],
  ['the signal aborts', () => controller.abort()],
  ['the app moves to the background', () => emitAppState('background')],
  ['the system pauses it', () => [{ playing: true }, { playing: false }].forEach(emitStatus)],
])('releases the player when %s', async (_cause, endPlayback) => {
  const playback = playClip();
  await setImmediate();

  endPlayback();
  await playback;

  expect(player.pause).toHaveBeenCalledTimes(1);
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('keeps the player while it loads and buffers', async () => {
  void playClip();
  await setImmediate();

  [{ playing: false }, { playing: true }, { playing: false, isBuffering: true }].forEach(emitStatus);
  await setImmediate();

  expect(player.release).not.toHaveBeenCalled();
});

test('rejects a file that cannot be decoded', async () => {
  const playback = playClip();
  await setImmediate();

  emitStatus({ error: 'Source error' });

  await expect(playback).rejects.toThrow('Source error');
});
