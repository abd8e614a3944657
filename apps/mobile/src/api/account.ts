import { accountSchema, type Account, type AccountUpdate } from '@social-story/core/api/account.ts';
import type { ApiClient } from './api-client.ts';
import { API_QUERY_KEY } from './query-client.ts';

export const ACCOUNT_QUERY_KEY = [API_QUERY_KEY, 'account'];

export function fetchAccount(api: ApiClient, signal: AbortSignal): Promise<Account> {
  return api.requestJson({ method: 'GET', path: '/account', signal }, accountSchema);
}

export function patchAccount(api: ApiClient, body: AccountUpdate): Promise<Account> {
  return api.requestJson({ method: 'PATCH', path: '/account', body }, accountSchema);
}
