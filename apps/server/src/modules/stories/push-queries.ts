import type { StoryAnswers } from '@social-story/core/story/answers-schema.ts';
import { and, eq, exists, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { memberships, stories, storyVersions, type MembershipRow, type StoryRow } from '../../db/tables/stories.ts';

export interface PushTarget extends Pick<StoryRow, 'ownerId' | 'version'> {
  role: MembershipRow['role'];
  answers: StoryAnswers;
  isPushedVersionKnown: boolean;
}

/** Prepared statements, because every edit runs them and building one costs more than running it. */
export interface PushQueries {
  /** Undefined unless `accountId` has access to the story. */
  findPushTarget: (accountId: string, storyId: string, pushedVersion: string) => Promise<PushTarget | undefined>;
  /** Stores `story` and records its version in one statement, if `baseVersion` is current and `accountId` may edit. */
  compareAndSwapStory: (accountId: string, baseVersion: string, story: StoryRow) => Promise<boolean>;
}

const IS_ACTIVE_MEMBERSHIP = and(
  eq(memberships.accountId, sql.placeholder('accountId')),
  eq(memberships.storyId, sql.placeholder('storyId')),
  eq(memberships.state, 'active'),
);

function prepareFindPushTarget(db: Database): PushQueries['findPushTarget'] {
  const statement = db
    .select({
      role: memberships.role,
      ownerId: stories.ownerId,
      version: stories.version,
      answers: sql<StoryAnswers>`${stories.document} -> 'answers'`,
      isPushedVersionKnown: sql<boolean>`${storyVersions.version} is not null`,
    })
    .from(memberships)
    .innerJoin(stories, eq(stories.id, memberships.storyId))
    .leftJoin(
      storyVersions,
      and(eq(storyVersions.storyId, stories.id), eq(storyVersions.version, sql.placeholder('pushedVersion'))),
    )
    .where(IS_ACTIVE_MEMBERSHIP)
    .prepare('find_push_target');
  return async function findPushTarget(accountId, storyId, pushedVersion) {
    const [target] = await statement.execute({ accountId, storyId, pushedVersion });
    return target;
  };
}

function prepareCompareAndSwapStory(db: Database): PushQueries['compareAndSwapStory'] {
  const canEdit = exists(
    db
      .select({ id: memberships.id })
      .from(memberships)
      .where(and(IS_ACTIVE_MEMBERSHIP, ne(memberships.role, 'viewer'))),
  );
  const updatedStory = db.$with('updated_story').as(
    db
      .update(stories)
      .set({
        version: sql`${sql.placeholder('version')}`,
        document: sql`${sql.placeholder('document')}`,
        documentBytes: sql`${sql.placeholder('documentBytes')}`,
        mediaFileNames: sql`${sql.placeholder('mediaFileNames')}`,
      })
      .where(
        and(eq(stories.id, sql.placeholder('storyId')), eq(stories.version, sql.placeholder('baseVersion')), canEdit),
      )
      .returning({ id: stories.id, version: stories.version }),
  );
  const statement = db
    .with(updatedStory)
    .insert(storyVersions)
    .select(sql`select id, version from ${updatedStory}`)
    .prepare('compare_and_swap_story');
  return async function compareAndSwapStory(accountId, baseVersion, story) {
    const { rowCount } = await statement.execute({ ...story, storyId: story.id, accountId, baseVersion });
    return rowCount === 1;
  };
}

export function preparePushQueries(db: Database): PushQueries {
  return { findPushTarget: prepareFindPushTarget(db), compareAndSwapStory: prepareCompareAndSwapStory(db) };
}
