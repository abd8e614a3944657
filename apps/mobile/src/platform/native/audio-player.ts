import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import type { AudioPlayer } from '../audio-player.ts';
import { resolveUri } from './file-uris.ts';
import { runInForeground } from './run-in-foreground.ts';

async function playUri(uri: string, signal: AbortSignal): Promise<void> {
  // Recording leaves the iOS session inactive and in a category that plays through the earpiece.
  await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false, interruptionMode: 'doNotMix' });
  await setIsAudioActiveAsync(true);
  if (signal.aborted) {
    return;
  }

  const player = createAudioPlayer({ uri });
  try {
    await new Promise<void>((resolve, reject) => {
      let hasStarted = false;
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', (status) => {
        hasStarted ||= status.playing && !status.isBuffering;
        const isPausedBySystem = hasStarted && !status.playing && !status.isBuffering;
        if (status.error) {
          reject(new Error(`cannot play ${uri}: ${status.error}`));
        } else if (status.didJustFinish || isPausedBySystem) {
          resolve();
        }
      });
      player.play();
    });
  } finally {
    // A player that is only paused resumes by itself when the app returns to the foreground.
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.remove();
    player.release();
  }
}

export function createNativeAudioPlayer(): AudioPlayer {
  return {
    play: (path, options) => runInForeground(options.signal, (signal) => playUri(resolveUri(path), signal)),
  };
}
