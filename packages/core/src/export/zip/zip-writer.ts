import { clamp } from 'es-toolkit';
import { Zip, ZipPassThrough } from 'fflate';
import { CHUNK_BYTES } from './byte-source.ts';
import { ArchiveError } from '../archive-error.ts';

/** fflate rejects a time that a zip header cannot hold, and a device's clock can be anywhere. */
const MIN_TIME_MS = Date.UTC(1981, 0);
const MAX_TIME_MS = Date.UTC(2099, 0);
/** fflate writes no zip64 fields, so a larger offset would wrap around and corrupt the archive without an error. */
const MAX_ZIP_BYTES = 4_000_000_000;

/** Streams a zip without compression: nearly all of its bytes are media, which is compressed already. */
export class ZipWriter {
  readonly #pendingChunks: Uint8Array[] = [];
  readonly #zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.#pendingChunks.push(chunk);
  });
  readonly #writeChunk: (chunk: Uint8Array) => Promise<void>;
  readonly #modifiedAtMs: number;
  readonly #maxBytes: number;
  #byteCount = 0;

  constructor(writeChunk: (chunk: Uint8Array) => Promise<void>, modifiedAt: Date, maxBytes = MAX_ZIP_BYTES) {
    this.#writeChunk = writeChunk;
    this.#modifiedAtMs = clamp(modifiedAt.getTime(), MIN_TIME_MS, MAX_TIME_MS);
    this.#maxBytes = maxBytes;
  }

  async addFile(path: string, content: Uint8Array): Promise<void> {
    const entry = new ZipPassThrough(path);
    entry.mtime = this.#modifiedAtMs;
    this.#zip.add(entry);
    for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
      entry.push(content.slice(offset, offset + CHUNK_BYTES));
      await this.#flush();
    }
    entry.push(new Uint8Array(), true);
  }

  async finish(): Promise<void> {
    this.#zip.end();
    await this.#flush();
  }

  async #flush(): Promise<void> {
    for (const chunk of this.#pendingChunks.splice(0).filter(({ length }) => length > 0)) {
      this.#byteCount += chunk.length;
      if (this.#byteCount > this.#maxBytes) {
        throw new ArchiveError('archive_too_large');
      }
      await this.#writeChunk(chunk);
    }
  }
}
