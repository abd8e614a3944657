import { z } from 'zod';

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
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });
