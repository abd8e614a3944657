import { accountSchema, type Account } from '@social-story/core/api/account.ts';
import type { PurchaseRequest } from '@social-story/core/api/billing.ts';
import type { ApiClient } from './api-client.ts';

export function verifyReceipt(api: ApiClient, { store, receipt }: PurchaseRequest): Promise<Account> {
  return api.requestJson({ method: 'POST', path: '/purchases', body: { store, receipt } }, accountSchema);
}
