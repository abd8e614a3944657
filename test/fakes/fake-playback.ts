/** Items that keep playing until their signal aborts or `finishAll` is called. */
export class FakePlayback<Item> {
  readonly #entries = new Set<{ item: Item; finish(): void }>();

  listItems(): Item[] {
    return [...this.#entries].map(({ item }) => item);
  }

  play(item: Item, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const entry = {
        item,
        finish: (): void => {
          this.#entries.delete(entry);
          resolve();
        },
      };
      this.#entries.add(entry);
      signal.addEventListener('abort', entry.finish);
      if (signal.aborted) {
        entry.finish();
      }
    });
  }

  finishAll(): void {
    this.#entries.forEach((entry) => entry.finish());
  }
}
