import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FilePath } from '../file-system.ts';

const TEMPORARY_DIRECTORY = 'cache/temporary';

export function resolveUri(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  if (segments.includes('..')) {
    throw new Error(`path ${path} leaves its root`);
  }
  return Paths.join(root === 'documents' ? Paths.document : Paths.cache, segments.join('/'));
}

export function createTemporaryPath(extension: string): FilePath {
  return `${TEMPORARY_DIRECTORY}/${randomUUID()}.${extension}`;
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export async function moveUri(uri: string, to: FilePath): Promise<void> {
  const target = new File(resolveUri(to));
  createParentDirectory(target);
  await new File(uri).move(target, { overwrite: true });
}

export function removeUri(uri: string): void {
  const directory = new Directory(uri);
  if (directory.exists) {
    directory.delete();
    return;
  }
  // The File constructor rejects a URI with a trailing slash.
  const file = new File(uri.replace(/\/$/, ''));
  if (file.exists) {
    file.delete();
  }
}

/** Removes what an earlier run left behind: partial writes, and recordings, photos and PDFs that nobody kept. */
export function clearTemporaryDirectory(): void {
  removeUri(resolveUri(TEMPORARY_DIRECTORY));
}
