import type { AudioAnalysis, AudioRecording, RecordingConfig, RecordingInterruptionEvent } from '@siteed/audio-studio';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { clamp, limitAsync, noop } from 'es-toolkit';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync, setIsAudioActiveAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import type { AudioRecorder, Recording, RecordOptions } from '../audio-recorder.ts';
import { createTemporaryPath, moveUri } from './file-uris.ts';
import { getPermissionStatus } from './get-permission-status.ts';
import { runInForeground } from './run-in-foreground.ts';

const SILENCE_DECIBELS = -60;

// No `autoStopOnMaxDuration`: outside the library's hook, the native auto-stop discards the recording's result.
const RECORDING_CONFIG: RecordingConfig = {
  sampleRate: 44100,
  channels: 1,
  output: { primary: { enabled: false }, compressed: { enabled: true, format: 'aac', bitrate: 64_000 } },
  maxDurationMs: STORY_LIMITS.narrationDurationMs,
  keepAwake: false,
  enableProcessing: true,
  intervalAnalysis: 100,
};

interface AudioStudioEvents {
  AudioAnalysis: AudioAnalysis;
  MaxDurationReached: unknown;
  onRecordingInterrupted: RecordingInterruptionEvent;
}

/** The part of `AudioStudioModule` in use here. The library exports it untyped. */
interface AudioStudio {
  startRecording(config: RecordingConfig): Promise<unknown>;
  stopRecording(): Promise<AudioRecording>;
  addListener<Name extends keyof AudioStudioEvents>(
    name: Name,
    listener: (event: AudioStudioEvents[Name]) => void,
  ): { remove(): void };
}

function getLevel({ dataPoints }: AudioAnalysis): number {
  // Digital silence is -Infinity decibels.
  const peakDecibels = Math.max(SILENCE_DECIBELS, ...dataPoints.map(({ dB }) => dB).filter(Number.isFinite));
  return clamp(1 - peakDecibels / SILENCE_DECIBELS, 0, 1);
}

/** Starts recording, and resolves when it has to stop. The caller stops it. */
async function recordUntilStopReason(
  studio: AudioStudio,
  { stopSignal, onProgress }: RecordOptions,
  foregroundSignal: AbortSignal,
): Promise<Recording['stopReason']> {
  const startTimeMs = Date.now();
  const subscriptions = [
    studio.addListener('AudioAnalysis', (analysis) =>
      onProgress({ level: getLevel(analysis), durationMs: Date.now() - startTimeMs }),
    ),
  ];
  const stopReason = new Promise<Recording['stopReason']>((resolve) => {
    const resolveOnAbort = (): void => resolve(stopSignal.aborted ? 'requested' : 'interrupted');
    if (foregroundSignal.aborted) {
      resolveOnAbort();
    }
    foregroundSignal.addEventListener('abort', resolveOnAbort);
    subscriptions.push(
      studio.addListener('MaxDurationReached', () => resolve('time-limit')),
      // An interruption only pauses the native recorder.
      studio.addListener('onRecordingInterrupted', ({ isPaused }) => {
        if (isPaused) {
          resolve('interrupted');
        }
      }),
    );
  });
  try {
    await studio.startRecording(RECORDING_CONFIG);
    return await stopReason;
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function recordClip(options: RecordOptions): Promise<Recording> {
  // On first use: importing the library evaluates its analysis code and starts listening for audio devices.
  const studio: AudioStudio = (await import('@siteed/audio-studio')).AudioStudioModule;
  // expo-audio would deactivate the shared iOS session 100 ms after a replay ends, in the middle of this recording.
  // iOS deactivates a busy session too, but reports an error.
  await setIsAudioActiveAsync(false).catch(noop);

  const stopReason = await runInForeground(options.stopSignal, (signal) =>
    recordUntilStopReason(studio, options, signal),
  );
  const { fileUri, durationMs } = await studio.stopRecording();
  if (!fileUri || !new File(fileUri).size) {
    throw new Error(`stopRecording stored no audio (fileUri "${fileUri}")`);
  }
  const path = createTemporaryPath('m4a');
  await moveUri(fileUri, path);
  return { path, stopReason, durationMs: clamp(Math.round(durationMs), 0, STORY_LIMITS.narrationDurationMs) };
}

export function createNativeAudioRecorder(): AudioRecorder {
  return {
    getPermission: async () => getPermissionStatus(await getRecordingPermissionsAsync()),
    requestPermission: async () => ((await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied'),
    // The native recorder rejects a start until the previous stop has finished.
    record: limitAsync(recordClip, 1),
  };
}
