/**
 * A path relative to one of the app's two roots, whose absolute locations change between launches.
 * `documents` is permanent and backed up; the system may evict anything under `cache`.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

/** Emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'cache/temporary';

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** The server responded to an upload or a download with a status outside 200–299. */
export class TransferError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`file transfer failed with status ${status}`);
    this.name = 'TransferError';
    this.status = status;
  }
}

/**
 * Every method that writes creates the parent directories and replaces an existing file.
 * If it rejects, no partial file is left at the target.
 */
export interface FileSystem {
  /** The URI from which an image component loads `path`. Do not persist it. */
  getUri(path: FilePath): string;
  /** The size in bytes, or null if there is no such file. */
  getSize(path: FilePath): Promise<number | null>;
  /** The names of the files directly in `directory`, without subdirectories. Empty if `directory` is missing. */
  listFileNames(directory: FilePath): Promise<string[]>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  /** Reads one chunk of a large file. The result is shorter than `length` only at the end of the file. */
  readRange(path: FilePath, offset: number, length: number): Promise<Uint8Array>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Streams a large file. `produce` awaits each `writeChunk` call; the file appears when `produce` resolves. */
  writeChunks(path: FilePath, produce: (writeChunk: WriteChunk) => Promise<void>): Promise<void>;
  copy(from: FilePath, to: FilePath): Promise<void>;
  /** Moves one file, not a directory. */
  move(from: FilePath, to: FilePath): Promise<void>;
  /** Removes a file, or a directory with its contents. Does nothing if `path` is missing. */
  remove(path: FilePath): Promise<void>;
  /** Copies a `file:` or `content:` URI that another app handed over ("Open with"). A URI can be imported once. */
  importFile(uri: string, to: FilePath): Promise<void>;
  /** Sends the file as the body of a PUT. Rejects with TransferError on a status outside 200–299. */
  upload(path: FilePath, url: string, options: { contentType: string; signal: AbortSignal }): Promise<void>;
  /** Rejects with TransferError on a status outside 200–299. */
  download(url: string, to: FilePath, options: { signal: AbortSignal }): Promise<void>;
}
