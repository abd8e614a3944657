import { accountSchema, accountUpdateSchema } from '@social-story/core/api/account.ts';
import type { AppContext } from '../../context.ts';
import type { RouteScope } from '../../http/route-scope.ts';
import { toAccount, updateAccount } from './service.ts';

export function addAccountRoutes(scope: RouteScope, context: AppContext): void {
  scope.get('/account', { schema: { response: { 200: accountSchema } } }, (request) =>
    toAccount(request.session, context.aiProviderName),
  );

  scope.patch('/account', { schema: { body: accountUpdateSchema, response: { 200: accountSchema } } }, (request) =>
    updateAccount(context, request.accountId, request.body),
  );
}
