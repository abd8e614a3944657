import type { Invite } from '@social-story/core/api/editions.ts';
import {
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@social-story/core/api/invite-code.ts';
import type { AppContext } from '../../context.ts';
import type { InviteRow } from '../../db/tables/stories.ts';
import { createKeyedHash, hashSecret } from '../../security/hashes.ts';

/** 80 bits. The code is derived, so the owner can see it again although the database holds only its hash. */
export function deriveInviteCode(secretKey: string, inviteId: string): string {
  const bytes = Buffer.from(createKeyedHash(secretKey, 'invite-code', inviteId), 'base64url');
  return Array.from(bytes.subarray(0, INVITE_CODE_LENGTH), (byte) =>
    INVITE_CODE_ALPHABET.charAt(byte % INVITE_CODE_ALPHABET.length),
  ).join('');
}

export function hashInviteCode(code: string): string {
  return hashSecret(normalizeInviteCode(code));
}

export function toInvite({ secretKey, publicUrl }: AppContext, { id, role, label, expiresAt }: InviteRow): Invite {
  const code = formatInviteCode(deriveInviteCode(secretKey, id));
  return { id, role, label, code, url: `${publicUrl}/invites/${code}`, expiresAt: expiresAt.toISOString() };
}
