import type { FilePath } from './file-system.ts';

export interface DocumentPicker {
  /**
   * Resolves with a temporary copy of a file of any type, or null on cancel. Validate it by its content.
   * On iOS, do not call it while a Modal is closing.
   */
  pickDocument(): Promise<FilePath | null>;
}
