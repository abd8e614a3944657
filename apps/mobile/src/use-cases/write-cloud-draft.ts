import { draftSchema, type Draft } from '@social-story/core/drafts/draft-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { isEqual } from 'es-toolkit';
import { ApiError } from '../api/api-error.ts';
import { cancelGeneration, deleteGenerationResult, isUnchargedFailure, requestGeneration } from '../api/generations.ts';
import type { NewStoryForm, PendingDraft } from '../storage/new-story-form.ts';
import { refreshAccount } from './account.ts';
import { createStoryFromDraft } from './create-story-from-draft.ts';
import type { Dependencies } from './dependencies.ts';
import { buildDraftRequest } from './draft-request.ts';

export function findPendingDraft({ stores }: Dependencies): PendingDraft | undefined {
  const { account } = stores.session;
  return account ? stores.pendingDrafts.get(account.id) : undefined;
}

async function fetchDraft(dependencies: Dependencies, pending: PendingDraft, signal?: AbortSignal): Promise<Draft> {
  const { idempotencyKey, accountId, form } = pending;
  try {
    const body = buildDraftRequest(form);
    return await requestGeneration(dependencies.api, { path: '/draft', body, idempotencyKey, signal }, draftSchema);
  } catch (error) {
    if (isUnchargedFailure(error)) {
      dependencies.stores.pendingDrafts.delete(accountId);
    }
    throw error;
  } finally {
    void refreshAccount(dependencies);
  }
}

/** Sends `pending` and saves its result as a story. Repeating it uses no second credit and adds no second story. */
export async function completePendingDraft(
  dependencies: Dependencies,
  pending: PendingDraft,
  signal?: AbortSignal,
): Promise<Story> {
  const { stores, api } = dependencies;
  const draft = await fetchDraft(dependencies, pending, signal);
  const storyId = pending.idempotencyKey;
  const story =
    stores.stories.findStory(storyId) ??
    createStoryFromDraft(dependencies, { storyId, form: pending.form, writer: 'cloud', draft });
  // The server's copy and its key are kept until the story is on disk.
  if (await stores.storage.flush()) {
    stores.pendingDrafts.delete(pending.accountId);
    await stores.storage.flush();
    void deleteGenerationResult(api, pending.idempotencyKey);
  }
  return story;
}

/** Cancels the pending draft. If it had already finished and used its credit, resolves to its story. */
export async function cancelPendingDraft(dependencies: Dependencies): Promise<Story | null> {
  const pending = findPendingDraft(dependencies);
  if (!pending) {
    return null;
  }
  if ((await cancelGeneration(dependencies.api, pending.idempotencyKey)) === 'succeeded') {
    return completePendingDraft(dependencies, pending);
  }
  dependencies.stores.pendingDrafts.delete(pending.accountId);
  return null;
}

export async function writeCloudDraft(
  dependencies: Dependencies,
  form: NewStoryForm,
  signal: AbortSignal,
): Promise<Story> {
  const { services, stores } = dependencies;
  const { account } = stores.session;
  if (!stores.deviceStatus.isOnline) {
    throw new ApiError('offline', 'A cloud draft needs a network connection');
  }
  if (!account) {
    throw new ApiError('unauthorized', 'A cloud draft needs a session');
  }
  const earlierDraft = findPendingDraft(dependencies);
  if (earlierDraft && isEqual(earlierDraft.form, form)) {
    return completePendingDraft(dependencies, earlierDraft, signal);
  }
  await cancelPendingDraft(dependencies);
  const pending = { idempotencyKey: services.createUuid(), accountId: account.id, form };
  stores.pendingDrafts.set(account.id, pending);
  await stores.storage.flushOrThrow();
  return completePendingDraft(dependencies, pending, signal);
}
