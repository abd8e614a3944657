// fflate's streaming reader ends an entry at the next zip signature, which stored media can contain, and its other
// readers need the whole archive in memory. Field offsets are those of PKWARE's APPNOTE, section 4.3.
import { strFromU8 } from 'fflate';
import { ArchiveError } from '../archive-error.ts';
import { readDeclaredRange, readInteger, type ByteSource } from './byte-source.ts';

export const MAX_ENTRY_COUNT = 100_000;
const MAX_DIRECTORY_BYTES = 32_000_000;

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  /** As written in the archive, so it is not safe as a file path. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  size: number;
  offset: number;
}

function findEndRecordOffset(tail: Uint8Array): number | undefined {
  for (let offset = tail.length - END_RECORD.size; offset >= 0; offset--) {
    if (readInteger(tail, offset, 4) === END_RECORD.signature) {
      return offset;
    }
  }
  return undefined;
}

/** True for an empty file too, which is what an interrupted download leaves. */
async function hasZipPrefix(source: ByteSource): Promise<boolean> {
  const prefix = await source.readRange(0, LOCAL_HEADER_SIGNATURE.length);
  return prefix.every((byte, byteIndex) => byte === LOCAL_HEADER_SIGNATURE[byteIndex]);
}

async function locateDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const tailLength = Math.min(source.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES);
  const tail = await source.readRange(source.size - tailLength, tailLength);
  const endOffset = findEndRecordOffset(tail);
  if (endOffset === undefined) {
    throw new ArchiveError((await hasZipPrefix(source)) ? 'truncated' : 'not_zip');
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && readInteger(tail, locatorOffset, 4) === ZIP64_LOCATOR.signature) {
    const record = await readDeclaredRange(source, readInteger(tail, locatorOffset + 8, 8), ZIP64_END_RECORD_BYTES);
    return {
      entryCount: readInteger(record, 32, 8),
      size: readInteger(record, 40, 8),
      offset: readInteger(record, 48, 8),
    };
  }
  return {
    entryCount: readInteger(tail, endOffset + 10, 2),
    size: readInteger(tail, endOffset + 12, 4),
    offset: readInteger(tail, endOffset + 16, 4),
  };
}

function getZip64ValuesOffset(extraFields: Uint8Array): number {
  let offset = 0;
  while (readInteger(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readInteger(extraFields, offset + 2, 2);
  }
  return offset + 4;
}

function resolveZip64Fields(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  const resolvedEntry = { ...entry };
  let valueIndex = 0;
  for (const fieldName of ['size', 'compressedSize', 'headerOffset'] as const) {
    if (entry[fieldName] === ZIP64_PLACEHOLDER) {
      resolvedEntry[fieldName] = readInteger(extraFields, getZip64ValuesOffset(extraFields) + 8 * valueIndex, 8);
      valueIndex++;
    }
  }
  return resolvedEntry;
}

function parseCentralHeader(header: Uint8Array): { entry: ZipEntry; headerLength: number } {
  if (readInteger(header, 0, 4) !== CENTRAL_HEADER.signature) {
    throw new ArchiveError('corrupt');
  }
  const extraOffset = CENTRAL_HEADER.size + readInteger(header, 28, 2);
  const commentOffset = extraOffset + readInteger(header, 30, 2);
  const entry = {
    path: strFromU8(header.subarray(CENTRAL_HEADER.size, extraOffset)),
    isEncrypted: (readInteger(header, 8, 2) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: readInteger(header, 10, 2),
    crc32: readInteger(header, 16, 4),
    compressedSize: readInteger(header, 20, 4),
    size: readInteger(header, 24, 4),
    headerOffset: readInteger(header, 42, 4),
  };
  return {
    entry: resolveZip64Fields(entry, header.subarray(extraOffset, commentOffset)),
    headerLength: commentOffset + readInteger(header, 32, 2),
  };
}

/** Reads the central directory. */
export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const { entryCount, size, offset } = await locateDirectory(source);
  if (entryCount > MAX_ENTRY_COUNT || size > MAX_DIRECTORY_BYTES) {
    throw new ArchiveError(size > source.size ? 'corrupt' : 'too_many_entries');
  }
  const entries: ZipEntry[] = [];
  let remainingBytes = await readDeclaredRange(source, offset, size);
  while (remainingBytes.length > 0) {
    const { entry, headerLength } = parseCentralHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerLength);
  }
  return entries;
}
