import { randomUUID } from 'node:crypto';
import {
  cancellationSchema,
  idempotencyKeySchema,
  pictureRequestSchema,
  pictureResponseSchema,
} from '@social-story/core/api/generation.ts';
import { draftRequestSchema, draftSchema } from '@social-story/core/drafts/draft-schema.ts';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { signedQuerySchema } from '../../security/signed-url.ts';
import { cancelGeneration } from './lifecycle.ts';
import { deleteGenerationResult, generateDraft, generatePicture, readGeneratedPicture } from './service.ts';

const headers = z.looseObject({ 'idempotency-key': idempotencyKeySchema.optional() });
const params = z.object({ key: idempotencyKeySchema });

export function addGenerationRoutes(scope: RouteScope, context: AppContext): void {
  scope.post('/draft', { schema: { headers, body: draftRequestSchema, response: { 200: draftSchema } } }, (request) => {
    const idempotencyKey = request.headers['idempotency-key'] ?? randomUUID();
    return generateDraft(context, { accountId: request.accountId, idempotencyKey }, request.body);
  });

  scope.post(
    '/picture',
    { schema: { headers, body: pictureRequestSchema, response: { 200: pictureResponseSchema } } },
    (request) => {
      const idempotencyKey = request.headers['idempotency-key'] ?? randomUUID();
      return generatePicture(context, { accountId: request.accountId, idempotencyKey }, request.body);
    },
  );

  scope.post('/generations/:key/cancel', { schema: { params, response: { 200: cancellationSchema } } }, (request) =>
    cancelGeneration(context, { accountId: request.accountId, idempotencyKey: request.params.key }),
  );

  scope.delete('/generations/:key', { schema: { params, response: NO_CONTENT_RESPONSE } }, async (request, reply) => {
    await deleteGenerationResult(context, { accountId: request.accountId, idempotencyKey: request.params.key });
    return reply.status(204).send();
  });
}

export function addPictureDownloadRoute(scope: RouteScope, context: AppContext): void {
  scope.get(
    '/generations/:key/picture',
    { schema: { params, querystring: signedQuerySchema } },
    async (request, reply) => {
      const picture = await readGeneratedPicture(context, request.params.key, request.query);
      return reply.type('image/jpeg').send(picture);
    },
  );
}
