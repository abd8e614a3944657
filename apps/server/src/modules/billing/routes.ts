import { accountSchema } from '@social-story/core/api/account.ts';
import { purchaseRequestSchema, storeSchema } from '@social-story/core/api/billing.ts';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { NO_CONTENT_RESPONSE, type RouteScope } from '../../http/route-scope.ts';
import { handleStoreNotification, verifyPurchase } from './service.ts';

export function addPurchaseRoute(scope: RouteScope, context: AppContext): void {
  scope.post('/purchases', { schema: { body: purchaseRequestSchema, response: { 200: accountSchema } } }, (request) =>
    verifyPurchase(context, request.accountId, request.body),
  );
}

export function addWebhookRoutes(scope: RouteScope, context: AppContext): void {
  const schema = { body: z.looseObject({}).describe("The store's notification"), response: NO_CONTENT_RESPONSE };
  for (const store of storeSchema.options) {
    scope.post(`/webhooks/${store}`, { schema }, async ({ body, headers }, reply) => {
      await handleStoreNotification(context, store, { body, authorizationHeader: headers.authorization });
      return reply.status(204).send();
    });
  }
}
