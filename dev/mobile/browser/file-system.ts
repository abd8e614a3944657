import {
  TEMPORARY_DIRECTORY,
  TransferError,
  type FilePath,
  type FileSystem,
} from '@social-story/mobile/platform/file-system.ts';
import { createStore, del, entries, set } from 'idb-keyval';

export interface BrowserFileSystem extends FileSystem {
  writeTemporaryFile(fileName: string, blob: Blob): Promise<FilePath>;
}

async function fetchBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) {
    throw new TransferError(response.status);
  }
  return response.blob();
}

/** Blobs in IndexedDB. Their handles are loaded up front, because `getUri` is synchronous. */
export async function createBrowserFileSystem(): Promise<BrowserFileSystem> {
  const store = createStore('social-story-files', 'files');
  const files = new Map<string, { blob: Blob; uri: string }>();
  for (const [path, blob] of await entries<string, Blob>(store)) {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(path: FilePath): Blob {
    const file = files.get(path);
    if (!file) {
      throw new Error(`file ${path} does not exist`);
    }
    return file.blob;
  }

  function listDescendants(directory: FilePath): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
    await set(path, blob, store);
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function remove(path: FilePath): Promise<void> {
    for (const removedPath of [path, ...listDescendants(path)]) {
      await del(removedPath, store);
      files.delete(removedPath);
    }
  }

  await remove(TEMPORARY_DIRECTORY);

  return {
    async writeTemporaryFile(fileName, blob) {
      const path: FilePath = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}/${fileName}`;
      await writeBlob(path, blob);
      return path;
    },
    remove,
    // An empty data URI fails to decode, as a missing file does on a phone.
    getUri: (path) => files.get(path)?.uri ?? 'data:,',
    getSize: async (path) => files.get(path)?.blob.size ?? null,
    listFileNames: async (directory) =>
      listDescendants(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    async readRange(path, offset, length) {
      const range = getBlob(path).slice(offset, offset + length);
      return new Uint8Array(await range.arrayBuffer());
    },
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    async writeChunks(path, produce) {
      const parts: Blob[] = [];
      await produce(async (chunk) => {
        parts.push(new Blob([chunk.slice()]));
      });
      await writeBlob(path, new Blob(parts));
    },
    copy: async (from, to) => writeBlob(to, getBlob(from)),
    async move(from, to) {
      await writeBlob(to, getBlob(from));
      await remove(from);
    },
    importFile: async (uri, to) => writeBlob(to, await fetchBlob(uri)),
    async upload(path, url, { contentType, signal }) {
      await fetchBlob(url, { method: 'PUT', headers: { 'Content-Type': contentType }, body: getBlob(path), signal });
    },
    download: async (url, to, { signal }) => writeBlob(to, await fetchBlob(url, { signal })),
  };
}
