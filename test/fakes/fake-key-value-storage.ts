import type { KeyValueStorage } from '@social-story/mobile/platform/key-value-storage.ts';

/** Also serves as the fake SecureStorage. */
export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  isFailingWrites = false;
  failingReadKey: string | undefined;

  async getItem(key: string): Promise<string | null> {
    if (key === this.failingReadKey) {
      throw new Error(`cannot read key ${key}: it is the failingReadKey`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.#assertWritable(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.#assertWritable(key);
    this.items.delete(key);
  }

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.items.keys()];
  }

  #assertWritable(key: string): void {
    if (this.isFailingWrites) {
      throw new Error(`cannot write key ${key}: isFailingWrites is set`);
    }
  }
}
