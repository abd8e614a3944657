import { findStarterStory } from '@social-story/core/starters/starter-stories.ts';
import { copyStory } from '@social-story/core/story/copy-story.ts';
import { StoryLimitError } from '@social-story/core/story/limits.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { action, computed, makeObservable, observable } from 'mobx';
import { getErrorMessage } from '../../components/error-message.ts';
import type { UndoHistory } from '../../storage/undo-history.ts';
import type { Dependencies } from '../../use-cases/dependencies.ts';

export interface EditorDependencies extends Pick<Dependencies, 'services' | 'stores'> {
  showMessage: (message: string) => void;
}

/** Applies Studio's edits to one story. A starter story is copied to the library by the first edit. */
export class StoryEditor {
  storyId: string;

  readonly #dependencies: EditorDependencies;

  constructor(dependencies: EditorDependencies, storyId: string) {
    this.storyId = storyId;
    this.#dependencies = dependencies;
    makeObservable(this, {
      storyId: observable,
      isAiWritten: computed,
      isReadOnly: computed,
      getEditableStoryId: action,
      applyEdit: action,
    });
  }

  /** Undefined once the story has been deleted. */
  get story(): Story | undefined {
    return this.#dependencies.stores.stories.findStory(this.storyId);
  }

  get isStarter(): boolean {
    return findStarterStory(this.storyId) !== undefined;
  }

  get isAiWritten(): boolean {
    return this.story?.writer === 'cloud' || this.story?.writer === 'device';
  }

  get isReadOnly(): boolean {
    return this.#dependencies.stores.stories.getRole(this.storyId) === 'viewer';
  }

  get undoHistory(): UndoHistory {
    return this.#dependencies.stores.stories.getUndoHistory(this.storyId);
  }

  getEditableStoryId(): string {
    const { services, stores, showMessage } = this.#dependencies;
    const starter = findStarterStory(this.storyId);
    if (starter) {
      const copy = { ...copyStory(starter, services), templateId: starter.id };
      stores.stories.addStory(copy);
      this.storyId = copy.id;
      showMessage('This is now your own copy. It is in your Library under Mine.');
    }
    return this.storyId;
  }

  /** An edit past a limit changes nothing and shows the limit. */
  applyEdit(edit: (story: Story) => Story, undoGroupKey?: string): void {
    try {
      this.#dependencies.stores.stories.editStory(this.getEditableStoryId(), edit, undoGroupKey);
    } catch (error) {
      if (!(error instanceof StoryLimitError)) {
        throw error;
      }
      this.#dependencies.showMessage(getErrorMessage(error));
    }
  }

  undoEdit(): void {
    this.#dependencies.stores.stories.undoEdit(this.storyId);
  }

  redoEdit(): void {
    this.#dependencies.stores.stories.redoEdit(this.storyId);
  }
}
