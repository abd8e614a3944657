import { authorBlockListSchema, authorBlockRequestSchema } from '@social-story/core/api/templates.ts';
import type { AppContext } from '../../context.ts';
import { idParamsSchema, NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { blockAuthor, listAuthorBlocks, unblockAuthor } from './service.ts';

export function addBlockRoutes(scope: RouteScope, context: AppContext): void {
  scope.post(
    '/blocked-authors',
    { schema: { body: authorBlockRequestSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await blockAuthor(context, request.accountId, request.body.templateId);
      return reply.status(204).send();
    },
  );

  scope.get('/blocked-authors', { schema: { response: { 200: authorBlockListSchema } } }, async (request) => ({
    blocks: await listAuthorBlocks(context, request.accountId),
  }));

  scope.delete(
    '/blocked-authors/:id',
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await unblockAuthor(context, request.accountId, request.params.id);
      return reply.status(204).send();
    },
  );
}
