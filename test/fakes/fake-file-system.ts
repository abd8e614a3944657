import {
  TransferError,
  type FilePath,
  type FileSystem,
  type WriteChunk,
} from '@social-story/mobile/platform/file-system.ts';

export class FakeFileSystem implements FileSystem {
  readonly files = new Map<FilePath, Uint8Array>();
  /** Other apps' files by URI, for `importFile`. */
  readonly foreignFiles = new Map<string, Uint8Array>();
  isDiskFull = false;
  readonly #fetch: typeof fetch;

  constructor(deviceFetch: typeof fetch) {
    this.#fetch = deviceFetch;
  }

  getUri(path: FilePath): string {
    return `file:///${path}`;
  }

  async getSize(path: FilePath): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async listFileNames(directory: FilePath): Promise<string[]> {
    return this.#listDescendants(directory)
      .map((path) => path.slice(directory.length + 1))
      .filter((name) => !name.includes('/'));
  }

  async readBytes(path: FilePath): Promise<Uint8Array> {
    return this.#getBytes(path).slice();
  }

  async readRange(path: FilePath, offset: number, length: number): Promise<Uint8Array> {
    return this.#getBytes(path).slice(offset, offset + length);
  }

  async writeBytes(path: FilePath, bytes: Uint8Array): Promise<void> {
    if (this.isDiskFull) {
      throw new Error(`cannot write ${path}: no space left on device`);
    }
    this.files.set(path, new Uint8Array(bytes));
  }

  async writeChunks(path: FilePath, produce: (writeChunk: WriteChunk) => Promise<void>): Promise<void> {
    const chunks: Uint8Array[] = [];
    await produce(async (chunk) => {
      chunks.push(new Uint8Array(chunk));
    });
    await this.writeBytes(path, Buffer.concat(chunks));
  }

  async copy(from: FilePath, to: FilePath): Promise<void> {
    await this.writeBytes(to, this.#getBytes(from));
  }

  /** A rename needs no free space, so it succeeds on a full disk. */
  async move(from: FilePath, to: FilePath): Promise<void> {
    const bytes = this.#getBytes(from);
    this.files.delete(from);
    this.files.set(to, bytes);
  }

  async remove(path: FilePath): Promise<void> {
    for (const removedPath of [path, ...this.#listDescendants(path)]) {
      this.files.delete(removedPath);
    }
  }

  async importFile(uri: string, to: FilePath): Promise<void> {
    const bytes = this.foreignFiles.get(uri);
    if (!bytes) {
      throw new Error(`uri ${uri} is not in foreignFiles`);
    }
    await this.writeBytes(to, bytes);
  }

  async upload(path: FilePath, url: string, options: { contentType: string; signal: AbortSignal }): Promise<void> {
    await this.#transfer(url, {
      method: 'PUT',
      headers: { 'Content-Type': options.contentType },
      body: this.#getBytes(path).slice(),
      signal: options.signal,
    });
  }

  async download(url: string, to: FilePath, { signal }: { signal: AbortSignal }): Promise<void> {
    await this.writeBytes(to, await this.#transfer(url, { signal }));
  }

  async #transfer(url: string, init: RequestInit): Promise<Uint8Array> {
    const response = await this.#fetch(url, init);
    const body = new Uint8Array(await response.arrayBuffer());
    if (!response.ok) {
      throw new TransferError(response.status);
    }
    return body;
  }

  #getBytes(path: FilePath): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`file ${path} does not exist`);
    }
    return bytes;
  }

  #listDescendants(directory: FilePath): FilePath[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
}
