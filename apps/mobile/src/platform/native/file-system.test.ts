import { Directory, File } from 'expo-file-system';
import type { FileSystem } from '../file-system.ts';
import { createNativeFileSystem } from './file-system.ts';

// expo-file-system runs on the in-memory native module that it ships for jest.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const MEDIA_URL = 'https://api.invalid/media';
const bytes = Uint8Array.of(1, 2, 3, 4, 5);
const { signal } = new AbortController();
let fileSystem: FileSystem;

function throwPermissionError(): never {
  throw new Error('permission denied');
}

beforeEach(async () => {
  jest.restoreAllMocks();
  fileSystem = createNativeFileSystem();
  await fileSystem.remove('documents/media');
  await fileSystem.writeBytes('documents/media/a.jpg', bytes);
});

test.each([
  ['documents/media/a.jpg', 'file:///mock/document/media/a.jpg'],
  ['cache/100% #1?.pdf', 'file:///mock/cache/100%25%20%231%3F.pdf'],
] as const)('resolves %s', (path, expected) => {
  expect(fileSystem.getUri(path)).toBe(expected);
});

test('rejects a path that leaves its root', async () => {
  await expect(fileSystem.remove('cache/../document')).rejects.toThrow('leaves its root');
});

test.each([
  ['documents/media/a.jpg', 5],
  ['documents/media/missing.jpg', null],
] as const)('reports the size of %s as %s', async (path, expected) => {
  expect(await fileSystem.getSize(path)).toBe(expected);
});

test('lists files without subdirectories', async () => {
  await fileSystem.writeBytes('documents/media/nested/b.jpg', bytes);

  expect(await fileSystem.listFileNames('documents/media')).toEqual(['a.jpg']);
});

test('lists nothing for a missing directory', async () => {
  expect(await fileSystem.listFileNames('documents/missing')).toEqual([]);
});

test('reads a range up to the end of the file', async () => {
  expect([...(await fileSystem.readRange('documents/media/a.jpg', 3, 10))]).toEqual([4, 5]);
});

test('replaces a file with the written chunks', async () => {
  await fileSystem.writeChunks('documents/media/a.jpg', async (writeChunk) => {
    await writeChunk(Uint8Array.of(7));
    await writeChunk(Uint8Array.of(8, 9));
  });

  expect([...(await fileSystem.readBytes('documents/media/a.jpg'))]).toEqual([7, 8, 9]);
});

test('changes no file when a chunked write fails', async () => {
  const write = fileSystem.writeChunks('documents/media/a.jpg', async (writeChunk) => {
    await writeChunk(Uint8Array.of(7));
    throw new Error('cancelled');
  });

  await expect(write).rejects.toThrow('cancelled');
  expect(await fileSystem.getSize('documents/media/a.jpg')).toBe(5);
  expect(await fileSystem.listFileNames('cache/temporary')).toEqual([]);
});

test.each([
  ['copy', 5],
  ['move', null],
] as const)('%s creates the parent directories', async (method, expectedSourceSize) => {
  await fileSystem[method]('documents/media/a.jpg', 'documents/media/x/y/b.jpg');

  expect(await fileSystem.getSize('documents/media/x/y/b.jpg')).toBe(5);
  expect(await fileSystem.getSize('documents/media/a.jpg')).toBe(expectedSourceSize);
});

test.each(['documents/media', 'documents/media/a.jpg'] as const)('removes %s idempotently', async (path) => {
  await fileSystem.remove(path);
  await fileSystem.remove(path);

  expect(await fileSystem.getSize('documents/media/a.jpg')).toBeNull();
});

test('empties the temporary directory at start-up', async () => {
  await fileSystem.writeBytes('cache/temporary/story.pdf', bytes);

  expect(await createNativeFileSystem().getSize('cache/temporary/story.pdf')).toBeNull();
});

test('takes an opened file out of the iOS inbox, which cannot be deleted itself', async () => {
  await fileSystem.writeBytes('documents/Inbox/story.zip', bytes);
  jest.spyOn(Directory.prototype, 'delete').mockImplementation(throwPermissionError);

  await fileSystem.importFile('file:///mock/document/Inbox/story.zip', 'cache/story.zip');

  expect(await fileSystem.getSize('cache/story.zip')).toBe(5);
  expect(await fileSystem.listFileNames('documents/Inbox')).toEqual([]);
});

test('imports an opened file whose inbox copy cannot be deleted', async () => {
  await fileSystem.writeBytes('documents/Inbox/locked.zip', bytes);
  jest.spyOn(File.prototype, 'delete').mockImplementation(throwPermissionError);

  await fileSystem.importFile('file:///mock/document/Inbox/locked.zip', 'cache/locked.zip');

  expect(await fileSystem.getSize('cache/locked.zip')).toBe(5);
});

test('uploads with PUT in a foreground session', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 204, body: '', headers: {} });

  await fileSystem.upload('documents/media/a.jpg', MEDIA_URL, { contentType: 'image/jpeg', signal });

  expect(upload).toHaveBeenCalledWith(MEDIA_URL, {
    httpMethod: 'PUT',
    sessionType: 'foreground',
    headers: { 'Content-Type': 'image/jpeg' },
    signal,
  });
});

test('rejects an upload that the server refuses', async () => {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: '', headers: {} });

  const upload = fileSystem.upload('documents/media/a.jpg', MEDIA_URL, { contentType: 'image/jpeg', signal });

  await expect(upload).rejects.toMatchObject({ name: 'TransferError', status: 413 });
});

test('downloads to the target', async () => {
  await fileSystem.download(MEDIA_URL, 'documents/media/b.jpg', { signal });

  expect(await fileSystem.listFileNames('documents/media')).toEqual(['a.jpg', 'b.jpg']);
});

test('leaves no partial download at the target', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    await new File(destination.uri).write(bytes);
    throw new Error('connection reset');
  });

  await expect(fileSystem.download(MEDIA_URL, 'documents/media/b.jpg', { signal })).rejects.toThrow('connection reset');
  expect(await fileSystem.getSize('documents/media/b.jpg')).toBeNull();
});

test.each(['response has status 404', 'response has status: 404'])('reads the status from "%s"', async (message) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(`Unable to download a file: ${message}`));

  const download = fileSystem.download(MEDIA_URL, 'documents/media/b.jpg', { signal });

  await expect(download).rejects.toMatchObject({ name: 'TransferError', status: 404 });
});
