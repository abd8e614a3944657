import type { Network } from '@social-story/mobile/platform/network.ts';

export class FakeNetwork implements Network {
  isOnline = true;
  readonly #listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.#listeners.add(listener);
    listener(this.isOnline);
    return () => this.#listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.#listeners.forEach((listener) => listener(isOnline));
  }
}
