import type { AppContext } from '../../context.ts';
import { sendPage } from '../../http/html.ts';
import type { RouteScope } from '../../http/route-scope.ts';
import { renderPrivacyPage, renderTermsPage } from './pages.ts';

export function addLegalRoutes(scope: RouteScope, context: AppContext): void {
  scope.get('/terms', (_request, reply) => sendPage(reply, renderTermsPage(context)));
  scope.get('/privacy', (_request, reply) => sendPage(reply, renderPrivacyPage(context)));
}
