import type { FilePath } from './file-system.ts';

export interface ImageResizer {
  /** Scales down, never up. The result has no `data:` prefix. Rejects if the file is missing or corrupt. */
  resizeToBase64Jpeg(path: FilePath, maxDimension: number): Promise<string>;
}
