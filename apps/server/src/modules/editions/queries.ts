import type { MemberRole } from '@social-story/core/api/editions.ts';
import { and, eq, gt, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  invites,
  isPendingInvite,
  memberships,
  stories,
  type InviteRow,
  type MembershipRow,
} from '../../db/tables/stories.ts';

/** All members of a story, or one of them. The owner is never a member. */
interface MemberFilter {
  storyId: string;
  memberId?: string;
  accountId?: string;
}

export type MemberRow = Pick<MembershipRow, 'id' | 'label' | 'createdAt'> & { role: MemberRole };

const IS_ACTIVE_MEMBER = and(eq(memberships.state, 'active'), ne(memberships.role, 'owner'));

function matchesMembers({ storyId, memberId, accountId }: MemberFilter): SQL | undefined {
  return and(
    IS_ACTIVE_MEMBER,
    eq(memberships.storyId, storyId),
    memberId === undefined ? undefined : eq(memberships.id, memberId),
    accountId === undefined ? undefined : eq(memberships.accountId, accountId),
  );
}

export async function listMembers(db: Database, filter: MemberFilter): Promise<MemberRow[]> {
  const { id, label, createdAt, role } = memberships;
  return db
    .select({ id, label, createdAt, role: sql<MemberRole>`${role}` })
    .from(memberships)
    .where(matchesMembers(filter))
    .orderBy(createdAt, label);
}

export async function upsertMembership(db: Database, membership: Omit<MembershipRow, 'id'>): Promise<void> {
  await db
    .insert(memberships)
    .values(membership)
    .onConflictDoUpdate({ target: [memberships.accountId, memberships.storyId], set: membership });
}

/** False if no member matches. */
export async function updateMemberRole(db: Database, filter: MemberFilter, role: MemberRole): Promise<boolean> {
  const { rowCount } = await db.update(memberships).set({ role }).where(matchesMembers(filter));
  return rowCount !== 0;
}

export async function endMemberships(db: Database, state: 'deleted' | 'revoked', filter: MemberFilter): Promise<void> {
  await db.update(memberships).set({ state, label: '' }).where(matchesMembers(filter));
}

export async function revokeEditionsOfOwner(db: Database, ownerId: string): Promise<void> {
  const storyIds = db.select({ id: stories.id }).from(stories).where(eq(stories.ownerId, ownerId));
  await db
    .update(memberships)
    .set({ state: 'revoked', label: '' })
    .where(and(IS_ACTIVE_MEMBER, inArray(memberships.storyId, storyIds)));
}

export async function insertInvite(db: Database, invite: InviteRow): Promise<void> {
  await db.insert(invites).values(invite);
}

export async function listPendingInvites(db: Database, storyId: string, now: Date): Promise<InviteRow[]> {
  return db
    .select()
    .from(invites)
    .where(and(eq(invites.storyId, storyId), isPendingInvite(now)))
    .orderBy(invites.expiresAt, invites.label);
}

export async function findInviteOwnerId(db: Database, codeHash: string): Promise<string | undefined> {
  const [story] = await db
    .select({ ownerId: stories.ownerId })
    .from(invites)
    .innerJoin(stories, eq(stories.id, invites.storyId))
    .where(eq(invites.codeHash, codeHash));
  return story?.ownerId;
}

export async function findUnexpiredInvite(db: Database, codeHash: string, now: Date): Promise<InviteRow | undefined> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(and(eq(invites.codeHash, codeHash), gt(invites.expiresAt, now)));
  return invite;
}

export async function markInviteAccepted(db: Database, inviteId: string, acceptedById: string): Promise<void> {
  await db.update(invites).set({ acceptedById }).where(eq(invites.id, inviteId));
}

export async function deleteInvite(db: Database, storyId: string, inviteId: string): Promise<InviteRow | undefined> {
  const [invite] = await db
    .delete(invites)
    .where(and(eq(invites.storyId, storyId), eq(invites.id, inviteId)))
    .returning();
  return invite;
}

export async function deleteStoryInvites(db: Database, storyId: string): Promise<void> {
  await db.delete(invites).where(eq(invites.storyId, storyId));
}

export async function deleteExpiredInvites(db: Database, now: Date): Promise<void> {
  await db.delete(invites).where(lte(invites.expiresAt, now));
}
