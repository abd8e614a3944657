import { API_LIMITS } from '@social-story/core/api/limits.ts';
import {
  manifestSchema,
  pullRequestSchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@social-story/core/api/sync.ts';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { idParamsSchema, NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { pushStories } from './push.ts';
import { deleteStory, getManifest, pullStories } from './service.ts';

export function addStoryRoutes(scope: RouteScope, context: AppContext): void {
  scope.post(
    '/sync/push',
    {
      bodyLimit: API_LIMITS.syncBatchBytes,
      schema: { body: pushRequestSchema, response: { 200: pushResponseSchema } },
    },
    async (request) => ({ results: await pushStories(context, request.accountId, request.body.stories) }),
  );

  scope.get(
    '/sync/manifest',
    { schema: { response: { 200: manifestSchema, 304: z.undefined().describe('Not modified') } } },
    async (request, reply) => {
      const { stories, etag } = await getManifest(context, request.accountId);
      reply.header('etag', etag);
      return request.headers['if-none-match'] === etag ? reply.status(304).send() : reply.send({ stories });
    },
  );

  scope.post(
    '/sync/pull',
    { schema: { body: pullRequestSchema, response: { 200: pullResponseSchema } } },
    async (request) => ({ results: await pullStories(context, request.accountId, request.body.stories) }),
  );

  scope.delete(
    '/stories/:id',
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteStory(context, request.accountId, request.params.id);
      return reply.status(204).send();
    },
  );
}
