import type { SentenceLocation } from '@social-story/core/story/edit-sentences.ts';
import { action, computed, makeObservable, observableRef } from 'mobx';
import { z } from 'zod';
import { PersistedMap } from './persisted-map.ts';
import { PersistedValue } from './persisted-value.ts';
import type { RecordStorage } from './record-storage.ts';
import type { SessionStore } from './session-store.ts';

const accountStateSchema = z.object({
  /** The sync switch of this device. Null until its user has chosen. */
  isEnabled: z.boolean().nullable().default(null),
  /** `isEnabled` has yet to be recorded in `Account.syncEnabled`. */
  isSwitchUnsent: z.boolean().default(false),
});
type AccountState = z.infer<typeof accountStateSchema>;
const INITIAL_ACCOUNT_STATE = accountStateSchema.parse({});

/** A deletion by the owner, or a member's departure, that the server has not confirmed. */
const tombstoneSchema = z.object({ accountId: z.uuid(), storyId: z.uuid(), kind: z.enum(['delete', 'leave']) });
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** Something that sync did to a story, shown until the user dismisses it. */
const noticeSchema = z.object({
  storyId: z.uuid(),
  accountId: z.uuid(),
  title: z.string(),
  kind: z.enum(['revoked', 'editsRejected', 'editsKept']),
});
export type SyncNotice = z.infer<typeof noticeSchema>;

interface AccountStoryId {
  accountId: string;
  storyId: string;
}

function getKey({ accountId, storyId }: AccountStoryId): string {
  return `${accountId}/${storyId}`;
}

/** The sync state that is not part of a story's record. */
export class SyncStore {
  /** The sentence that is being typed. A pull that would change it is postponed. */
  typedSentence: (SentenceLocation & { storyId: string }) | null = null;
  /** The code of an invitation that was opened and is not yet accepted or declined. */
  readonly pendingInviteCode: PersistedValue<string | null>;

  readonly #session: SessionStore;
  readonly #accountStates: PersistedMap<AccountState>;
  readonly #lastSyncTimes: PersistedMap<string>;
  readonly #tombstones: PersistedMap<Tombstone>;
  readonly #notices: PersistedMap<SyncNotice>;

  constructor(storage: RecordStorage, session: SessionStore) {
    this.#session = session;
    this.pendingInviteCode = new PersistedValue(storage, 'pending-invite-code', z.string().nullable(), null);
    this.#accountStates = new PersistedMap(storage, 'sync-account/', accountStateSchema);
    this.#lastSyncTimes = new PersistedMap(storage, 'sync-time/', z.iso.datetime());
    this.#tombstones = new PersistedMap(storage, 'sync-tombstone/', tombstoneSchema);
    this.#notices = new PersistedMap(storage, 'sync-notice/', noticeSchema);
    makeObservable(this, {
      typedSentence: observableRef,
      accountId: computed,
      isEnabled: computed,
      setTypedSentence: action,
    });
  }

  async load(): Promise<void> {
    const stores = [this.pendingInviteCode, this.#accountStates, this.#lastSyncTimes, this.#tombstones, this.#notices];
    await Promise.all(stores.map((store) => store.load()));
  }

  /** The signed-in account's id. Unlike `session.account`, it does not change each time the account is fetched. */
  get accountId(): string | undefined {
    return this.#session.account?.id;
  }

  /** The signed-in account's sync switch. */
  get isEnabled(): boolean {
    return this.accountId !== undefined && this.getAccountState(this.accountId).isEnabled === true;
  }

  setTypedSentence(typedSentence: SyncStore['typedSentence']): void {
    this.typedSentence = typedSentence;
  }

  getAccountState(accountId: string): AccountState {
    return this.#accountStates.get(accountId) ?? INITIAL_ACCOUNT_STATE;
  }

  setSwitch(accountId: string, isEnabled: boolean): void {
    this.updateAccountState(accountId, { isEnabled, isSwitchUnsent: true });
  }

  updateAccountState(accountId: string, changes: Partial<AccountState>): void {
    this.#accountStates.set(accountId, { ...this.getAccountState(accountId), ...changes });
  }

  findLastSyncTime(accountId: string): string | undefined {
    return this.#lastSyncTimes.get(accountId);
  }

  setLastSyncTime(accountId: string, syncedAt: string): void {
    this.#lastSyncTimes.set(accountId, syncedAt);
  }

  /** Tombstones are kept for the account's next session. */
  clearAccountState(accountId: string): void {
    this.#accountStates.delete(accountId);
    this.#lastSyncTimes.delete(accountId);
    for (const notice of this.listNotices(accountId)) {
      this.removeNotice(notice);
    }
  }

  listTombstones(accountId = this.accountId): Tombstone[] {
    return this.#tombstones.list().filter((tombstone) => tombstone.accountId === accountId);
  }

  hasTombstone(id: AccountStoryId): boolean {
    return this.#tombstones.get(getKey(id)) !== undefined;
  }

  addTombstone(tombstone: Tombstone): void {
    this.#tombstones.set(getKey(tombstone), tombstone);
  }

  removeTombstone(id: AccountStoryId): void {
    this.#tombstones.delete(getKey(id));
  }

  listNotices(accountId: string): SyncNotice[] {
    return this.#notices.list().filter((notice) => notice.accountId === accountId);
  }

  addNotice(notice: SyncNotice): void {
    this.#notices.set(getKey(notice), notice);
  }

  removeNotice(id: AccountStoryId): void {
    this.#notices.delete(getKey(id));
  }
}
