import type { Readable } from 'node:stream';

/** A complete file that has no key yet. */
export interface StagedFile {
  byteCount: number;
  /** Stores the file under `key`, unless a file is there already. */
  commit(key: string): Promise<void>;
  /** Removes the temporary copy. Call it after `commit` too. */
  discard(): Promise<void>;
}

/** Keys are relative paths built from validated ids. */
export interface MediaStorage {
  stageFile(chunks: AsyncIterable<Uint8Array>): Promise<StagedFile>;
  /** Null if there is no file under `key`. */
  findByteCount(key: string): Promise<number | null>;
  readFile(key: string): Readable;
  /** Removes a file or a whole directory. An absent one is not an error. */
  removePath(key: string): Promise<void>;
  /** Removes what killed processes staged and never discarded. */
  removeStagedFiles(modifiedBefore: Date): Promise<void>;
}
