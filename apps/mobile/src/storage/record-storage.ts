import { makeObservable, observable, runInAction } from 'mobx';
import type { z } from 'zod';
import type { Services } from '../platform/services.ts';

const WRITE_DELAY_MS = 300;
const RETRY_DELAY_MS = 5000;

/** Validated JSON records in the key-value storage, with batched and retried writes. */
export class RecordStorage {
  hasFailedWrite = false;
  /** Keys whose value failed to load. Such a value is never deleted or overwritten without a copy. */
  readonly unreadableKeys = observable.set<string>();

  readonly #services: Pick<Services, 'keyValueStorage' | 'createUuid'>;
  /** A value of `undefined` removes the key. */
  readonly #pendingWrites = new Map<string, { value: unknown }>();
  #timer: ReturnType<typeof setTimeout> | undefined;
  #lastFlush: Promise<unknown> = Promise.resolve();

  constructor(services: Pick<Services, 'keyValueStorage' | 'createUuid'>) {
    this.#services = services;
    makeObservable(this, { hasFailedWrite: observable });
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.#services.keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** Returns undefined if the record is absent or unreadable. */
  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    try {
      const json = await this.#services.keyValueStorage.getItem(key);
      return json === null ? undefined : schema.parse(JSON.parse(json));
    } catch {
      runInAction(() => this.unreadableKeys.add(key));
      return undefined;
    }
  }

  /** `value` is serialized later, so it must not be mutated. */
  write(key: string, value: unknown): void {
    this.#pendingWrites.set(key, { value });
    this.#scheduleFlush(WRITE_DELAY_MS);
  }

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
        await this.#writeRecord(key, pendingWrite.value);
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
      const unreadableJson = (await keyValueStorage.getItem(key)) ?? '';
      await keyValueStorage.setItem(`unreadable/${createUuid()}/${key}`, unreadableJson);
      runInAction(() => this.unreadableKeys.delete(key));
    }
    if (value === undefined) {
      await keyValueStorage.removeItem(key);
    } else {
      await keyValueStorage.setItem(key, JSON.stringify(value));
    }
  }
}

export class StorageWriteError extends Error {
  constructor() {
    super('A pending write to keyValueStorage failed');
    this.name = 'StorageWriteError';
  }
}
