import { z } from 'zod';
import { createTextSchema } from '../story/text-schema.ts';
import { API_LIMITS } from './limits.ts';

const memberRoleSchema = z.enum(['editor', 'viewer']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

export const inviteRequestSchema = z.object({
  role: memberRoleSchema,
  /** The owner's name for the person, such as "Grandma". Only the owner sees it. */
  label: createTextSchema(API_LIMITS.memberLabelLength).trim().default(''),
});
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export const inviteSchema = z.object({
  id: z.uuid(),
  role: memberRoleSchema,
  label: z.string(),
  code: z.string(),
  /** The absolute URL of the invitation page. */
  url: z.string(),
  expiresAt: z.iso.datetime(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** `id` identifies the membership, not the account. */
const memberSchema = z.object({ id: z.uuid(), role: memberRoleSchema, label: z.string(), joinedAt: z.iso.datetime() });
export type Member = z.infer<typeof memberSchema>;

/** The response of `GET /stories/:id/members`. `invites` holds the pending ones. */
export const editionSchema = z.object({ members: z.array(memberSchema), invites: z.array(inviteSchema) });
export type Edition = z.infer<typeof editionSchema>;

export const memberUpdateSchema = z.object({ role: memberRoleSchema });

export const inviteAcceptanceSchema = z.object({ storyId: z.uuid(), role: memberRoleSchema });
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;
