import { ArchiveError } from '../archive-error.ts';

/** Checksums run on the JavaScript thread. A chunk of this size takes less than a frame without a JIT. */
export const CHUNK_BYTES = 128 * 1024;

/** Random access to a file that may not fit in memory. */
export interface ByteSource {
  size: number;
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
}

/** Reads a range that a zip header names. */
export function readDeclaredRange(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.size) {
    throw new ArchiveError('corrupt');
  }
  return source.readRange(offset, length);
}

/** Reads a little-endian unsigned integer. */
export function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  let value = 0;
  for (let byteIndex = offset + byteCount - 1; byteIndex >= offset; byteIndex--) {
    const byte = bytes[byteIndex];
    if (byte === undefined) {
      throw new ArchiveError('corrupt');
    }
    value = value * 256 + byte;
  }
  return value;
}
