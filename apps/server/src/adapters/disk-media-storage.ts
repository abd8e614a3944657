import { randomUUID } from 'node:crypto';
import { createReadStream, type Stats } from 'node:fs';
import { link, mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { getErrorCode } from '../error-code.ts';
import type { MediaStorage, StagedFile } from '../modules/media/media-storage.ts';
import { describeCause, StartupError } from '../process/startup-error.ts';

const STAGING_DIRECTORY = 'staging';

async function findStats(path: string): Promise<Stats | null> {
  try {
    return await stat(path);
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/** A hard link appears atomically, as a rename does, but never replaces an existing file. */
async function linkIfAbsent(sourcePath: string, targetPath: string): Promise<void> {
  await mkdir(dirname(targetPath), { recursive: true });
  try {
    await link(sourcePath, targetPath);
  } catch (error) {
    if (getErrorCode(error) !== 'EEXIST') {
      throw error;
    }
  }
}

export class DiskMediaStorage implements MediaStorage {
  readonly #rootDirectory: string;

  private constructor(rootDirectory: string) {
    this.#rootDirectory = rootDirectory;
  }

  static async openDirectory(rootDirectory: string): Promise<DiskMediaStorage> {
    try {
      await mkdir(join(rootDirectory, STAGING_DIRECTORY), { recursive: true });
    } catch (error) {
      throw new StartupError(
        `Cannot store media (${describeCause(error)}). Set MEDIA_DIRECTORY to a writable directory.`,
      );
    }
    return new DiskMediaStorage(rootDirectory);
  }

  async stageFile(chunks: AsyncIterable<Uint8Array>): Promise<StagedFile> {
    const path = join(this.#rootDirectory, STAGING_DIRECTORY, randomUUID());
    const discard = (): Promise<void> => rm(path, { force: true });
    try {
      await writeFile(path, chunks, { mode: 0o600, flush: true });
    } catch (error) {
      await discard();
      throw error;
    }
    const { size } = await stat(path);
    return { byteCount: size, commit: (key) => linkIfAbsent(path, join(this.#rootDirectory, key)), discard };
  }

  async findByteCount(key: string): Promise<number | null> {
    const stats = await findStats(join(this.#rootDirectory, key));
    return stats?.size ?? null;
  }

  readFile(key: string): Readable {
    return createReadStream(join(this.#rootDirectory, key));
  }

  async removePath(key: string): Promise<void> {
    await rm(join(this.#rootDirectory, key), { recursive: true, force: true });
  }

  async removeStagedFiles(modifiedBefore: Date): Promise<void> {
    const directory = join(this.#rootDirectory, STAGING_DIRECTORY);
    for (const fileName of await readdir(directory)) {
      const stats = await findStats(join(directory, fileName));
      if (stats && stats.mtime < modifiedBefore) {
        await rm(join(directory, fileName), { force: true });
      }
    }
  }
}
