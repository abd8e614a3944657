import { sessionSchema, type CodeVerification, type Session } from '@social-story/core/api/auth.ts';
import type { ApiClient } from './api-client.ts';

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/auth/request', body: { email } });
}

export function verifySignInCode(api: ApiClient, body: CodeVerification): Promise<Session> {
  return api.requestJson({ method: 'POST', path: '/auth/verify', body }, sessionSchema);
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: '/auth/session' });
}

export function verifyDeviceSecret(api: ApiClient, deviceSecret: string): Promise<Session> {
  return api.requestJson({ method: 'POST', path: '/auth/device', body: { deviceSecret } }, sessionSchema);
}
