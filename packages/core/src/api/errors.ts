import { z } from 'zod';
import { rateLimitNameSchema } from './limits.ts';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'payload_too_large',
  'unauthorized',
  'forbidden',
  'not_found',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  'feature_not_configured',
  'invalid_code',
  'mail_unavailable',
  'consent_required',
  'no_credits',
  'generation_failed',
  'generation_running',
  'generation_cancelled',
  'idempotency_key_reused',
  'invalid_signature',
  'unsupported_media',
  'media_quota_exceeded',
  'invalid_invite',
  'own_invite',
  'member_limit_reached',
  'content_rules_required',
  'author_banned',
  'email_in_use',
  'invalid_receipt',
  'subscription_inactive',
  'subscription_in_use',
  'store_unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  /** Set with `rate_limited`: the key of `RATE_LIMITS` that was exceeded. */
  rateLimitName: rateLimitNameSchema.optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
