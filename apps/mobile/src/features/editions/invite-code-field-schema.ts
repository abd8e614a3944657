import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@social-story/core/api/invite-code.ts';
import { z } from 'zod';

const LINK_CODE_PATTERN = /\/invites?\/([\w-]+)/;

/** Accepts a typed code, a pasted link, or a whole pasted message that contains the link. */
export const inviteCodeFieldSchema = z
  .string()
  .overwrite((text) => normalizeInviteCode(LINK_CODE_PATTERN.exec(text)?.[1] ?? text))
  .length(INVITE_CODE_LENGTH, `An invitation code has ${INVITE_CODE_LENGTH} letters and numbers.`);
