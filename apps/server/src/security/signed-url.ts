import { idSchema } from '@social-story/core/api/id-schema.ts';
import { API_LIMITS } from '@social-story/core/api/limits.ts';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { areSecretsEqual, createKeyedHash } from './hashes.ts';

export type SignedMethod = 'GET' | 'PUT';

export const signedQuerySchema = z.object({ accountId: idSchema, expires: z.string(), signature: z.string() });
export type SignedQuery = z.infer<typeof signedQuerySchema>;

/** Returns a relative URL that authorizes `method` on `path` as `accountId`, without a session token. */
export function signUrl(context: AppContext, method: SignedMethod, path: string, accountId: string): string {
  const expires = String(addMinutes(context.clock.now(), API_LIMITS.signedUrlTtlMinutes).getTime());
  const signature = createKeyedHash(context.secretKey, 'signed-url', [method, path, accountId, expires]);
  return `${path}?${new URLSearchParams({ accountId, expires, signature })}`;
}

/** Returns the `accountId` that the URL was signed for. */
export function verifySignedUrl(context: AppContext, method: SignedMethod, path: string, query: SignedQuery): string {
  const { accountId, expires, signature } = query;
  const expectedSignature = createKeyedHash(context.secretKey, 'signed-url', [method, path, accountId, expires]);
  if (!areSecretsEqual(signature, expectedSignature) || Number(expires) <= context.clock.now().getTime()) {
    throw new ApiError('invalid_signature', 'signature is invalid or has expired');
  }
  return accountId;
}
