import type { FilePath } from './file-system.ts';

export interface AudioPlayer {
  /**
   * Resolves when the clip ends, `signal` aborts (also during loading), the system interrupts it or the app moves to
   * the background. Rejects if the file is missing or corrupt. Abort one clip before playing the next.
   */
  play(path: FilePath, options: { signal: AbortSignal }): Promise<void>;
}
