import { AppState } from 'react-native';
import type { AppLifecycle } from '../app-lifecycle.ts';

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      let wasForeground: boolean | undefined;
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS reports `inactive` and then `background` for one change.
        const isForeground = state === 'active';
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
