import type { Invite, InviteRequest } from '@social-story/core/api/editions.ts';
import { hasErrorCode } from '../api/api-error.ts';
import { acceptInvite, createInvite, getEditionQueryKey } from '../api/editions.ts';
import type { Dependencies } from '../use-cases/dependencies.ts';
import type { SyncEngine } from './sync-engine.ts';

export interface EditionDependencies extends Dependencies {
  syncEngine: SyncEngine;
}

/** Call it after a change of members or invitations. */
export async function refreshEdition({ queryClient, syncEngine }: EditionDependencies, storyId: string): Promise<void> {
  // The manifest says whether the story is shared, and so whether it syncs with the switch off.
  void syncEngine.runSync();
  const queryKey = getEditionQueryKey(storyId);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Uploads the story, even with the sync switch off, and creates an invitation to it. */
export async function inviteMember(
  dependencies: EditionDependencies,
  storyId: string,
  request: InviteRequest,
): Promise<Invite> {
  await dependencies.syncEngine.syncStory(storyId);
  const invite = await createInvite(dependencies.api, storyId, request);
  await refreshEdition(dependencies, storyId);
  return invite;
}

/** Accepts an invitation, and returns the story's id once its document is on the device. It is safe to repeat. */
export async function joinEdition({ api, stores, syncEngine }: EditionDependencies, code: string): Promise<string> {
  const { storyId } = await acceptInvite(api, code).catch((error: unknown) => {
    if (hasErrorCode(error, 'invalid_invite', 'own_invite')) {
      stores.sync.pendingInviteCode.set(null);
    }
    throw error;
  });
  stores.sync.pendingInviteCode.set(null);
  const { accountId } = stores.sync;
  if (accountId !== undefined) {
    // Both concern an earlier membership.
    stores.sync.removeTombstone({ accountId, storyId });
    stores.sync.removeNotice({ accountId, storyId });
  }
  await syncEngine.syncStory(storyId);
  return storyId;
}
