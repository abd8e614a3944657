import { findStarterStory } from '@social-story/core/starters/starter-stories.ts';
import { assertValidEdit } from '@social-story/core/story/assert-valid-edit.ts';
import { stampChanges } from '@social-story/core/story/stamp-changes.ts';
import { storySchema, type Story } from '@social-story/core/story/story-schema.ts';
import { computed, makeObservable, observable, runInAction, type IComputedValue } from 'mobx';
import type { Services } from '../platform/services.ts';
import { PersistedMap } from './persisted-map.ts';
import type { RecordStorage } from './record-storage.ts';
import type { SessionStore } from './session-store.ts';
import {
  isLinkedTo,
  packRecord,
  storyRecordSchema,
  type LinkedRecord,
  type StoryRecord,
  type StoryRole,
  type SyncMetadata,
} from './story-record.ts';
import { UndoHistory } from './undo-history.ts';

const KEY_PREFIX = 'story/';

/**
 * The only writer of story records. A story that was shared with an account is hidden unless that account has the
 * current or expired session. Its record is kept, because it may hold unsent edits.
 */
export class StoryStore {
  /** Increases when the user adds or edits a story, and not when sync does. */
  editCount = 0;

  readonly #storage: RecordStorage;
  readonly #records: PersistedMap<StoryRecord>;
  readonly #undoHistories = new Map<string, UndoHistory>();
  readonly #clock: Services['clock'];
  readonly #accountId: IComputedValue<string | undefined>;

  constructor(storage: RecordStorage, clock: Services['clock'], session: SessionStore) {
    this.#storage = storage;
    this.#records = new PersistedMap(storage, KEY_PREFIX, storyRecordSchema, packRecord);
    this.#clock = clock;
    this.#accountId = computed(() => (session.account ?? session.expiredAccount)?.id);
    makeObservable(this, { editCount: observable });
  }

  load(): Promise<void> {
    return this.#records.load();
  }

  countUnreadableRecords(): number {
    return [...this.#storage.unreadableKeys].filter((key) => key.startsWith(KEY_PREFIX)).length;
  }

  /** Such a record may hold unsent edits that the next launch can read, so neither a pull nor a restore replaces it. */
  hasInaccessibleRecord(storyId: string): boolean {
    return this.#storage.inaccessibleKeys.has(KEY_PREFIX + storyId);
  }

  /** True if a pull or a restore replaced a record of the story that had failed validation. */
  hasUnreadableCopy(storyId: string): boolean {
    return this.#storage.hasUnreadableCopy(KEY_PREFIX + storyId);
  }

  listRecords(): StoryRecord[] {
    return this.#records.list().filter((record) => this.#isVisible(record));
  }

  /** The records that sync under `accountId`, whether or not it is signed in. */
  listLinkedRecords(accountId: string): LinkedRecord[] {
    return this.#records.list().filter((record) => isLinkedTo(record, accountId));
  }

  findRecord(storyId: string): StoryRecord | undefined {
    const record = this.#records.get(storyId);
    return record && this.#isVisible(record) ? record : undefined;
  }

  findRecordIncludingHidden(storyId: string): StoryRecord | undefined {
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
    this.#addRecord({ local: story, sync: null });
  }

  /** Adds a story from a backup under its old id. If that id is deleted or taken on the server, sync assigns a new one. */
  addRestoredStory(story: Story): void {
    this.#addRecord({ local: { ...story, ownerId: null }, sync: null, restoredFromId: story.id });
  }

  hasStoryOrRestoredCopy(storyId: string): boolean {
    return this.#hasStoryId(storyId) || this.#records.list().some(({ restoredFromId }) => restoredFromId === storyId);
  }

  /** Writes a record for sync. The undo history is cleared, because its documents lack the remote edits. */
  replaceRecord(record: StoryRecord): void {
    runInAction(() => {
      this.#records.set(record.local.id, record);
      this.#undoHistories.get(record.local.id)?.clear();
    });
  }

  /** Links an own story to an account, or with null makes it local. */
  setOwnerMetadata(storyId: string, sync: SyncMetadata | null): void {
    const record = this.#getRecord(storyId);
    this.#records.set(storyId, { ...record, local: { ...record.local, ownerId: sync?.accountId ?? null }, sync });
  }

  updateSyncMetadata(storyId: string, changes: Partial<SyncMetadata>): void {
    const record = this.#getRecord(storyId);
    if (!record.sync) {
      throw new Error(`storyId ${storyId} has no sync metadata`);
    }
    this.#records.set(storyId, { ...record, sync: { ...record.sync, ...changes } });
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

  #isVisible({ sync }: StoryRecord): boolean {
    return sync === null || sync.role === 'owner' || sync.accountId === this.#accountId.get();
  }

  #hasStoryId(storyId: string): boolean {
    const hasRecord = this.#records.get(storyId) !== undefined || this.hasInaccessibleRecord(storyId);
    return hasRecord || findStarterStory(storyId) !== undefined;
  }

  #addRecord(record: StoryRecord): void {
    if (this.#hasStoryId(record.local.id)) {
      throw new Error(`storyId ${record.local.id} already exists`);
    }
    this.#saveUserChange({ ...record, local: storySchema.parse(record.local) });
  }

  #saveUserChange(record: StoryRecord): void {
    runInAction(() => {
      this.#records.set(record.local.id, record);
      this.editCount++;
    });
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
    // An undo toast can outlive the story, or the user's role in it.
    if (!record || record.sync?.role === 'viewer') {
      return;
    }
    const restored = takeDocument(this.getUndoHistory(storyId), record.local);
    if (restored) {
      // ownerId is set by sync, not by an edit.
      this.#saveEdit(record, { ...restored, ownerId: record.local.ownerId });
    }
  }

  #saveEdit(record: StoryRecord, edited: Story): void {
    if (record.sync?.role === 'viewer') {
      throw new Error(`storyId ${edited.id} is read-only for role viewer`);
    }
    const local = stampChanges(record.local, edited, this.#clock.now().toISOString());
    // An invalid document would make the whole story unreadable at the next launch.
    assertValidEdit(record.local, local);
    this.#saveUserChange({ ...record, local });
  }
}
