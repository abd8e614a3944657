import { z } from 'zod';
import { PersistedMap } from './persisted-map.ts';
import type { RecordStorage } from './record-storage.ts';

/** Device-only items that belong to a story (readings, reminders), stored as one record per story. */
export class StoryItemStore<Item extends { id: string; storyId: string }> {
  readonly #itemsByStoryId: PersistedMap<Item[]>;

  constructor(storage: RecordStorage, keyPrefix: string, itemSchema: z.ZodType<Item>) {
    this.#itemsByStoryId = new PersistedMap(storage, keyPrefix, z.array(itemSchema));
  }

  load(): Promise<void> {
    return this.#itemsByStoryId.load();
  }

  listAllItems(): Item[] {
    return this.#itemsByStoryId.list().flat();
  }

  listItems(storyId: string): Item[] {
    return this.#itemsByStoryId.get(storyId) ?? [];
  }

  /** Appends `item`, or replaces the item that has its id. */
  saveItem(item: Item): void {
    const items = this.listItems(item.storyId);
    const itemIndex = items.findIndex(({ id }) => id === item.id);
    this.#itemsByStoryId.set(item.storyId, itemIndex === -1 ? [...items, item] : items.with(itemIndex, item));
  }

  removeItem(item: Item): void {
    const otherItems = this.listItems(item.storyId).filter(({ id }) => id !== item.id);
    this.#itemsByStoryId.set(item.storyId, otherItems);
  }

  removeStoryItems(storyId: string): void {
    this.#itemsByStoryId.delete(storyId);
  }
}
