import type { Story } from '@social-story/core/story/story-schema.ts';
import { action, computed, makeObservable, observable } from 'mobx';

const MAX_UNDO_DEPTH = 200;

/** The earlier and the undone documents of one story. */
export class UndoHistory {
  readonly #undoStack = observable.array<Story>([], { deep: false });
  readonly #redoStack = observable.array<Story>([], { deep: false });
  #lastGroupKey: string | undefined;

  constructor() {
    makeObservable(this, {
      canUndo: computed,
      canRedo: computed,
      push: action,
      undo: action,
      redo: action,
      clear: action,
    });
  }

  get canUndo(): boolean {
    return this.#undoStack.length > 0;
  }

  get canRedo(): boolean {
    return this.#redoStack.length > 0;
  }

  /** Consecutive edits with the same `groupKey` are undone together. */
  push(previous: Story, groupKey?: string): void {
    if (groupKey === undefined || groupKey !== this.#lastGroupKey) {
      this.#undoStack.replace([...this.#undoStack, previous].slice(-MAX_UNDO_DEPTH));
      this.#redoStack.clear();
    }
    this.#lastGroupKey = groupKey;
  }

  undo(current: Story): Story | undefined {
    return this.#transfer(this.#undoStack, this.#redoStack, current);
  }

  redo(current: Story): Story | undefined {
    return this.#transfer(this.#redoStack, this.#undoStack, current);
  }

  clear(): void {
    this.#undoStack.clear();
    this.#redoStack.clear();
    this.#lastGroupKey = undefined;
  }

  #transfer(sourceStack: Story[], targetStack: Story[], current: Story): Story | undefined {
    const restored = sourceStack.pop();
    if (restored) {
      targetStack.push(current);
    }
    this.#lastGroupKey = undefined;
    return restored;
  }
}
