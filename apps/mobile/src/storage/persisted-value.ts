import { observable, runInAction, type IObservableValue } from 'mobx';
import type { z } from 'zod';
import type { RecordStorage } from './record-storage.ts';

/** One observable, immutable value, stored under `key`. */
export class PersistedValue<Value> {
  readonly #value: IObservableValue<Value>;
  readonly #storage: RecordStorage;
  readonly #key: string;
  readonly #schema: z.ZodType<Value>;

  constructor(storage: RecordStorage, key: string, schema: z.ZodType<Value>, defaultValue: Value) {
    this.#value = observable.box(defaultValue, { deep: false });
    this.#storage = storage;
    this.#key = key;
    this.#schema = schema;
  }

  async load(): Promise<void> {
    const value = await this.#storage.read(this.#key, this.#schema);
    if (value !== undefined) {
      runInAction(() => this.#value.set(value));
    }
  }

  get(): Value {
    return this.#value.get();
  }

  set(value: Value): void {
    this.#storage.write(this.#key, value);
    runInAction(() => this.#value.set(value));
  }

  update(changes: Partial<Value>): void {
    this.set({ ...this.get(), ...changes });
  }
}
