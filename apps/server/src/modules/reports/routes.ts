import { generationReportSchema, templateReportSchema } from '@social-story/core/api/reports.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { AppContext } from '../../context.ts';
import { idParamsSchema, NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { reportGeneration, reportTemplate } from './service.ts';

/** Fits the largest image in Base64, and its prompt. */
const GENERATION_REPORT_BYTES = 2 * STORY_LIMITS.imageBytes;

export function addReportRoutes(scope: RouteScope, context: AppContext): void {
  scope.post(
    '/templates/:id/reports',
    { schema: { params: idParamsSchema, body: templateReportSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await reportTemplate(context, request.accountId, request.params.id, request.body.reason);
      return reply.status(204).send();
    },
  );

  scope.post(
    '/generation-reports',
    { bodyLimit: GENERATION_REPORT_BYTES, schema: { body: generationReportSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await reportGeneration(context, request.accountId, request.body);
      return reply.status(204).send();
    },
  );
}
