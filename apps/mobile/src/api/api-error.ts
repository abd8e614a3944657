import type { ErrorCode } from '@social-story/core/api/errors.ts';

/** The server's error codes, and the failures in which no valid response arrived. */
export type ApiErrorCode = ErrorCode | 'offline' | 'unreachable' | 'timeout' | 'aborted' | 'invalid_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
