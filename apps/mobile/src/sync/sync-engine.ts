import type { Story } from '@social-story/core/story/story-schema.ts';
import { reaction, runInAction, when } from 'mobx';
import { fetchManifest, type Manifest } from '../api/sync.ts';
import { createSyncMetadata, hasUnsentEdits, isLinkedTo } from '../storage/story-record.ts';
import { updateAccount } from '../use-cases/account.ts';
import type { Dependencies } from '../use-cases/dependencies.ts';
import { applyManifest } from './apply-manifest.ts';
import { pullStories } from './pull-stories.ts';
import { listPushableRecords, pushStories } from './push-stories.ts';
import { sendTombstones } from './send-tombstones.ts';
import { SyncRun } from './sync-run.ts';
import { SyncStatus } from './sync-status.ts';
import { downloadMissingFiles, uploadMissingFiles } from './transfer-media.ts';

/** A push that is still stale after this many rounds waits for the next run. */
const MAX_PUSH_ROUNDS = 3;

function linkLocalStories(run: SyncRun): void {
  const { stories } = run.stores;
  runInAction(() => {
    for (const { local, sync } of stories.listRecords()) {
      if (sync === null && run.shouldSync(local.id, false)) {
        stories.setOwnerMetadata(local.id, createSyncMetadata(run.accountId));
      }
    }
  });
}

async function sendSwitch({ dependencies, stores, accountId, signal }: SyncRun): Promise<void> {
  const { isEnabled, isSwitchUnsent } = stores.sync.getAccountState(accountId);
  if (isEnabled === null || !isSwitchUnsent) {
    return;
  }
  signal.throwIfAborted();
  if (isEnabled !== stores.session.account?.syncEnabled) {
    await updateAccount(dependencies, { syncEnabled: isEnabled });
    signal.throwIfAborted();
  }
  stores.sync.updateAccountState(accountId, { isSwitchUnsent: false });
}

/** Syncs the signed-in account's stories, one run at a time. `startSyncScheduler` decides when. */
export class SyncEngine {
  readonly status = new SyncStatus();

  readonly #dependencies: Dependencies;
  readonly #stopController = new AbortController();
  readonly #requestedStoryIds = new Set<string>();
  readonly #completeStories = new WeakSet<Story>();
  #accountId: string | undefined;
  #manifest: Manifest | null = null;
  #lastRun: Promise<void> = Promise.resolve();
  #isRunQueued = false;

  constructor(dependencies: Dependencies) {
    this.#dependencies = dependencies;
  }

  /** Resolves when a run that started after this call has ended. It never rejects: see `status.error`. */
  runSync(): Promise<void> {
    if (!this.#isRunQueued) {
      this.#isRunQueued = true;
      this.#lastRun = this.#lastRun.then(() => {
        this.#isRunQueued = false;
        return this.#runAndRecordError();
      });
    }
    return this.#lastRun;
  }

  /** A run that the user asked for, which tries rejected stories again. */
  retrySync(): Promise<void> {
    this.status.clearRejections();
    return this.runSync();
  }

  /** Resolves once the device and the server have the same document, even with the sync switch off. */
  async syncStory(storyId: string): Promise<void> {
    const { stories, session } = this.#dependencies.stores;
    function isStorySynced(): boolean {
      const record = stories.findRecord(storyId);
      return session.account !== null && isLinkedTo(record, session.account.id) && !hasUnsentEdits(record);
    }

    this.#requestedStoryIds.add(storyId);
    const run = this.retrySync();
    const storySynced = when(isStorySynced);
    await Promise.race([run, storySynced]);
    storySynced.cancel();
    if (!isStorySynced()) {
      throw this.status.error ?? new Error(`storyId ${storyId} did not sync`);
    }
  }

  /** Aborts the current run, and resolves when it has ended. No run starts afterwards. */
  stop(): Promise<void> {
    this.#stopController.abort();
    return this.#lastRun;
  }

  async #runAndRecordError(): Promise<void> {
    const { session, sync } = this.#dependencies.stores;
    const accountId = session.account?.id;
    const requestedStoryIds = new Set(this.#requestedStoryIds);
    this.#requestedStoryIds.clear();
    if (accountId !== this.#accountId) {
      this.#accountId = accountId;
      this.#manifest = null;
      this.status.clearRejections();
      this.status.setError(null);
    }
    if (accountId === undefined || this.#stopController.signal.aborted) {
      return;
    }

    const controller = new AbortController();
    const signal = AbortSignal.any([controller.signal, this.#stopController.signal]);
    const disposeReaction = reaction(
      () => `${session.token} ${sync.isEnabled}`,
      () => controller.abort(),
    );
    try {
      await this.#runSteps(
        new SyncRun(this.#dependencies, { accountId, signal, status: this.status, requestedStoryIds }),
      );
      this.status.setError(null);
    } catch (error) {
      if (!signal.aborted) {
        this.status.setError(error instanceof Error ? error : new Error('A sync step failed', { cause: error }));
      }
    } finally {
      disposeReaction();
      // Removes the listener that `AbortSignal.any` added to the stop signal.
      controller.abort();
    }
  }

  async #runSteps(run: SyncRun): Promise<void> {
    linkLocalStories(run);
    await sendTombstones(run);
    const manifest = await this.#syncDocuments(run);
    await sendSwitch(run);
    await uploadMissingFiles(run, manifest);
    await downloadMissingFiles(run, manifest, {
      completeStories: this.#completeStories,
      // An edit does not wait for a long download. The queued run resumes it.
      shouldPause: () => this.#isRunQueued,
    });
    run.signal.throwIfAborted();
    if (run.errors.length > 0) {
      throw run.errors[0];
    }
    if (run.stores.sync.isEnabled || run.listSyncedRecords().length > 0) {
      run.stores.sync.setLastSyncTime(run.accountId, this.#dependencies.services.clock.now().toISOString());
    }
  }

  async #syncDocuments(run: SyncRun): Promise<Manifest> {
    // Nothing of a story is uploaded before the manifest has shown whether its id belongs to a shared edition.
    if (listPushableRecords(run).some(({ sync }) => sync.baseVersion === null)) {
      await this.#pullChanges(run);
    }
    let manifest: Manifest;
    let roundCount = 0;
    do {
      await pushStories(run);
      manifest = await this.#pullChanges(run);
      roundCount++;
    } while (roundCount < MAX_PUSH_ROUNDS && listPushableRecords(run).length > 0);
    return manifest;
  }

  async #pullChanges(run: SyncRun): Promise<Manifest> {
    const manifest = await fetchManifest(run.api, this.#manifest, run.signal);
    run.signal.throwIfAborted();
    this.#manifest = manifest;
    await applyManifest(run, manifest);
    await pullStories(run, manifest);
    return manifest;
  }
}
