import { useRef } from 'react';

interface AbortControls {
  /** Returns the signal of a new operation. */
  createSignal: () => AbortSignal;
  /** Aborts the latest operation. */
  abort: () => void;
}

export function useAbortController(): AbortControls {
  const controller = useRef<AbortController | null>(null);
  return {
    createSignal: () => {
      controller.current = new AbortController();
      return controller.current.signal;
    },
    abort: () => controller.current?.abort(),
  };
}
