import type { StoryAnswers } from '@social-story/core/story/answers-schema.ts';
import { and, eq, exists, ne, sql } from 'drizzle-orm';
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

export interface PushTarget extends Pick<StoryRow, 'ownerId' | 'version'> {
  role: MembershipRow['role'];
  answers: StoryAnswers;
  isPushedVersionKnown: boolean;
}

/** Undefined unless `accountId` has access to the story. */
export async function findPushTarget(
  db: Database,
  accountId: string,
  storyId: string,
  pushedVersion: string,
): Promise<PushTarget | undefined> {
  const [target] = await db
    .select({
      role: memberships.role,
      ownerId: stories.ownerId,
      version: stories.version,
      answers: sql<StoryAnswers>`${stories.document} -> 'answers'`,
      isPushedVersionKnown: sql<boolean>`${storyVersions.version} is not null`,
    })
    .from(memberships)
    .innerJoin(stories, eq(stories.id, memberships.storyId))
    .leftJoin(storyVersions, and(eq(storyVersions.storyId, stories.id), eq(storyVersions.version, pushedVersion)))
    .where(
      and(eq(memberships.accountId, accountId), eq(memberships.storyId, storyId), eq(memberships.state, 'active')),
    );
  return target;
}

/** Stores `story` and records its version in one statement, if `baseVersion` is current and `accountId` may edit. */
export async function compareAndSwapStory(
  db: Database,
  accountId: string,
  baseVersion: string,
  story: StoryRow,
): Promise<boolean> {
  const { id, ownerId, ...changes } = story;
  const writableMembership = db
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.accountId, accountId),
        eq(memberships.storyId, id),
        eq(memberships.state, 'active'),
        ne(memberships.role, 'viewer'),
      ),
    );
  const updatedStory = db.$with('updated_story').as(
    db
      .update(stories)
      .set(changes)
      .where(and(eq(stories.id, id), eq(stories.version, baseVersion), exists(writableMembership)))
      .returning({ id: stories.id, version: stories.version }),
  );
  const { rowCount } = await db
    .with(updatedStory)
    .insert(storyVersions)
    .select(sql`select id, version from ${updatedStory}`);
  return rowCount === 1;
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
