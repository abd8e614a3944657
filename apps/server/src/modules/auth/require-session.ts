import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { parseBearerToken } from '../../http/bearer-token.ts';
import type { RouteScope } from '../../http/route-scope.ts';
import { hashSecret } from '../../security/hashes.ts';
import { prepareFindActiveSession, type ActiveSession } from '../accounts/summary-queries.ts';
import { renewSession } from './service.ts';

declare module 'fastify' {
  /** Both are set only on the routes of a scope that was passed to `requireSession`. */
  interface FastifyRequest {
    session: ActiveSession;
    accountId: string;
  }
}

/** Makes every route of `scope` respond 401 without a valid session token, before it reads the body. */
export function requireSession(scope: RouteScope, context: AppContext): void {
  const findActiveSession = prepareFindActiveSession(context.db);
  scope.decorateRequest('session');
  scope.decorateRequest('accountId');

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ sessionToken: [] }] };
  });

  scope.addHook('preParsing', async (request) => {
    const token = parseBearerToken(request.headers.authorization);
    const session = token && (await findActiveSession(hashSecret(token), context.clock.now()));
    if (!session) {
      throw new ApiError('unauthorized', 'the session token is missing, expired or revoked');
    }
    await renewSession(context, session);
    request.session = session;
    request.accountId = session.account.id;
  });
}
