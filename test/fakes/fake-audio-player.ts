import type { AudioPlayer } from '@social-story/mobile/platform/audio-player.ts';
import type { FilePath } from '@social-story/mobile/platform/file-system.ts';
import type { FakeFileSystem } from './fake-file-system.ts';
import { FakePlayback } from './fake-playback.ts';

export class FakeAudioPlayer implements AudioPlayer {
  /** Every clip that was started, in order. */
  readonly playedPaths: FilePath[] = [];
  readonly #playback = new FakePlayback<FilePath>();
  readonly #fileSystem: FakeFileSystem;

  constructor(fileSystem: FakeFileSystem) {
    this.#fileSystem = fileSystem;
  }

  /** What is audible now. More than one entry means that clips overlap. */
  get playingPaths(): FilePath[] {
    return this.#playback.listItems();
  }

  async play(path: FilePath, { signal }: { signal: AbortSignal }): Promise<void> {
    if (!this.#fileSystem.files.has(path)) {
      throw new Error(`cannot play ${path}: the file does not exist`);
    }
    this.playedPaths.push(path);
    await this.#playback.play(path, signal);
  }

  /** Lets the current clip reach its end. */
  finish(): void {
    this.#playback.finishAll();
  }
}
