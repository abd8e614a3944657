import type { FastifyReply, FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';
import { getErrorCode } from '../error-code.ts';

export interface LogOptions {
  level: LogLevel;
  /** Standard output by default. */
  stream?: { write: (line: string) => void };
}

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  statusCode?: unknown;
  cause?: SerializedError;
};

/** Omits the message: libraries put query parameters, email addresses and model output in it. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: '[redacted]', stack: '' };
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: '[redacted]',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    code: getErrorCode(error),
    statusCode: 'statusCode' in error ? error.statusCode : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return { ...options, serializers: { err: serializeError, req: ({ method }) => ({ method }) } };
}

/** Logs the route's pattern: a URL can hold an invitation code, a signature or a search query. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
  done();
}
