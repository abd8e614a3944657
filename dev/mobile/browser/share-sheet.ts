import type { FileSystem } from '@social-story/mobile/platform/file-system.ts';
import type { ShareSheet } from '@social-story/mobile/platform/share-sheet.ts';

/** Downloads a file, and copies text to the clipboard. */
export function createBrowserShareSheet(fileSystem: FileSystem): ShareSheet {
  return {
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = fileSystem.getUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
    shareText: (text) => navigator.clipboard.writeText(text),
  };
}
