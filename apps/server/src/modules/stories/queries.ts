import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { accounts } from '../../db/tables/accounts.ts';
import { memberships, stories, storyVersions, type MembershipRow, type StoryRow } from '../../db/tables/stories.ts';

export interface StoryAccess {
  /** Null if the server holds no story with the id. */
  ownerId: string | null;
  membership: Pick<MembershipRow, 'role' | 'state'> | null;
}

export async function findStoryAccess(db: Database, accountId: string, storyId: string): Promise<StoryAccess> {
  const [access] = await db
    .select({ ownerId: stories.ownerId, membership: { role: memberships.role, state: memberships.state } })
    .from(accounts)
    .leftJoin(stories, eq(stories.id, storyId))
    .leftJoin(memberships, and(eq(memberships.accountId, accounts.id), eq(memberships.storyId, storyId)))
    .where(eq(accounts.id, accountId));
  return access ?? { ownerId: null, membership: null };
}

/** False if a story with the id exists. */
export async function insertStory(transaction: Database, story: StoryRow): Promise<boolean> {
  const { rowCount } = await transaction.insert(stories).values(story).onConflictDoNothing();
  if (rowCount === 0) {
    return false;
  }
  await transaction.insert(storyVersions).values({ storyId: story.id, version: story.version });
  return true;
}

export async function countOwnedStories(db: Database, ownerId: string): Promise<number> {
  return db.$count(stories, eq(stories.ownerId, ownerId));
}

/** Its versions and invitations are deleted by cascade. */
export async function deleteStoryRow(db: Database, ownerId: string, storyId: string): Promise<void> {
  await db.delete(stories).where(and(eq(stories.id, storyId), eq(stories.ownerId, ownerId)));
}
