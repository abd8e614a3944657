import type { Network } from '@social-story/mobile/platform/network.ts';

export function createBrowserNetwork(): Network {
  return {
    subscribe(listener) {
      const subscription = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: subscription.signal });
      window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
      listener(navigator.onLine);
      return () => subscription.abort();
    },
  };
}
