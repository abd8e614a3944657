import type { FilePath } from './file-system.ts';
import type { PermissionRequester } from './permission.ts';

export interface Recording {
  /** A temporary M4A file: move it to keep it. */
  path: FilePath;
  /** An integer, at most STORY_LIMITS.narrationDurationMs. */
  durationMs: number;
  /** `interrupted`: a call, another app's audio, a disconnected microphone, or a move to the background. */
  stopReason: 'requested' | 'time-limit' | 'interrupted';
}

export interface RecordOptions {
  /** Aborting ends the recording and keeps it. */
  stopSignal: AbortSignal;
  /** Called about ten times a second. `level` is from 0 (silence) to 1. */
  onProgress: (progress: { level: number; durationMs: number }) => void;
}

export interface AudioRecorder extends PermissionRequester {
  /** Resolves with the clip however the recording ends. Rejects without permission or if nothing was stored. */
  record(options: RecordOptions): Promise<Recording>;
}
