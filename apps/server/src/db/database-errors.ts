import { getErrorCode } from '../error-code.ts';

const UNIQUE_VIOLATION_CODE = '23505';

/** SQLSTATE classes (connection, rollback, resources, operator intervention), then socket errors. */
const TRANSIENT_CODE_PREFIXES = ['08', '40', '53', '57', 'ECONN', 'EPIPE', 'ETIMEDOUT'];

/** node-postgres gives these errors no code. */
const TRANSIENT_MESSAGE_PREFIXES = [
  'Connection terminated',
  'Client has encountered a connection error',
  'timeout exceeded when trying to connect',
];

export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    TRANSIENT_CODE_PREFIXES.some((prefix) => getErrorCode(error)?.startsWith(prefix)) ||
    TRANSIENT_MESSAGE_PREFIXES.some((prefix) => error.message.startsWith(prefix)) ||
    isTransientDatabaseError(error.cause)
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof Error && getErrorCode(error.cause) === UNIQUE_VIOLATION_CODE;
}
