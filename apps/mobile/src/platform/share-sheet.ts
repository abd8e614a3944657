import type { FilePath } from './file-system.ts';

/**
 * Both methods resolve on cancel too, so never announce success. Android rejects a concurrent call, so disable the
 * button until the promise settles. On iOS, do not call them while a Modal is closing.
 */
export interface ShareSheet {
  /** The receiving app may read the file after this resolves. Leave it in TEMPORARY_DIRECTORY. */
  shareFile(path: FilePath, mimeType: 'application/pdf' | 'application/zip'): Promise<void>;
  shareText(text: string): Promise<void>;
}
