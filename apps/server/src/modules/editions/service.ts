import { randomUUID } from 'node:crypto';
import type { Edition, Invite, InviteRequest, Member, MemberRole } from '@social-story/core/api/editions.ts';
import { API_LIMITS } from '@social-story/core/api/limits.ts';
import { addDays } from 'date-fns/addDays';
import type { AppContext } from '../../context.ts';
import { runTransaction, type Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockAccount } from '../accounts/queries.ts';
import { requireOwner, requireRole } from '../stories/access.ts';
import { findStoryAccess } from '../stories/queries.ts';
import { deriveInviteCode, hashInviteCode, toInvite } from './invite-codes.ts';
import {
  deleteInvite,
  deleteStoryInvites,
  endMemberships,
  insertInvite,
  listMembers,
  listPendingInvites,
  updateMemberRole,
  type MemberRow,
} from './queries.ts';

/** The signed-in account, and the story that its request concerns. */
export interface EditionRequest {
  accountId: string;
  storyId: string;
}

/** Runs `operation` under the owner's lock, so that it cannot interleave with the acceptance of an invitation. */
function runAsOwner<Result>(
  context: AppContext,
  { accountId, storyId }: EditionRequest,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.pool, async (transaction) => {
    await lockAccount(transaction, accountId);
    await requireOwner(transaction, accountId, storyId);
    return operation(transaction);
  });
}

function toMember({ createdAt, ...member }: MemberRow): Member {
  return { ...member, joinedAt: createdAt.toISOString() };
}

async function readEdition(context: AppContext, transaction: Database, storyId: string): Promise<Edition> {
  const members = await listMembers(transaction, { storyId });
  const invites = await listPendingInvites(transaction, storyId, context.clock.now());
  return { members: members.map(toMember), invites: invites.map((invite) => toInvite(context, invite)) };
}

export function getEdition(context: AppContext, request: EditionRequest): Promise<Edition> {
  return runAsOwner(context, request, (transaction) => readEdition(context, transaction, request.storyId));
}

export function createInvite(
  context: AppContext,
  request: EditionRequest,
  { role, label }: InviteRequest,
): Promise<Invite> {
  return runAsOwner(context, request, async (transaction) => {
    const { members, invites } = await readEdition(context, transaction, request.storyId);
    if (members.length + invites.length >= API_LIMITS.membersPerStory) {
      throw new ApiError(
        'member_limit_reached',
        `a story is limited to ${API_LIMITS.membersPerStory} members and invitations`,
      );
    }
    const id = randomUUID();
    const invite = {
      id,
      storyId: request.storyId,
      codeHash: hashInviteCode(deriveInviteCode(context.secretKey, id)),
      role,
      label,
      acceptedById: null,
      expiresAt: addDays(context.clock.now(), API_LIMITS.inviteTtlDays),
    };
    await insertInvite(transaction, invite);
    return toInvite(context, invite);
  });
}

/** If the invitation was accepted since the owner last saw it, its member is removed. */
export function cancelInvite(context: AppContext, request: EditionRequest, inviteId: string): Promise<void> {
  return runAsOwner(context, request, async (transaction) => {
    const invite = await deleteInvite(transaction, request.storyId, inviteId);
    if (invite?.acceptedById) {
      await endMemberships(transaction, 'revoked', { storyId: request.storyId, accountId: invite.acceptedById });
    }
  });
}

export function changeMemberRole(
  context: AppContext,
  request: EditionRequest,
  memberId: string,
  role: MemberRole,
): Promise<void> {
  return runAsOwner(context, request, async (transaction) => {
    if (!(await updateMemberRole(transaction, { storyId: request.storyId, memberId }, role))) {
      throw new ApiError('not_found', `memberId ${memberId} not found`);
    }
  });
}

export function removeMember(context: AppContext, request: EditionRequest, memberId: string): Promise<void> {
  return runAsOwner(context, request, (transaction) =>
    endMemberships(transaction, 'revoked', { storyId: request.storyId, memberId }),
  );
}

export function revokeEdition(context: AppContext, request: EditionRequest): Promise<void> {
  return runAsOwner(context, request, async (transaction) => {
    await endMemberships(transaction, 'revoked', { storyId: request.storyId });
    await deleteStoryInvites(transaction, request.storyId);
  });
}

export async function leaveEdition({ db }: AppContext, { accountId, storyId }: EditionRequest): Promise<void> {
  requireRole(await findStoryAccess(db, accountId, storyId), ['editor', 'viewer']);
  await endMemberships(db, 'revoked', { storyId, accountId });
}
