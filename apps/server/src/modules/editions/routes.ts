import {
  editionSchema,
  inviteAcceptanceSchema,
  inviteRequestSchema,
  inviteSchema,
  memberUpdateSchema,
} from '@social-story/core/api/editions.ts';
import { idSchema } from '@social-story/core/api/id-schema.ts';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { sendPage } from '../../http/html.ts';
import { idParamsSchema, NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { acceptInvite } from './accept-invite.ts';
import { renderInvitePage } from './invite-page.ts';
import {
  cancelInvite,
  changeMemberRole,
  createInvite,
  getEdition,
  leaveEdition,
  removeMember,
  revokeEdition,
  type EditionRequest,
} from './service.ts';

const codeParamsSchema = z.object({ code: z.string() });
const inviteParamsSchema = idParamsSchema.extend({ inviteId: idSchema });
const memberParamsSchema = idParamsSchema.extend({ memberId: idSchema });

function toEditionRequest(request: { accountId: string; params: { id: string } }): EditionRequest {
  return { accountId: request.accountId, storyId: request.params.id };
}

export function addInvitePageRoute(scope: RouteScope): void {
  scope.get('/invites/:code', { schema: { params: codeParamsSchema } }, (request, reply) =>
    sendPage(reply, renderInvitePage(request.params.code)),
  );
}

export function addInviteRoutes(scope: RouteScope, context: AppContext): void {
  scope.post(
    '/stories/:id/invites',
    { schema: { params: idParamsSchema, body: inviteRequestSchema, response: { 200: inviteSchema } } },
    (request) => createInvite(context, toEditionRequest(request), request.body),
  );

  scope.delete(
    '/stories/:id/invites/:inviteId',
    { schema: { params: inviteParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await cancelInvite(context, toEditionRequest(request), request.params.inviteId);
      return reply.status(204).send();
    },
  );

  scope.post(
    '/invites/:code',
    { schema: { params: codeParamsSchema, response: { 200: inviteAcceptanceSchema } } },
    (request) => acceptInvite(context, request.accountId, request.params.code),
  );
}

export function addMemberRoutes(scope: RouteScope, context: AppContext): void {
  const editionRouteSchema = { params: idParamsSchema, response: NO_CONTENT_RESPONSE };
  const memberRouteSchema = { params: memberParamsSchema, response: NO_CONTENT_RESPONSE };

  scope.get(
    '/stories/:id/members',
    { schema: { params: idParamsSchema, response: { 200: editionSchema } } },
    (request) => getEdition(context, toEditionRequest(request)),
  );

  scope.delete('/stories/:id/members', { schema: editionRouteSchema }, async (request, reply) => {
    await revokeEdition(context, toEditionRequest(request));
    return reply.status(204).send();
  });

  scope.delete('/stories/:id/members/me', { schema: editionRouteSchema }, async (request, reply) => {
    await leaveEdition(context, toEditionRequest(request));
    return reply.status(204).send();
  });

  scope.patch(
    '/stories/:id/members/:memberId',
    { schema: { ...memberRouteSchema, body: memberUpdateSchema } },
    async (request, reply) => {
      await changeMemberRole(context, toEditionRequest(request), request.params.memberId, request.body.role);
      return reply.status(204).send();
    },
  );

  scope.delete('/stories/:id/members/:memberId', { schema: memberRouteSchema }, async (request, reply) => {
    await removeMember(context, toEditionRequest(request), request.params.memberId);
    return reply.status(204).send();
  });
}
