import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../clipboard.ts';

export function createNativeClipboard(): Clipboard {
  return {
    getText: () => getStringAsync(),
    async setText(text) {
      await setStringAsync(text);
    },
  };
}
