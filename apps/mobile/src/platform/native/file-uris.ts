import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { TEMPORARY_DIRECTORY, type FilePath } from '../file-system.ts';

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
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}
