import { AppState } from 'react-native';

/** Calls `run` with a signal that aborts if, before `run` settles, `signal` aborts or the app moves to the background. */
export async function runInForeground<Result>(
  signal: AbortSignal,
  run: (foregroundSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  if (signal.aborted) {
    abort();
  }
  signal.addEventListener('abort', abort);
  // Not `inactive`: iOS also reports that for a permission prompt or Control Center.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      abort();
    }
  });
  try {
    return await run(controller.signal);
  } finally {
    signal.removeEventListener('abort', abort);
    subscription.remove();
  }
}
