import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { AudioRecorder, Recording, RecordOptions } from '@social-story/mobile/platform/audio-recorder.ts';
import { runInForeground } from '@social-story/mobile/platform/native/run-in-foreground.ts';
import type { BrowserFileSystem } from './file-system.ts';

const PROGRESS_INTERVAL_MS = 100;

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Returns the function that stops the reports. */
function reportProgress(stream: MediaStream, startTimeMs: number, onProgress: RecordOptions['onProgress']): () => void {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onProgress({ level: Math.min(1, Math.sqrt(Math.max(0, ...samples))), durationMs: Date.now() - startTimeMs });
  }, PROGRESS_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    void context.close();
  };
}

async function recordClip(
  fileSystem: BrowserFileSystem,
  { stopSignal, onProgress }: RecordOptions,
  foregroundSignal: AbortSignal,
): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(stream, { mimeType: 'audio/mp4', audioBitsPerSecond: 64_000 });
  const startTimeMs = Date.now();
  const stopReports = reportProgress(stream, startTimeMs, onProgress);
  const endSignal = AbortSignal.any([foregroundSignal, AbortSignal.timeout(STORY_LIMITS.narrationDurationMs)]);
  const blob = await new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
    endSignal.onabort = () => recorder.stop();
    recorder.start();
    if (endSignal.aborted) {
      recorder.stop();
    }
  });
  stopReports();
  closeStream(stream);

  const durationMs = Math.min(Date.now() - startTimeMs, STORY_LIMITS.narrationDurationMs);
  const automaticReason = durationMs === STORY_LIMITS.narrationDurationMs ? 'time-limit' : 'interrupted';
  const stopReason = stopSignal.aborted ? 'requested' : automaticReason;
  return { path: await fileSystem.writeTemporaryFile('narration.m4a', blob), durationMs, stopReason };
}

export function createBrowserAudioRecorder(fileSystem: BrowserFileSystem): AudioRecorder {
  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return state === 'prompt' ? 'undetermined' : state;
    },
    async requestPermission() {
      try {
        closeStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
        return 'granted';
      } catch {
        return 'denied';
      }
    },
    record: (options) => runInForeground(options.stopSignal, (signal) => recordClip(fileSystem, options, signal)),
  };
}
