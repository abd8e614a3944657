import type { FastifyInstance } from 'fastify';

/** Fastify's own parser rejects an empty body, but many clients send this content type with every request. */
export function addJsonParser(app: FastifyInstance): void {
  const onPrototypePoisoning = 'error';
  const parseJson = app.getDefaultJsonParser(onPrototypePoisoning, onPrototypePoisoning);
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}
