import { makeObservable, observable, runInAction } from 'mobx';
import type { z } from 'zod';
import type { Services } from '../platform/services.ts';

const WRITE_DELAY_MS = 300;
const RETRY_DELAY_MS = 5000;
/** Followed by `<uuid>/<key>`. */
const UNREADABLE_COPY_PREFIX = 'unreadable/';

/** Validated JSON records in the key-value storage, with batched and retried writes. */
export class RecordStorage {
  hasFailedWrite = false;
  /** Keys whose value failed to load. Such a value is never overwritten without a copy. */
  readonly unreadableKeys = observable.set<string>();
  /** Those of `unreadableKeys` whose read failed. The value may be valid, and the next launch may load it. */
  readonly inaccessibleKeys = new Set<string>();

  readonly #services: Pick<Services, 'keyValueStorage' | 'createUuid'>;
  /** A value of `undefined` removes the key. */
  readonly #pendingWrites = new Map<string, { value: unknown }>();
  #unreadableCopyKeys = new Set<string>();
  #timer: ReturnType<typeof setTimeout> | undefined;
  #lastFlush: Promise<unknown> = Promise.resolve();

  constructor(services: Pick<Services, 'keyValueStorage' | 'createUuid'>) {
    this.#services = services;
    makeObservable(this, { hasFailedWrite: observable });
  }

  async load(): Promise<void> {
    this.#unreadableCopyKeys = new Set(await this.listKeys(UNREADABLE_COPY_PREFIX));
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.#services.keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** Returns undefined if the record is absent or unreadable. */
  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    try {
      const json = await this.#services.keyValueStorage.getItem(key).catch((error: unknown) => {
        this.inaccessibleKeys.add(key);
        throw error;
      });
      return json === null ? undefined : schema.parse(JSON.parse(json));
    } catch {
      runInAction(() => this.unreadableKeys.add(key));
      return undefined;
    }
  }

  hasUnreadableCopy(key: string): boolean {
    return this.#listUnreadableCopyKeys(key).length > 0;
  }

  /** `value` is serialized later, so it must not be mutated. */
  write(key: string, value: unknown): void {
    this.#pendingWrites.set(key, { value });
    this.#scheduleFlush(WRITE_DELAY_MS);
  }

  /** Also removes the copies of its unreadable values. */
  remove(key: string): void {
    this.write(key, undefined);
  }

  /** Resolves to whether every earlier write is on disk. Failed writes stay pending and are retried. */
  flush(): Promise<boolean> {
    const result = this.#lastFlush.then(() => this.#writePending());
    this.#lastFlush = result;
    return result;
  }

  /** For a step that must not run unless the earlier writes are on disk. */
  async flushOrThrow(): Promise<void> {
    if (!(await this.flush())) {
      throw new StorageWriteError();
    }
  }

  async close(): Promise<void> {
    await this.flush();
    this.#cancelScheduledFlush();
  }

  #scheduleFlush(delayMs: number): void {
    this.#timer ??= setTimeout(() => void this.flush(), delayMs);
  }

  #cancelScheduledFlush(): void {
    clearTimeout(this.#timer);
    this.#timer = undefined;
  }

  async #writePending(): Promise<boolean> {
    this.#cancelScheduledFlush();
    let hasFailedWrite = false;
    for (const [key, pendingWrite] of [...this.#pendingWrites]) {
      try {
        const { value } = pendingWrite;
        await (value === undefined ? this.#removeRecord(key) : this.#writeRecord(key, value));
        if (this.#pendingWrites.get(key) === pendingWrite) {
          this.#pendingWrites.delete(key);
        }
      } catch {
        hasFailedWrite = true;
      }
    }
    runInAction(() => (this.hasFailedWrite = hasFailedWrite));
    if (hasFailedWrite) {
      this.#scheduleFlush(RETRY_DELAY_MS);
    }
    return !hasFailedWrite;
  }

  async #writeRecord(key: string, value: unknown): Promise<void> {
    const { keyValueStorage, createUuid } = this.#services;
    if (this.unreadableKeys.has(key)) {
      const copyKey = `${UNREADABLE_COPY_PREFIX}${createUuid()}/${key}`;
      await keyValueStorage.setItem(copyKey, (await keyValueStorage.getItem(key)) ?? '');
      this.#unreadableCopyKeys.add(copyKey);
      this.#clearUnreadableState(key);
    }
    await keyValueStorage.setItem(key, JSON.stringify(value));
  }

  async #removeRecord(key: string): Promise<void> {
    const { keyValueStorage } = this.#services;
    for (const copyKey of this.#listUnreadableCopyKeys(key)) {
      await keyValueStorage.removeItem(copyKey);
      this.#unreadableCopyKeys.delete(copyKey);
    }
    await keyValueStorage.removeItem(key);
    this.#clearUnreadableState(key);
  }

  #listUnreadableCopyKeys(key: string): string[] {
    return [...this.#unreadableCopyKeys].filter((copyKey) => copyKey.endsWith(`/${key}`));
  }

  #clearUnreadableState(key: string): void {
    this.inaccessibleKeys.delete(key);
    runInAction(() => this.unreadableKeys.delete(key));
  }
}

export class StorageWriteError extends Error {
  constructor() {
    super('A pending write to keyValueStorage failed');
    this.name = 'StorageWriteError';
  }
}
