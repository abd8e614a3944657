import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../keep-awake.ts';

export function createNativeKeepAwake(): KeepAwake {
  let activationCount = 0;
  return {
    activate() {
      activationCount += 1;
      const tag = `activation-${activationCount}`;
      // Android rejects both calls when the app has no activity, and then there is no screen to keep on.
      const activation = activateKeepAwakeAsync(tag).catch(noop);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
    },
  };
}
