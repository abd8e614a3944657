import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import type { RouteScope } from '../../http/route-scope.ts';

export function addSystemRoutes(scope: RouteScope, context: AppContext): void {
  scope.get('/health', { schema: { response: { 200: z.object({ status: z.string() }) } } }, async () => {
    try {
      await context.pool.query('select 1');
    } catch (error) {
      throw new ApiError('service_unavailable', 'the database is unavailable', { cause: error });
    }
    return { status: 'ok' };
  });

  scope.get('/openapi.json', () => scope.swagger());
}
