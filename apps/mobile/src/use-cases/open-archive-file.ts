import { openArchive, type Archive } from '@social-story/core/export/archive/open-archive.ts';
import type { FilePath } from '../platform/file-system.ts';
import type { Dependencies } from './dependencies.ts';

/** Changes nothing on the device. The result reads its media from `path`, so keep the file until it is imported. */
export async function openArchiveFile({ services }: Dependencies, path: FilePath): Promise<Archive> {
  const { fileSystem } = services;
  const size = await fileSystem.getSize(path);
  if (size === null) {
    throw new Error(`path ${path} does not exist`);
  }
  return openArchive({ size, readRange: (offset, length) => fileSystem.readRange(path, offset, length) });
}
