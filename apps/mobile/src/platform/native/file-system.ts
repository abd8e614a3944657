import { attempt } from 'es-toolkit';
import { Directory, File, FileMode } from 'expo-file-system';
import { TEMPORARY_DIRECTORY, TransferError, type FilePath, type FileSystem } from '../file-system.ts';
import { createParentDirectory, createTemporaryPath, moveUri, removeUri, resolveUri } from './file-uris.ts';

/** `downloadFileAsync` reports the HTTP status only in its error message. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function getFile(path: FilePath): File {
  return new File(resolveUri(path));
}

function listFiles(path: FilePath): File[] {
  const directory = new Directory(resolveUri(path));
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

/** iOS delivers an opened file as a copy in Inbox and never removes it. An app may not delete the directory itself. */
function removeInboxFiles(): void {
  for (const file of listFiles('documents/Inbox')) {
    file.delete();
  }
}

/** Lets `write` fill a temporary file, and moves that to `path` only if `write` succeeds. */
async function writeAtomically(path: FilePath, write: (temporaryFile: File) => Promise<unknown>): Promise<void> {
  const temporaryFile = getFile(createTemporaryPath('part'));
  createParentDirectory(temporaryFile);
  try {
    await write(temporaryFile);
    await moveUri(temporaryFile.uri, path);
  } catch (error) {
    removeUri(temporaryFile.uri);
    throw error;
  }
}

export function createNativeFileSystem(): FileSystem {
  // A failed clean-up must not stop the app from starting.
  attempt(() => removeUri(resolveUri(TEMPORARY_DIRECTORY)));

  return {
    getUri: resolveUri,

    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    listFileNames: async (path) => listFiles(path).map((file) => file.name),

    readBytes: async (path) => getFile(path).bytes(),

    async readRange(path, offset, length) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    writeBytes: (path, bytes) => writeAtomically(path, (temporaryFile) => temporaryFile.write(bytes)),

    writeChunks: (path, produce) =>
      writeAtomically(path, async (temporaryFile) => {
        temporaryFile.create();
        const handle = temporaryFile.open(FileMode.WriteOnly);
        try {
          await produce((chunk) => handle.writeBytes(chunk));
        } finally {
          handle.close();
        }
      }),

    copy: (from, to) => writeAtomically(to, (temporaryFile) => getFile(from).copy(temporaryFile)),

    move: async (from, to) => moveUri(resolveUri(from), to),

    remove: async (path) => removeUri(resolveUri(path)),

    async importFile(uri, to) {
      await writeAtomically(to, (temporaryFile) => new File(uri).copy(temporaryFile));
      // A failed clean-up must not fail the import.
      attempt(removeInboxFiles);
    },

    async upload(path, url, { contentType, signal }) {
      const { status } = await getFile(path).upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': contentType },
        sessionType: 'foreground',
        signal,
      });
      if (status < 200 || status > 299) {
        throw new TransferError(status);
      }
    },

    async download(url, to, { signal }) {
      try {
        await writeAtomically(to, (temporaryFile) => File.downloadFileAsync(url, temporaryFile, { signal }));
      } catch (error) {
        const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
        throw status ? new TransferError(Number(status)) : error;
      }
    },
  };
}
