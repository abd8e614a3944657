import {
  ownTemplateListSchema,
  ownTemplateSchema,
  publicationSchema,
  templateListQuerySchema,
  templateListSchema,
  templateSchema,
} from '@social-story/core/api/templates.ts';
import type { AppContext } from '../../context.ts';
import { idParamsSchema, NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { browseTemplates, getTemplate, listOwnTemplates, publishTemplate, withdrawTemplate } from './service.ts';

export function addTemplateRoutes(scope: RouteScope, context: AppContext): void {
  scope.post('/templates', { schema: { body: publicationSchema, response: { 200: ownTemplateSchema } } }, (request) =>
    publishTemplate(context, request.session.account, request.body),
  );

  scope.get(
    '/templates',
    { schema: { querystring: templateListQuerySchema, response: { 200: templateListSchema } } },
    (request) => browseTemplates(context, request.accountId, request.query),
  );

  scope.get('/templates/mine', { schema: { response: { 200: ownTemplateListSchema } } }, async (request) => ({
    templates: await listOwnTemplates(context, request.accountId),
  }));

  scope.get('/templates/:id', { schema: { params: idParamsSchema, response: { 200: templateSchema } } }, (request) =>
    getTemplate(context, request.accountId, request.params.id),
  );

  scope.delete(
    '/templates/:id',
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await withdrawTemplate(context, request.accountId, request.params.id);
      return reply.status(204).send();
    },
  );
}
