import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../document-picker.ts';
import { createTemporaryPath, moveUri } from './file-uris.ts';

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // iOS derives the type from the extension, so a narrower type would hide a renamed story file.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) {
        return null;
      }
      const path = createTemporaryPath('import');
      await moveUri(asset.uri, path);
      return path;
    },
  };
}
