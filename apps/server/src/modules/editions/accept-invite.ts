import type { InviteAcceptance } from '@social-story/core/api/editions.ts';
import type { AppContext } from '../../context.ts';
import { runTransaction, type Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockAccount } from '../accounts/queries.ts';
import { hashInviteCode } from './invite-codes.ts';
import {
  findInviteOwnerId,
  findUnexpiredInvite,
  listMembers,
  markInviteAccepted,
  upsertMembership,
} from './queries.ts';

/** Null if the invitation does not admit `accountId`. */
async function admitMember(
  transaction: Database,
  accountId: string,
  codeHash: string,
  now: Date,
): Promise<InviteAcceptance | null> {
  const ownerId = await findInviteOwnerId(transaction, codeHash);
  if (ownerId === undefined) {
    return null;
  }
  if (ownerId === accountId) {
    throw new ApiError('own_invite', 'the invitation is for a story that this account owns');
  }
  await lockAccount(transaction, ownerId);
  const invite = await findUnexpiredInvite(transaction, codeHash, now);
  if (!invite) {
    return null;
  }
  const { storyId, role, label, acceptedById } = invite;
  if (acceptedById === null) {
    await markInviteAccepted(transaction, invite.id, accountId);
    await upsertMembership(transaction, { storyId, accountId, role, label, state: 'active', createdAt: now });
    return { storyId, role };
  }
  // A member may repeat the request, for example after a lost response. It changes nothing.
  const [member] = await listMembers(transaction, { storyId, accountId });
  return member ? { storyId, role: member.role } : null;
}

export async function acceptInvite(
  { pool, clock, rateLimiter }: AppContext,
  accountId: string,
  code: string,
): Promise<InviteAcceptance> {
  await rateLimiter.consumePoint('failedInviteCodes', accountId);
  const acceptance = await runTransaction(pool, (transaction) =>
    admitMember(transaction, accountId, hashInviteCode(code), clock.now()),
  );
  if (!acceptance) {
    throw new ApiError('invalid_invite', 'code is wrong, expired, cancelled or already used');
  }
  await rateLimiter.refundPoint('failedInviteCodes', accountId);
  return acceptance;
}
