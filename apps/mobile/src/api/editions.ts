import {
  editionSchema,
  inviteAcceptanceSchema,
  inviteSchema,
  type Edition,
  type Invite,
  type InviteAcceptance,
  type InviteRequest,
  type MemberRole,
} from '@social-story/core/api/editions.ts';
import { normalizeInviteCode } from '@social-story/core/api/invite-code.ts';
import type { ApiClient } from './api-client.ts';
import { API_QUERY_KEY } from './query-client.ts';

export function getEditionQueryKey(storyId: string): string[] {
  return [API_QUERY_KEY, 'edition', storyId];
}

export function fetchEdition(api: ApiClient, storyId: string, signal: AbortSignal): Promise<Edition> {
  return api.requestJson({ method: 'GET', path: `/stories/${storyId}/members`, signal }, editionSchema);
}

export function createInvite(api: ApiClient, storyId: string, body: InviteRequest): Promise<Invite> {
  return api.requestJson({ method: 'POST', path: `/stories/${storyId}/invites`, body }, inviteSchema);
}

export async function cancelInvite(api: ApiClient, storyId: string, inviteId: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/stories/${storyId}/invites/${inviteId}` });
}

export function acceptInvite(api: ApiClient, code: string): Promise<InviteAcceptance> {
  return api.requestJson({ method: 'POST', path: `/invites/${normalizeInviteCode(code)}` }, inviteAcceptanceSchema);
}

export async function changeMemberRole(
  api: ApiClient,
  storyId: string,
  memberId: string,
  role: MemberRole,
): Promise<void> {
  await api.sendRequest({ method: 'PATCH', path: `/stories/${storyId}/members/${memberId}`, body: { role } });
}

export async function removeMember(api: ApiClient, storyId: string, memberId: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/stories/${storyId}/members/${memberId}` });
}

export async function revokeEdition(api: ApiClient, storyId: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/stories/${storyId}/members` });
}

export async function leaveEdition(api: ApiClient, storyId: string, signal: AbortSignal): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/stories/${storyId}/members/me`, signal });
}
