import type { AppLifecycle } from '@social-story/mobile/platform/app-lifecycle.ts';

export class FakeAppLifecycle implements AppLifecycle {
  readonly #listeners = new Set<(isForeground: boolean) => void>();

  subscribe(listener: (isForeground: boolean) => void): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  setForeground(isForeground: boolean): void {
    this.#listeners.forEach((listener) => listener(isForeground));
  }
}
