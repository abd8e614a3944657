import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { ShareSheet } from '../share-sheet.ts';
import { resolveUri } from './file-uris.ts';

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      // iOS takes the type from the extension, and appends a second extension if a given type differs.
      await shareAsync(resolveUri(path), Platform.OS === 'android' ? { mimeType } : {});
    },

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
