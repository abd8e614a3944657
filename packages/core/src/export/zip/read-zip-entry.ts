import { noop } from 'es-toolkit';
import { Inflate, ZipPassThrough } from 'fflate';
import { ArchiveError } from '../archive-error.ts';
import { CHUNK_BYTES, readDeclaredRange, readInteger, type ByteSource } from './byte-source.ts';
import type { ZipEntry } from './list-zip-entries.ts';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_BYTES = 30;
/** Deflate expands at most 1,032 times, so one step yields at most 4.3 MB before the limit is checked. */
const INFLATE_STEP_BYTES = 4096;

type ConsumeChunk = (chunk: Uint8Array) => void;

/** Checks what the central directory declares, without reading the entry. */
export function assertReadableEntry(entry: ZipEntry, maxBytes: number): void {
  if (entry.isEncrypted) {
    throw new ArchiveError('encrypted', entry.path);
  }
  if (entry.compressionMethod !== STORED_METHOD && entry.compressionMethod !== DEFLATE_METHOD) {
    throw new ArchiveError('unsupported_compression', entry.path);
  }
  // Deflate can enlarge incompressible data, but only slightly.
  if (entry.size > maxBytes || entry.compressedSize > 2 * maxBytes) {
    throw new ArchiveError('entry_too_large', entry.path);
  }
}

function createInflater(entry: ZipEntry, consumeOutput: ConsumeChunk): ConsumeChunk {
  const inflater = new Inflate(consumeOutput);
  return (chunk) => {
    try {
      for (let offset = 0; offset < chunk.length; offset += INFLATE_STEP_BYTES) {
        inflater.push(chunk.subarray(offset, offset + INFLATE_STEP_BYTES));
      }
    } catch (error) {
      throw error instanceof ArchiveError ? error : new ArchiveError('corrupt', entry.path);
    }
  };
}

async function readEntryData(source: ByteSource, entry: ZipEntry, consumeChunk: ConsumeChunk): Promise<void> {
  const header = await readDeclaredRange(source, entry.headerOffset, LOCAL_HEADER_BYTES);
  const pathLength = readInteger(header, 26, 2);
  const extraLength = readInteger(header, 28, 2);
  const startOffset = entry.headerOffset + LOCAL_HEADER_BYTES + pathLength + extraLength;
  const endOffset = startOffset + entry.compressedSize;
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
    consumeChunk(await readDeclaredRange(source, offset, Math.min(CHUNK_BYTES, endOffset - offset)));
  }
}

/** Returns the verified content. `maxBytes` is counted while inflating, because `entry.size` may be false. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry, maxBytes: number): Promise<Uint8Array> {
  assertReadableEntry(entry, maxBytes);
  const content = new Uint8Array(entry.size);
  let byteCount = 0;
  // fflate exposes its CRC-32 only through this class.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = noop;

  function appendChunk(chunk: Uint8Array): void {
    const offset = byteCount;
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new ArchiveError('entry_too_large', entry.path);
    }
    if (byteCount <= content.length) {
      content.set(chunk, offset);
      checksum.push(chunk);
    }
  }

  const isDeflated = entry.compressionMethod === DEFLATE_METHOD;
  await readEntryData(source, entry, isDeflated ? createInflater(entry, appendChunk) : appendChunk);
  checksum.push(new Uint8Array(), true);
  if (byteCount !== entry.size || checksum.crc >>> 0 !== entry.crc32) {
    throw new ArchiveError('corrupt', entry.path);
  }
  return content;
}
