import type { ErrorResponse } from '@social-story/core/api/errors.ts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../db/database-errors.ts';
import { ApiError, RateLimitError } from './api-error.ts';

const MAX_MESSAGE_LENGTH = 500;

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', `body exceeds ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode === 415) {
    return new ApiError('unsupported_media', 'Content-Type is not supported by this route');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'the database is unavailable; retry the request');
  }
  return new ApiError('internal_error', `request ${request.id} failed`);
}

/** Logs a server fault, and sets the status and headers. The caller sends the body. */
export function prepareErrorReply(error: FastifyError, request: FastifyRequest, reply: FastifyReply): ErrorResponse {
  const apiError = toApiError(error, request);
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (apiError instanceof RateLimitError) {
    reply.header('retry-after', apiError.retryAfterSeconds);
  }
  reply.status(apiError.statusCode);
  return apiError.toResponse();
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.send(prepareErrorReply(error, request, reply));
}
