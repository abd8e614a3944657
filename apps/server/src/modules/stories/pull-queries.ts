import type { ManifestEntry, PullEntry } from '@social-story/core/api/sync.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { and, eq, exists, inArray, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.ts';
import { invites, isPendingInvite, mediaFiles, memberships, stories, storyVersions } from '../../db/tables/stories.ts';

/** A tombstone joins no story, so it reveals nothing about a story that still exists. */
const IS_ACCESSIBLE_STORY = and(eq(stories.id, memberships.storyId), eq(memberships.state, 'active'));

const MEMBERSHIP_FIELDS = {
  storyId: memberships.storyId,
  role: memberships.role,
  state: memberships.state,
  version: stories.version,
};

export async function listManifestEntries(db: Database, accountId: string, now: Date): Promise<ManifestEntry[]> {
  const members = alias(memberships, 'members');
  const activeMembers = db
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.storyId, stories.id), eq(members.state, 'active'), ne(members.role, 'owner')));
  const pendingInvites = db
    .select({ id: invites.id })
    .from(invites)
    .where(and(eq(invites.storyId, stories.id), isPendingInvite(now)));
  const storedFileNames = db
    .select({ fileName: mediaFiles.fileName })
    .from(mediaFiles)
    .where(and(eq(mediaFiles.ownerId, stories.ownerId), eq(mediaFiles.storyId, stories.id)));
  return db
    .select({
      ...MEMBERSHIP_FIELDS,
      isShared: sql<boolean>`${exists(activeMembers)} or ${exists(pendingInvites)}`,
      missingFileNames: sql<
        string[]
      >`array(select unnest(${stories.mediaFileNames}) except ${storedFileNames} order by 1)`,
    })
    .from(memberships)
    .leftJoin(stories, IS_ACCESSIBLE_STORY)
    .where(eq(memberships.accountId, accountId))
    .orderBy(memberships.storyId);
}

export interface PulledStory extends Pick<ManifestEntry, 'storyId' | 'role' | 'state' | 'version'> {
  isBaseVersionKnown: boolean;
  document: Story | null;
}

/** `document` is null once the running total of the documents' sizes exceeds `maxBytes`. */
export async function listPulledStories(
  db: Database,
  accountId: string,
  entries: PullEntry[],
  maxBytes: number,
): Promise<PulledStory[]> {
  const isBaseVersion = or(
    sql`false`,
    ...entries.map(({ storyId, baseVersion }) =>
      baseVersion === null
        ? undefined
        : and(eq(storyVersions.storyId, storyId), eq(storyVersions.version, baseVersion)),
    ),
  );
  const runningTotalBytes = sql`sum(${stories.documentBytes}) over (order by ${stories.id})`;
  const storyIds = entries.map(({ storyId }) => storyId);
  return db
    .select({
      ...MEMBERSHIP_FIELDS,
      isBaseVersionKnown: sql<boolean>`${storyVersions.version} is not null`,
      document: sql<Story | null>`case when ${runningTotalBytes} <= ${maxBytes} then ${stories.document} end`,
    })
    .from(memberships)
    .leftJoin(stories, IS_ACCESSIBLE_STORY)
    .leftJoin(storyVersions, and(eq(storyVersions.storyId, stories.id), isBaseVersion))
    .where(and(eq(memberships.accountId, accountId), inArray(memberships.storyId, storyIds)));
}
