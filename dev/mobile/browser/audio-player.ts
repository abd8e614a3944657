import type { AudioPlayer } from '@social-story/mobile/platform/audio-player.ts';
import type { FileSystem } from '@social-story/mobile/platform/file-system.ts';
import { runInForeground } from '@social-story/mobile/platform/native/run-in-foreground.ts';

async function playUri(uri: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) {
    return;
  }
  const audio = new Audio(uri);
  await new Promise((resolve, reject) => {
    signal.addEventListener('abort', resolve);
    audio.onended = resolve;
    audio.onerror = () => reject(new Error(`cannot play ${uri}`));
    audio.play().catch(reject);
  });
  audio.pause();
}

export function createBrowserAudioPlayer(fileSystem: FileSystem): AudioPlayer {
  return {
    play: (path, options) => runInForeground(options.signal, (signal) => playUri(fileSystem.getUri(path), signal)),
  };
}
