import { accountSchema, type Account, type AccountUpdate } from '@social-story/core/api/account.ts';
import type { CodeVerification } from '@social-story/core/api/auth.ts';
import type { ApiClient } from './api-client.ts';
import { API_QUERY_KEY } from './query-client.ts';

export const ACCOUNT_QUERY_KEY = [API_QUERY_KEY, 'account'];

export function fetchAccount(api: ApiClient, signal: AbortSignal): Promise<Account> {
  return api.requestJson({ method: 'GET', path: '/account', signal }, accountSchema);
}

export function patchAccount(api: ApiClient, body: AccountUpdate): Promise<Account> {
  return api.requestJson({ method: 'PATCH', path: '/account', body }, accountSchema);
}

export function addEmailAddress(api: ApiClient, body: CodeVerification): Promise<Account> {
  return api.requestJson({ method: 'POST', path: '/account/email', body }, accountSchema);
}

export async function requestAccountDeletion(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: '/account' });
}
