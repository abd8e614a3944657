import type { Invite, InviteRequest } from '@social-story/core/api/editions.ts';
import { acceptInvite, createInvite } from '../api/editions.ts';
import type { Dependencies } from '../use-cases/dependencies.ts';
import type { SyncEngine } from './sync-engine.ts';

interface EditionDependencies extends Dependencies {
  syncEngine: SyncEngine;
}

/** Uploads the story, even with the sync switch off, and creates an invitation to it. */
export async function inviteMember(
  { api, syncEngine }: EditionDependencies,
  storyId: string,
  request: InviteRequest,
): Promise<Invite> {
  await syncEngine.syncStory(storyId);
  const invite = await createInvite(api, storyId, request);
  // The manifest now marks the story as shared, which keeps it syncing.
  void syncEngine.runSync();
  return invite;
}

/** Accepts an invitation, and returns the story's id once its document is on the device. It is safe to repeat. */
export async function joinEdition({ api, stores, syncEngine }: EditionDependencies, code: string): Promise<string> {
  const { storyId } = await acceptInvite(api, code);
  const accountId = stores.session.account?.id;
  if (accountId !== undefined) {
    // Both concern an earlier membership.
    stores.sync.removeTombstone({ accountId, storyId });
    stores.sync.removeNotice({ accountId, storyId });
  }
  await syncEngine.syncStory(storyId);
  return storyId;
}
