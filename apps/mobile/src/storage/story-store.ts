import { findStarterStory } from '@social-story/core/starters/starter-stories.ts';
import { stampChanges } from '@social-story/core/story/stamp-changes.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import type { Services } from '../platform/services.ts';
import { PersistedMap } from './persisted-map.ts';
import type { RecordStorage } from './record-storage.ts';
import { storyRecordSchema, type StoryRecord, type StoryRole } from './story-record.ts';
import { UndoHistory } from './undo-history.ts';

/** The only writer of story records. */
export class StoryStore {
  readonly #records: PersistedMap<StoryRecord>;
  readonly #undoHistories = new Map<string, UndoHistory>();
  readonly #clock: Services['clock'];

  constructor(storage: RecordStorage, clock: Services['clock']) {
    this.#records = new PersistedMap(storage, 'story/', storyRecordSchema);
    this.#clock = clock;
  }

  load(): Promise<void> {
    return this.#records.load();
  }

  countUnreadableRecords(): number {
    return this.#records.countUnreadable();
  }

  listRecords(): StoryRecord[] {
    return this.#records.list();
  }

  findRecord(storyId: string): StoryRecord | undefined {
    return this.#records.get(storyId);
  }

  /** Finds a stored story or a bundled starter story. */
  findStory(storyId: string): Story | undefined {
    return this.findRecord(storyId)?.local ?? findStarterStory(storyId);
  }

  getRole(storyId: string): StoryRole {
    return this.findRecord(storyId)?.sync?.role ?? 'owner';
  }

  addStory(story: Story): void {
    if (this.findStory(story.id)) {
      throw new Error(`storyId ${story.id} already exists`);
    }
    this.#records.set(story.id, storyRecordSchema.parse({ local: story, sync: null }));
  }

  /** Applies one of the user's edits as an undoable step. See `UndoHistory.push` for `undoGroupKey`. */
  editStory(storyId: string, edit: (story: Story) => Story, undoGroupKey?: string): void {
    const record = this.#getRecord(storyId);
    const edited = edit(record.local);
    if (edited !== record.local) {
      this.#saveEdit(record, edited);
      this.getUndoHistory(storyId).push(record.local, undoGroupKey);
    }
  }

  undoEdit(storyId: string): void {
    this.#restoreDocument(storyId, (history, current) => history.undo(current));
  }

  redoEdit(storyId: string): void {
    this.#restoreDocument(storyId, (history, current) => history.redo(current));
  }

  getUndoHistory(storyId: string): UndoHistory {
    const history = this.#undoHistories.get(storyId) ?? new UndoHistory();
    this.#undoHistories.set(storyId, history);
    return history;
  }

  removeRecord(storyId: string): void {
    this.#records.delete(storyId);
    this.#undoHistories.delete(storyId);
  }

  #getRecord(storyId: string): StoryRecord {
    const record = this.findRecord(storyId);
    if (!record) {
      throw new Error(`storyId ${storyId} not found`);
    }
    return record;
  }

  #restoreDocument(storyId: string, takeDocument: (history: UndoHistory, current: Story) => Story | undefined): void {
    const record = this.findRecord(storyId);
    const restored = record && takeDocument(this.getUndoHistory(storyId), record.local);
    if (record && restored) {
      // ownerId is set by sync, not by an edit.
      this.#saveEdit(record, { ...restored, ownerId: record.local.ownerId });
    }
  }

  #saveEdit(record: StoryRecord, edited: Story): void {
    if (record.sync?.role === 'viewer') {
      throw new Error(`storyId ${edited.id} is read-only for role viewer`);
    }
    const local = stampChanges(record.local, edited, this.#clock.now().toISOString());
    this.#records.set(local.id, { ...record, local });
  }
}
