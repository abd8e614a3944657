import { getErrorCode } from '../error-code.ts';

/** A fault in the environment. `message` is one line that names the variable to set. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

export function describeCause(error: unknown): string {
  // The AggregateError of a host with several addresses has an empty message.
  return error instanceof Error && error.message !== '' ? error.message : (getErrorCode(error) ?? String(error));
}

/** Prints a StartupError without a stack trace and exits. Rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
  if (error instanceof StartupError) {
    console.error(error.message);
    process.exit(1);
  }
  throw error;
}
