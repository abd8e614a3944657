import type { DocumentPicker } from '@social-story/mobile/platform/document-picker.ts';
import { chooseFile } from './choose-file.ts';
import type { BrowserFileSystem } from './file-system.ts';

export function createBrowserDocumentPicker(fileSystem: BrowserFileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile('*/*');
      return file && fileSystem.writeTemporaryFile('document', file);
    },
  };
}
