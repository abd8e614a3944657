import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppContext } from '../app-context.ts';
import type { ProgressOptions, StoryProgress } from '../use-cases/export-archive.ts';
import { useAbortController } from './use-abort-controller.ts';

interface FileTask<Input, Result> {
  start: (input: Input) => void;
  cancel: () => void;
  isRunning: boolean;
  /** The argument of `start`, while the task runs. */
  runningInput: Input | null;
  progress: StoryProgress | null;
  /** Null until the task succeeds. */
  result: Result | null;
  /** Null after a cancel. */
  error: Error | null;
}

/** Runs an export or an import with the screen kept on. Leaving the screen cancels it. */
export function useFileTask<Result, Input = void>(
  run: (options: ProgressOptions, input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): FileTask<Input, Result> {
  const { keepAwake } = useAppContext().services;
  const { createSignal, abort } = useAbortController();
  const [progress, setProgress] = useState<StoryProgress | null>(null);
  const { mutate, isPending, variables, data, error } = useMutation({
    async mutationFn(input: Input) {
      const signal = createSignal();
      const deactivateKeepAwake = keepAwake.activate();
      try {
        return await run({ signal, onProgress: setProgress }, input);
      } catch (taskError) {
        if (signal.aborted) {
          return null;
        }
        throw taskError;
      } finally {
        deactivateKeepAwake();
      }
    },
  });

  const abortOnUnmount = useEffectEvent(abort);
  useEffect(() => () => abortOnUnmount(), []);

  function start(input: Input): void {
    setProgress(null);
    mutate(input, { onSuccess: (result) => result !== null && onSuccess?.(result) });
  }

  return {
    start,
    cancel: abort,
    isRunning: isPending,
    runningInput: isPending ? variables : null,
    progress,
    result: data ?? null,
    error,
  };
}
