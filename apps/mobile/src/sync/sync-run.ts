import type { ApiClient } from '../api/api-client.ts';
import { hasErrorCode } from '../api/api-error.ts';
import type { Stores } from '../storage/load-stores.ts';
import { isLinkedTo, type LinkedRecord } from '../storage/story-record.ts';
import type { SyncNotice } from '../storage/sync-store.ts';
import type { Dependencies } from '../use-cases/dependencies.ts';
import type { RejectionReason, SyncStatus } from './sync-status.ts';

const REJECTION_RETRY_DELAY_MS = 15 * 60_000;

interface SyncRunOptions {
  accountId: string;
  /** Aborted when the session or the sync switch changes. Check it after an `await` and before a write. */
  signal: AbortSignal;
  status: SyncStatus;
  /** Stories that the user asked to upload, whatever the sync switch says. */
  requestedStoryIds: ReadonlySet<string>;
}

/** The state that the steps of one run share. */
export class SyncRun {
  readonly dependencies: Dependencies;
  readonly stores: Stores;
  readonly api: ApiClient;
  readonly accountId: string;
  readonly signal: AbortSignal;
  readonly status: SyncStatus;
  /** Stories whose document is neither pushed nor pulled again in this run. */
  readonly postponedStoryIds = new Set<string>();
  /** The failures that concerned single stories. */
  readonly errors: unknown[] = [];

  readonly #requestedStoryIds: ReadonlySet<string>;

  constructor(dependencies: Dependencies, { accountId, signal, status, requestedStoryIds }: SyncRunOptions) {
    this.dependencies = dependencies;
    this.stores = dependencies.stores;
    this.api = dependencies.api;
    this.accountId = accountId;
    this.signal = signal;
    this.status = status;
    this.#requestedStoryIds = requestedStoryIds;
  }

  shouldSync(storyId: string, isShared: boolean): boolean {
    return this.stores.sync.isEnabled || isShared || this.#requestedStoryIds.has(storyId);
  }

  findRecord(storyId: string): LinkedRecord | undefined {
    const record = this.stores.stories.findRecord(storyId);
    return isLinkedTo(record, this.accountId) ? record : undefined;
  }

  /** A story with a tombstone can have a record again, if the user restored it from a backup. */
  hasTombstone(storyId: string): boolean {
    return this.stores.sync.hasTombstone({ accountId: this.accountId, storyId });
  }

  listSyncedRecords(): LinkedRecord[] {
    return this.stores.stories
      .listLinkedRecords(this.accountId)
      .filter(({ local, sync }) => this.shouldSync(local.id, sync.isShared) && !this.hasTombstone(local.id));
  }

  addNotice({ local }: LinkedRecord, kind: SyncNotice['kind']): void {
    this.stores.sync.addNotice({ accountId: this.accountId, storyId: local.id, title: local.title, kind });
  }

  rejectStory(storyId: string, reason: RejectionReason, story = this.findRecord(storyId)?.local): void {
    const retryAtMs = this.dependencies.services.clock.now().getTime() + REJECTION_RETRY_DELAY_MS;
    this.status.setRejection(storyId, { reason, story, retryAtMs });
  }

  /** Undefined once the story has been edited or the retry delay has passed. */
  findRejectionReason(storyId: string): RejectionReason | undefined {
    const rejection = this.status.rejections.get(storyId);
    if (!rejection || rejection.story !== this.findRecord(storyId)?.local) {
      return undefined;
    }
    return this.dependencies.services.clock.now().getTime() < rejection.retryAtMs ? rejection.reason : undefined;
  }

  /** Runs one story's step. Its failure ends the run only if every other step would fail too. */
  async isolateFailure(storyId: string, step: () => Promise<void>): Promise<void> {
    this.signal.throwIfAborted();
    try {
      await step();
    } catch (error) {
      if (hasErrorCode(error, 'offline', 'unreachable', 'timeout', 'service_unavailable')) {
        throw error;
      }
      this.postponedStoryIds.add(storyId);
      this.errors.push(error);
    }
    this.signal.throwIfAborted();
  }
}
