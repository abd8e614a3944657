import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { STORY_SCHEMA_VERSION } from '../../story/story-schema.ts';
import { ArchiveError } from '../archive-error.ts';
import type { ByteSource } from '../zip/byte-source.ts';
import type { ZipEntry } from '../zip/list-zip-entries.ts';
import { assertReadableEntry, readZipEntry } from '../zip/read-zip-entry.ts';
import { getMaxEntryBytes } from './archive-format.ts';

const newerVersionSchema = z.object({ schemaVersion: z.number().gt(STORY_SCHEMA_VERSION) });

/** Windows tools may write backslashes, and neither Windows nor macOS distinguishes case. */
function normalizePath(path: string): string {
  const segments = path.toLowerCase().split(/[/\\]/);
  if (segments.includes('..')) {
    throw new ArchiveError('unsafe_path', path);
  }
  return segments.filter((segment) => segment !== '.').join('/');
}

function decodeJson(content: Uint8Array, path: string): unknown {
  // TextDecoder drops a byte order mark.
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(content));
  if (text === null) {
    throw new ArchiveError('invalid_encoding', path);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new ArchiveError('invalid_json', path);
  }
}

/** The entries of a zip by path. A path is only ever a lookup key, never the target of a write. */
export class ArchiveEntries {
  readonly #source: ByteSource;
  readonly #entriesByPath: Map<string, ZipEntry>;

  constructor(source: ByteSource, entries: ZipEntry[]) {
    this.#source = source;
    this.#entriesByPath = new Map(entries.map((entry) => [normalizePath(entry.path), entry]));
  }

  /** The directories that hold a file named `fileName`, each with a trailing slash. The root is the empty string. */
  listDirectoriesWith(fileName: string): string[] {
    return [...this.#entriesByPath.keys()]
      .filter((path) => path === fileName || path.endsWith(`/${fileName}`))
      .map((path) => path.slice(0, -fileName.length));
  }

  /** Throws if the entry exists and its header shows that it cannot be read. */
  assertReadable(path: string): void {
    const entry = this.#entriesByPath.get(normalizePath(path));
    if (entry) {
      assertReadableEntry(entry, getMaxEntryBytes(path));
    }
  }

  /** Resolves to null if there is no such entry. */
  async readBytes(path: string): Promise<Uint8Array | null> {
    const entry = this.#entriesByPath.get(normalizePath(path));
    return entry ? readZipEntry(this.#source, entry, getMaxEntryBytes(path)) : null;
  }

  /** Resolves to null if there is no such entry. */
  async readJson<Value>(path: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const content = await this.readBytes(path);
    if (!content) {
      return null;
    }
    const json = decodeJson(content, path);
    const result = schema.safeParse(json);
    if (result.success) {
      return result.data;
    }
    if (newerVersionSchema.safeParse(json).success) {
      throw new ArchiveError('newer_version', path);
    }
    const fieldPath = result.error.issues[0]?.path.join('.');
    throw fieldPath ? new ArchiveError('invalid_field', fieldPath) : new ArchiveError('invalid_json', path);
  }
}
