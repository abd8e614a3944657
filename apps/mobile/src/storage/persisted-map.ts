import { identity } from 'es-toolkit';
import { observable, runInAction } from 'mobx';
import type { z } from 'zod';
import type { RecordStorage } from './record-storage.ts';

/** An observable map of immutable values, stored as one record per id under `keyPrefix`. */
export class PersistedMap<Value> {
  readonly #values = observable.map<string, Value>(undefined, { deep: false });
  readonly #storage: RecordStorage;
  readonly #keyPrefix: string;
  readonly #schema: z.ZodType<Value>;
  readonly #encodeValue: (value: Value) => unknown;

  /** `encodeValue` returns the stored form of a value, which `schema` parses. */
  constructor(
    storage: RecordStorage,
    keyPrefix: string,
    schema: z.ZodType<Value>,
    encodeValue: (value: Value) => unknown = identity,
  ) {
    this.#storage = storage;
    this.#keyPrefix = keyPrefix;
    this.#schema = schema;
    this.#encodeValue = encodeValue;
  }

  async load(): Promise<void> {
    const keys = await this.#storage.listKeys(this.#keyPrefix);
    await Promise.all(
      keys.map(async (key) => {
        const value = await this.#storage.read(key, this.#schema);
        if (value !== undefined) {
          runInAction(() => this.#values.set(key.slice(this.#keyPrefix.length), value));
        }
      }),
    );
  }

  get(id: string): Value | undefined {
    return this.#values.get(id);
  }

  list(): Value[] {
    return [...this.#values.values()];
  }

  set(id: string, value: Value): void {
    // Encoded once per batched write, not once per call.
    this.#storage.write(this.#keyPrefix + id, { toJSON: () => this.#encodeValue(value) });
    runInAction(() => this.#values.set(id, value));
  }

  delete(id: string): void {
    this.#storage.remove(this.#keyPrefix + id);
    runInAction(() => this.#values.delete(id));
  }
}
