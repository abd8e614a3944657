import { randomUUID } from 'node:crypto';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { AudioRecorder, Recording, RecordOptions } from '@social-story/mobile/platform/audio-recorder.ts';
import { TEMPORARY_DIRECTORY, type FilePath, type FileSystem } from '@social-story/mobile/platform/file-system.ts';
import { FakePermissionRequester } from './fake-permission-requester.ts';

/** The `ftyp` box that starts an M4A file, so that a check of the file's type passes. */
const M4A_HEADER = '\0\0\0\x10ftypM4A \0\0\0\0';

export class FakeAudioRecorder extends FakePermissionRequester implements AudioRecorder {
  #session: (RecordOptions & { stop(reason: Recording['stopReason']): void }) | null = null;
  #durationMs = 0;
  readonly #fileSystem: FileSystem;

  constructor(fileSystem: FileSystem) {
    super();
    this.#fileSystem = fileSystem;
  }

  get isRecording(): boolean {
    return this.#session !== null;
  }

  async record(options: RecordOptions): Promise<Recording> {
    if (this.permission !== 'granted') {
      throw new Error(`cannot record with permission ${this.permission}`);
    }
    this.#durationMs = 0;
    const stopReason = await new Promise<Recording['stopReason']>((resolve) => {
      this.#session = { ...options, stop: resolve };
      options.stopSignal.addEventListener('abort', () => resolve('requested'));
      if (options.stopSignal.aborted) {
        resolve('requested');
      }
    });
    this.#session = null;

    const durationMs = this.#durationMs;
    const path: FilePath = `${TEMPORARY_DIRECTORY}/${randomUUID()}.m4a`;
    // The path makes each clip's bytes distinct.
    await this.#fileSystem.writeBytes(path, Buffer.from(M4A_HEADER + path));
    return { path, durationMs, stopReason };
  }

  /** Adds audio to the current recording. Reaching the time limit ends it. */
  advance(durationMs: number, level = 0.5): void {
    this.#durationMs = Math.min(this.#durationMs + durationMs, STORY_LIMITS.narrationDurationMs);
    this.#session?.onProgress({ level, durationMs: this.#durationMs });
    if (this.#durationMs === STORY_LIMITS.narrationDurationMs) {
      this.#session?.stop('time-limit');
    }
  }

  interrupt(): void {
    this.#session?.stop('interrupted');
  }
}
