import type { ErrorCode, ErrorResponse } from '@social-story/core/api/errors.ts';
import { RATE_LIMITS, type RateLimitName } from '@social-story/core/api/limits.ts';

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  no_credits: 402,
  forbidden: 403,
  consent_required: 403,
  invalid_signature: 403,
  content_rules_required: 403,
  author_banned: 403,
  not_found: 404,
  invalid_invite: 404,
  generation_running: 409,
  generation_cancelled: 409,
  idempotency_key_reused: 409,
  own_invite: 409,
  member_limit_reached: 409,
  email_in_use: 409,
  subscription_inactive: 409,
  subscription_in_use: 409,
  payload_too_large: 413,
  media_quota_exceeded: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  feature_not_configured: 503,
  mail_unavailable: 503,
  generation_failed: 503,
  store_unavailable: 503,
};

/** An error that the client is told about. `message` is sent in the response. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_CODES[code];
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message };
  }
}

export class RateLimitError extends ApiError {
  readonly rateLimitName: RateLimitName;
  readonly retryAfterSeconds: number;

  constructor(rateLimitName: RateLimitName, retryAfterMs: number) {
    const { count, windowSeconds } = RATE_LIMITS[rateLimitName];
    super('rate_limited', `${rateLimitName} is limited to ${count} in ${windowSeconds} seconds`);
    this.rateLimitName = rateLimitName;
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }

  override toResponse(): ErrorResponse {
    return { ...super.toResponse(), rateLimitName: this.rateLimitName };
  }
}
