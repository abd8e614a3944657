import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { API_LIMITS } from '@social-story/core/api/limits.ts';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { AppContext, AppDependencies } from './context.ts';
import { createDatabase } from './db/database.ts';
import { ApiError } from './http/api-error.ts';
import { handleError } from './http/error-handler.ts';
import { addJsonParser } from './http/json-parser.ts';
import { createLoggerOptions, logResponse } from './http/logging.ts';
import type { RouteScope } from './http/route-scope.ts';
import { openJobQueue } from './jobs/job-queue.ts';
import { addAccountDeletionRoute, addDeletionPageRoutes } from './modules/account-deletion/routes.ts';
import { addAccountRoutes } from './modules/accounts/routes.ts';
import { requireSession } from './modules/auth/require-session.ts';
import { addSessionRoutes, addSignInRoutes } from './modules/auth/routes.ts';
import { addPurchaseRoute, addWebhookRoutes } from './modules/billing/routes.ts';
import { addBlockRoutes } from './modules/blocks/routes.ts';
import { addInvitePageRoute, addInviteRoutes, addMemberRoutes } from './modules/editions/routes.ts';
import { addGenerationRoutes, addPictureDownloadRoute } from './modules/generation/routes.ts';
import { addLegalRoutes } from './modules/legal/routes.ts';
import { addMediaTransferRoutes, addMediaUrlRoutes } from './modules/media/routes.ts';
import { addReportRoutes } from './modules/reports/routes.ts';
import { preparePushQueries } from './modules/stories/push-queries.ts';
import { addStoryRoutes } from './modules/stories/routes.ts';
import { addSystemRoutes } from './modules/system/routes.ts';
import { addTemplateRoutes } from './modules/templates/routes.ts';
import { RateLimiter } from './security/rate-limiter.ts';

declare module 'fastify' {
  interface FastifyInstance {
    context: AppContext;
  }
}

/** Long enough for the largest upload on a slow mobile connection. */
const REQUEST_READ_TIMEOUT_MS = 300_000;

/** Open to anyone, or authorized by a code or a signature. */
const PUBLIC_ROUTES = [
  addSystemRoutes,
  addSignInRoutes,
  addPictureDownloadRoute,
  addMediaTransferRoutes,
  addInvitePageRoute,
  addWebhookRoutes,
  addDeletionPageRoutes,
  addLegalRoutes,
];

const SESSION_ROUTES = [
  addSessionRoutes,
  addAccountRoutes,
  addGenerationRoutes,
  addStoryRoutes,
  addMediaUrlRoutes,
  addInviteRoutes,
  addMemberRoutes,
  addTemplateRoutes,
  addReportRoutes,
  addBlockRoutes,
  addPurchaseRoute,
  addAccountDeletionRoute,
];

async function registerPlugins(app: FastifyInstance): Promise<void> {
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Social Story Creator', version: '1.0.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
}

function registerRoutes(app: FastifyInstance): void {
  // Each group has its own scope, so its hooks and body parsers apply to no other.
  for (const addRoutes of PUBLIC_ROUTES) {
    app.register(async (scope: RouteScope) => {
      // Helmet's headers instruct browsers, which can open no route that requires a session token.
      await scope.register(helmet);
      addRoutes(scope, app.context);
    });
  }
  for (const addRoutes of SESSION_ROUTES) {
    app.register(async (scope: RouteScope) => {
      requireSession(scope, app.context);
      addRoutes(scope, app.context);
    });
  }
}

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { pool, secretKey, trustProxy, log } = dependencies;
  const app = fastify({
    trustProxy,
    logger: createLoggerOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
    requestTimeout: REQUEST_READ_TIMEOUT_MS,
    routerOptions: { maxParamLength: API_LIMITS.idempotencyKeyLength },
  });

  const db = createDatabase(pool);
  app.decorate('context', {
    ...dependencies,
    db,
    pushQueries: preparePushQueries(db),
    logger: app.log,
    rateLimiter: new RateLimiter(pool, secretKey),
    jobQueue: await openJobQueue(pool, app.log),
  });
  app.addHook('onClose', () => app.context.jobQueue.stop());

  addJsonParser(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'route not found');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  app.addHook('onResponse', logResponse);

  await registerPlugins(app);
  registerRoutes(app);
  return app;
}
