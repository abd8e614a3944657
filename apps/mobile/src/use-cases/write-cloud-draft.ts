import { draftSchema } from '@social-story/core/drafts/draft-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { isEqual } from 'es-toolkit';
import { ApiError } from '../api/api-error.ts';
import { cancelGeneration } from '../api/generations.ts';
import type { NewStoryForm, PendingDraft } from '../storage/new-story-form.ts';
import { completeGeneration } from './complete-generation.ts';
import { createStoryFromDraft } from './create-story-from-draft.ts';
import type { Dependencies } from './dependencies.ts';
import { buildDraftRequest } from './draft-request.ts';

export function findPendingDraft({ stores }: Dependencies): PendingDraft | undefined {
  const { account } = stores.session;
  return account ? stores.pendingDrafts.get(account.id) : undefined;
}

/** Does nothing if a later draft of the account has replaced this one. */
function removePendingDraft({ stores }: Dependencies, { accountId, idempotencyKey }: PendingDraft): void {
  if (stores.pendingDrafts.get(accountId)?.idempotencyKey === idempotencyKey) {
    stores.pendingDrafts.delete(accountId);
  }
}

/** Sends `pending` and saves its result as a story. Repeating it uses no second credit and adds no second story. */
export function completePendingDraft(
  dependencies: Dependencies,
  pending: PendingDraft,
  signal?: AbortSignal,
): Promise<Story> {
  const { stories } = dependencies.stores;
  const { idempotencyKey, form } = pending;
  const storyId = idempotencyKey;
  return completeGeneration(dependencies, {
    request: { path: '/draft', body: buildDraftRequest(form), idempotencyKey, signal },
    resultSchema: draftSchema,
    saveResult: (draft) =>
      stories.findStory(storyId) ?? createStoryFromDraft(dependencies, { storyId, form, writer: 'cloud', draft }),
    removePendingRecord: () => removePendingDraft(dependencies, pending),
  });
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
  removePendingDraft(dependencies, pending);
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
  return completePendingDraft(dependencies, pending, signal);
}
