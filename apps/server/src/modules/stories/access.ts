import type { StoryRole } from '@social-story/core/api/sync.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { findStoryAccess, type StoryAccess } from './queries.ts';

export const ALL_ROLES: StoryRole[] = ['owner', 'editor', 'viewer'];

/** Returns the id of the story's owner. */
export function requireRole({ ownerId, membership }: StoryAccess, allowedRoles: StoryRole[]): string {
  // 404 rather than 403: the response must not reveal that the story exists.
  if (ownerId === null || membership?.state !== 'active') {
    throw new ApiError('not_found', 'story not found');
  }
  if (!allowedRoles.includes(membership.role)) {
    throw new ApiError('forbidden', `role is ${membership.role}, expected ${allowedRoles.join(' or ')}`);
  }
  return ownerId;
}

export async function requireOwner(db: Database, accountId: string, storyId: string): Promise<void> {
  requireRole(await findStoryAccess(db, accountId, storyId), ['owner']);
}
