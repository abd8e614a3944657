import { mediaUrlsRequestSchema, mediaUrlsResponseSchema } from '@social-story/core/api/media.ts';
import { getMediaFormat, mediaFileNameSchema } from '@social-story/core/story/media-files.ts';
import type { AppContext } from '../../context.ts';
import { idParamsSchema, NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { signedQuerySchema } from '../../security/signed-url.ts';
import { createDownloadUrls, createUploadUrls, openDownload, storeUpload } from './service.ts';

export function addMediaUrlRoutes(scope: RouteScope, context: AppContext): void {
  const schema = { params: idParamsSchema, body: mediaUrlsRequestSchema, response: { 200: mediaUrlsResponseSchema } };

  scope.post('/stories/:id/upload-urls', { schema }, async (request) => ({
    files: await createUploadUrls(context, request.accountId, request.params.id, request.body.fileNames),
  }));

  scope.post('/stories/:id/download-urls', { schema }, async (request) => ({
    files: await createDownloadUrls(context, request.accountId, request.params.id, request.body.fileNames),
  }));
}

export function addMediaTransferRoutes(scope: RouteScope, context: AppContext): void {
  const schema = { params: idParamsSchema.extend({ fileName: mediaFileNameSchema }), querystring: signedQuerySchema };

  // The handler streams the body, and checks its type by content.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));

  scope.put(
    '/stories/:id/media/:fileName',
    { schema: { ...schema, response: NO_CONTENT_RESPONSE } },
    async ({ params, query, raw }, reply) => {
      try {
        const chunks = raw.iterator({ destroyOnReturn: false });
        await storeUpload(context, { storyId: params.id, fileName: params.fileName, query }, chunks);
      } finally {
        // Discards the rest of a rejected body. Destroying the stream would hide the error from the client.
        raw.resume();
      }
      return reply.status(204).send();
    },
  );

  scope.get('/stories/:id/media/:fileName', { schema }, async ({ params, query }, reply) => {
    const { content, byteCount } = await openDownload(context, {
      storyId: params.id,
      fileName: params.fileName,
      query,
    });
    return reply.type(getMediaFormat(params.fileName).contentType).header('content-length', byteCount).send(content);
  });
}
